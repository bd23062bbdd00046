import { useState } from 'react';
import { SingAlongCheck } from '../../audio/pitch/SingAlongCheck';
import { createPitchSmoother } from '../../audio/pitch/smoothPitch';
import {
  useLivePitch,
  type ListeningProblem,
} from '../../audio/pitch/useLivePitch';
import { locateNote } from '../../music/edits/position';
import { getMelodicPitch } from '../../music/spelling';
import { getNoteBarSpan } from '../../music/time';
import { usePreference } from '../preferences/usePreference';
import { getPitchReading, type PitchReading } from './pitchReading';
import type { Practice } from './usePractice';

interface SingAlong {
  /** Null during silence. */
  reading: PitchReading | null;
  problem: ListeningProblem | null;
  retry: () => void;
}

/** Compares the microphone with the singer's part. It renders its component for every frame of singing. */
export function useSingAlong(
  { score, partName, player, transposeSemitones }: Practice,
  onMissedBarsChange: (barNumbers: number[]) => void,
): SingAlong {
  const [naming] = usePreference('solfaNaming');
  const [check] = useState(() => new SingAlongCheck());
  const [smoothPitch] = useState(createPitchSmoother);
  const [reading, setReading] = useState<PitchReading | null>(null);

  const { problem, retry } = useLivePitch(heardPitch => {
    const { tick, isPlaying, isCountingIn } = player.getState();
    const { part, noteIndex, barSpans } = locateNote(score, {
      partName,
      tick: tick ?? 0,
    });
    const note = part.notes[noteIndex];
    const isDue = isPlaying && !isCountingIn && tick !== null;
    const sungPitch =
      heardPitch === null ? null : heardPitch - transposeSemitones;

    const missedCount = check.getMissedBars().length;
    check.addFrame(sungPitch, isDue ? note : undefined);
    if (check.getMissedBars().length !== missedCount) {
      onMissedBarsChange(check.getMissedBars());
    }

    const shownPitch = smoothPitch(sungPitch);
    if (shownPitch === null) {
      setReading(null);
      return;
    }
    const duePitch =
      isDue && !check.isLagging(shownPitch)
        ? getMelodicPitch(part.notes, noteIndex)
        : null;
    const { key } = getNoteBarSpan(barSpans, note);
    setReading(getPitchReading(shownPitch, duePitch, key, naming));
  });

  return { reading, problem, retry };
}
