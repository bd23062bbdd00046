import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getIllustrationHeights, Waveform } from '../../ui/Waveform';

const FRAME_INTERVAL_MS = 50;
const PHASE_PER_FRAME = 0.12;

export function MovingWaveform({ height }: { height: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState(0);
  useEffect(() => {
    if (!isMotionReduced) {
      const timer = setInterval(
        () => setPhase(current => current - PHASE_PER_FRAME),
        FRAME_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isMotionReduced]);
  return (
    <Waveform
      height={height}
      getBarHeights={barCount => getIllustrationHeights(barCount, phase)}
    />
  );
}
