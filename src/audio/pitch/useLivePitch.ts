import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Microphone } from '../../services/microphone';
import { useServices } from '../../services/ServicesContext';
import { createPitchTracker } from './detectPitch';

export type ListeningProblem = 'denied' | 'failed' | 'interrupted';

type PitchListener = (midiPitch: number | null) => void;

/** Listens until `signal` aborts. */
async function capturePitch(
  microphone: Microphone,
  signal: AbortSignal,
  onPitch: PitchListener,
  onProblem: (problem: ListeningProblem) => void,
): Promise<void> {
  if (!(await microphone.requestPermission())) {
    onProblem('denied');
    return;
  }
  const capture = await microphone.startCapture({
    onSamples: createPitchTracker(onPitch),
    onInterrupted: () => onProblem('interrupted'),
  });
  if (signal.aborted) {
    await capture.stop();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      onProblem('interrupted');
    }
  });
  signal.addEventListener('abort', () => {
    subscription.remove();
    void capture.stop();
  });
}

/** Reports the microphone's pitch for each frame while the screen is in front. A problem ends it until `retry`. */
export function useLivePitch(onPitch: PitchListener): {
  problem: ListeningProblem | null;
  retry: () => void;
} {
  const { microphone } = useServices();
  const [problem, setProblem] = useState<ListeningProblem | null>(null);
  const listener = useRef(onPitch);
  useLayoutEffect(() => {
    listener.current = onPitch;
  });
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      if (!problem) {
        capturePitch(
          microphone,
          controller.signal,
          pitch => listener.current(pitch),
          setProblem,
        ).catch(() => setProblem('failed'));
      }
      return () => controller.abort();
    }, [microphone, problem]),
  );
  return { problem, retry: () => setProblem(null) };
}
