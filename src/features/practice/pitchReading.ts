import { getPitchError } from '../../audio/pitch/SingAlongCheck';
import type { Key } from '../../music/score';
import {
  getSpokenSyllable,
  getSyllable,
  type SolfaNaming,
} from '../../music/solfa/naming';
import type { MelodicPitch } from '../../music/spelling';

export const IN_TUNE_CENTS = 20;

export interface PitchReading {
  /** The syllable being sung, as it is spoken. */
  syllable: string;
  /** The syllable that is due, or the sung one when none is. */
  target: string;
  /** From the target; negative is flat. */
  cents: number;
  /** `low` and `high` mean another note than the target. */
  verdict: 'low' | 'flat' | 'inTune' | 'sharp' | 'high';
}

function getVerdict(cents: number): PitchReading['verdict'] {
  if (Math.abs(cents) <= IN_TUNE_CENTS) {
    return 'inTune';
  }
  if (Math.abs(cents) <= 50) {
    return cents < 0 ? 'flat' : 'sharp';
  }
  return cents < 0 ? 'low' : 'high';
}

/** `sungPitch` is fractional and untransposed. Octaves are ignored. */
export function getPitchReading(
  sungPitch: number,
  duePitch: MelodicPitch | null,
  key: Key,
  naming: SolfaNaming,
): PitchReading {
  const getName = (pitch: MelodicPitch): string =>
    getSpokenSyllable(getSyllable(pitch, key, naming));
  const nearestPitch = { midiPitch: Math.round(sungPitch) };
  const targetPitch = duePitch ?? nearestPitch;
  const cents = Math.round(
    100 * getPitchError(sungPitch, targetPitch.midiPitch),
  );
  const verdict = getVerdict(cents);
  const isOtherNote = verdict === 'low' || verdict === 'high';
  return {
    syllable: getName(isOtherNote ? nearestPitch : targetPitch),
    target: getName(targetPitch),
    cents,
    verdict,
  };
}
