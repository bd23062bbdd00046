import { distance } from 'fastest-levenshtein';
import type { Score } from '../../src/music/score';

/** Share of intervals in which two printings of one melody may differ. */
const MAX_MELODY_DIFFERENCE = 0.18;
/** The same, when only one printing has the refrain or writes out a repeat. */
const MAX_OPENING_DIFFERENCE = 0.05;
const UNISON_CHARACTER_CODE = 128;

/** Returns the top part's pitches, with ties merged and without rests. */
export function getMelodyPitches({ parts: [{ notes }] }: Score): number[] {
  return notes.flatMap(({ midiPitch }, index) =>
    midiPitch === null || notes[index - 1]?.tie ? [] : [midiPitch],
  );
}

export function getIntervals(pitches: number[]): number[] {
  return pitches.slice(1).map((pitch, index) => pitch - pitches[index]);
}

/**
 * Encodes the melody as one character per interval. Repeated notes are left
 * out, because their number depends on the words.
 */
export function encodeMelody(score: Score): string {
  return String.fromCharCode(
    ...getIntervals(getMelodyPitches(score))
      .filter(interval => interval !== 0)
      .map(interval => UNISON_CHARACTER_CODE + interval),
  );
}

/** Compares two results of `encodeMelody`, allowing for passing notes and an Amen. */
export function isSameMelody(first: string, second: string): boolean {
  const longerLength = Math.max(first.length, second.length);
  const shorterLength = Math.min(first.length, second.length);
  return (
    distance(first, second) <= longerLength * MAX_MELODY_DIFFERENCE ||
    distance(first.slice(0, shorterLength), second.slice(0, shorterLength)) <=
      shorterLength * MAX_OPENING_DIFFERENCE
  );
}
