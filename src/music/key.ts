import {
  convertSemitonesToFifths,
  formatPitchName,
  getPitchClass,
  spellFifths,
} from './pitch';
import type { Key, Mode, Score } from './score';

export const MODES: readonly Mode[] = ['major', 'minor'];
export const DEFAULT_KEY: Key = { tonic: 0, mode: 'major', fifths: 0 };
export const MAX_KEY_FIFTHS = 7;
export const DOH_TO_LAH_FIFTHS = 3;
const MINOR_TONIC_TO_DOH_SEMITONES = 3;

export function getOpeningKey(
  score: Pick<Score, 'keyTonic' | 'mode' | 'keyFifths'>,
): Key {
  return { tonic: score.keyTonic, mode: score.mode, fifths: score.keyFifths };
}

export function createKeyFromFifths(fifths: number, mode: Mode): Key {
  const dohOffset = mode === 'minor' ? MINOR_TONIC_TO_DOH_SEMITONES : 0;
  return { tonic: getPitchClass(fifths * 7 - dohOffset), mode, fifths };
}

/** Minor is lah-based, so doh is the tonic of the relative major. */
export function getDohPitchClass(key: Key): number {
  const dohOffset = key.mode === 'minor' ? MINOR_TONIC_TO_DOH_SEMITONES : 0;
  return getPitchClass(key.tonic + dohOffset);
}

/** Returns the source's signature, or else the one from six flats to five sharps. */
export function getKeyFifths(key: Key): number {
  return key.fifths ?? convertSemitonesToFifths(getDohPitchClass(key));
}

/** F♯ major and G♭ major are the same key. */
export function isSameKey(first: Key, second: Key): boolean {
  return first.tonic === second.tonic && first.mode === second.mode;
}

/** Whether the keys are the same and have the same signature. */
export function isSameWrittenKey(first: Key, second: Key): boolean {
  return (
    isSameKey(first, second) &&
    (first.fifths === second.fifths ||
      getKeyFifths(first) === getKeyFifths(second))
  );
}

/** A transposed key no longer has the source's signature. */
export function transposeKey(key: Key, semitones: number): Key {
  if (semitones === 0) {
    return key;
  }
  return { tonic: getPitchClass(key.tonic + semitones), mode: key.mode };
}

/** Returns the letter name of doh, such as "E♭". */
export function getDohName(key: Key): string {
  return formatPitchName(spellFifths(getKeyFifths(key)));
}

/** Returns the letter name of doh in major and of lah in minor. */
export function getTonicName(key: Key): string {
  const tonicOffset = key.mode === 'minor' ? DOH_TO_LAH_FIFTHS : 0;
  return formatPitchName(spellFifths(getKeyFifths(key) + tonicOffset));
}
