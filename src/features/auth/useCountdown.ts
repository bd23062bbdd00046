import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadlineMs`, also after time spent in the mail app. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    setNowMs(Date.now());
    const timer = setInterval(
      () => setNowMs(Math.min(Date.now(), deadlineMs)),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadlineMs]);
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
