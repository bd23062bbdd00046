import { getDohPitchClass, getKeyFifths, transposeKey } from './key';
import {
  ENHARMONIC_FIFTHS,
  FAH_FIFTHS,
  getPitchClass,
  getPitchFifths,
  spellFifths,
  spellPitch,
  type SpelledPitch,
} from './pitch';
import type { Key, Note, NoteLetter } from './score';

/** A pitch with the context that decides its spelling and its solfa name. */
export interface MelodicPitch {
  midiPitch: number;
  spelling?: NoteLetter;
  /** Semitones to the next different pitch of the part. */
  resolution?: number;
}

/** Fifths above doh of d, de, r, ma, m, f, fe, s, se, l, ta and t. */
const DEGREE_FIFTHS = [0, 7, 2, -3, 4, -1, 6, 1, 8, 3, -2, 5];
const FE_FIFTHS = 6;
const SE_FIFTHS = 8;
const MAX_ALTERATION = 2;
/** A pitch further away than this many notes is no resolution. The limit keeps a long monotone linear in cost. */
const MAX_RESOLUTION_DISTANCE = 32;

/** Returns the semitones above doh, from 0 to 11. */
export function getDegree(midiPitch: number, key: Key): number {
  return getPitchClass(midiPitch - getDohPitchClass(key));
}

/** Returns null when `notes[noteIndex]` is a rest. */
export function getMelodicPitch(
  notes: Note[],
  noteIndex: number,
): MelodicPitch | null {
  const { midiPitch, spelling } = notes[noteIndex];
  if (midiPitch === null) {
    return null;
  }
  const endIndex = Math.min(notes.length, noteIndex + MAX_RESOLUTION_DISTANCE);
  for (let index = noteIndex + 1; index < endIndex; index++) {
    const nextPitch = notes[index].midiPitch;
    if (nextPitch !== null && nextPitch !== midiPitch) {
      return { midiPitch, spelling, resolution: nextPitch - midiPitch };
    }
  }
  return { midiPitch, spelling };
}

/** Returns the spelling as fifths above doh, which transposition leaves unchanged. */
export function getFifthsAboveDoh(pitch: MelodicPitch, key: Key): number {
  if (pitch.spelling) {
    const spelled = spellPitch(pitch.midiPitch, pitch.spelling);
    if (Math.abs(spelled.alteration) <= MAX_ALTERATION) {
      return getPitchFifths(spelled) - getKeyFifths(key);
    }
  }
  const fifths = DEGREE_FIFTHS[getDegree(pitch.midiPitch, key)];
  const isLeadingNote = key.mode === 'minor' && fifths === SE_FIFTHS;
  if (pitch.resolution === 1 && fifths < FAH_FIFTHS) {
    return fifths + ENHARMONIC_FIFTHS;
  }
  if (pitch.resolution === -1 && fifths > FE_FIFTHS && !isLeadingNote) {
    return fifths - ENHARMONIC_FIFTHS;
  }
  return fifths;
}

/**
 * Returns the transposed staff spelling of `notes[noteIndex]`, or null for a
 * rest. `key` is the key of the note's bar before transposition.
 */
export function spellNote(
  notes: Note[],
  noteIndex: number,
  key: Key,
  transposeSemitones = 0,
): SpelledPitch | null {
  const pitch = getMelodicPitch(notes, noteIndex);
  if (!pitch) {
    return null;
  }
  const fifths =
    getFifthsAboveDoh(pitch, key) +
    getKeyFifths(transposeKey(key, transposeSemitones));
  let name = spellFifths(fifths);
  if (Math.abs(name.alteration) > MAX_ALTERATION) {
    name = spellFifths(fifths - Math.sign(fifths) * ENHARMONIC_FIFTHS);
  }
  return spellPitch(pitch.midiPitch + transposeSemitones, name.letter);
}

/** Returns the alteration that a key signature of `keyFifths` gives `letter`. */
export function getSignatureAlteration(
  letter: NoteLetter,
  keyFifths: number,
): number {
  const naturalFifths = getPitchFifths({ letter, alteration: 0 });
  return Math.floor((keyFifths + 5 - naturalFifths) / 7);
}
