import type { NoteLetter } from './score';

export interface PitchName {
  letter: NoteLetter;
  /** Semitones above the natural note: 1 is a sharp and -1 a flat. */
  alteration: number;
}

/** Scientific pitch notation: middle C is C4. */
export interface SpelledPitch extends PitchName {
  octave: number;
}

export const MIDDLE_C = 60;
export const SEMITONES_PER_OCTAVE = 12;
/** Semitones above doh of d, r, m, f, s, l and t. */
export const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
/** The distance on the line of fifths between two spellings of one pitch. */
export const ENHARMONIC_FIFTHS = 12;
/** Fifths above doh of the flattest note of the scale. */
export const FAH_FIFTHS = -1;

const LETTER_PITCH_CLASSES: Record<NoteLetter, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};

const LETTERS_BY_FIFTHS: readonly NoteLetter[] = [
  'F',
  'C',
  'G',
  'D',
  'A',
  'E',
  'B',
];

/** Reduces any semitone count, negative ones included, to 0..11. */
export function getPitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

export function getMidiPitch(pitch: SpelledPitch): number {
  return (
    (pitch.octave + 1) * 12 +
    LETTER_PITCH_CLASSES[pitch.letter] +
    pitch.alteration
  );
}

/** Spells `midiPitch` on `letter`: 63 on D is D♯4, and on E it is E♭4. */
export function spellPitch(
  midiPitch: number,
  letter: NoteLetter,
): SpelledPitch {
  const alteration =
    getPitchClass(midiPitch - LETTER_PITCH_CLASSES[letter] + 6) - 6;
  return {
    letter,
    alteration,
    octave: Math.floor((midiPitch - alteration) / 12) - 1,
  };
}

/** Names a position on the line of fifths: 0 is C, 1 is G and -2 is B♭. */
export function spellFifths(fifths: number): PitchName {
  const alteration = Math.floor((fifths + 1) / 7);
  return { letter: LETTERS_BY_FIFTHS[fifths + 1 - alteration * 7], alteration };
}

/** The inverse of `spellFifths`. */
export function getPitchFifths({ letter, alteration }: PitchName): number {
  return LETTERS_BY_FIFTHS.indexOf(letter) - 1 + alteration * 7;
}

/** Returns the position from -6 to 5 on the line of fifths that lies `semitones` above C. */
export function convertSemitonesToFifths(semitones: number): number {
  return getPitchClass(semitones * 7 + 6) - 6;
}

export function formatPitchName({ letter, alteration }: PitchName): string {
  return letter + (alteration < 0 ? '♭' : '♯').repeat(Math.abs(alteration));
}
