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

const LETTER_PITCH_CLASSES: Record<NoteLetter, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};

export const LETTERS_BY_FIFTHS: readonly NoteLetter[] = [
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

export function formatPitchName({ letter, alteration }: PitchName): string {
  return letter + (alteration < 0 ? '♭' : '♯').repeat(Math.abs(alteration));
}
