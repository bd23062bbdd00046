/** Look-ups in the notes of one part. */

import { findPartitionIndex } from './collections';
import type { Note } from './score';

/** Returns the index of the first note in bar `barNumber` or a later bar. */
export function findBarStartIndex(notes: Note[], barNumber: number): number {
  return findPartitionIndex(notes, note => note.bar < barNumber);
}

export function getBarNotes(notes: Note[], barNumber: number): Note[] {
  const startIndex = findBarStartIndex(notes, barNumber);
  let endIndex = startIndex;
  while (notes[endIndex]?.bar === barNumber) {
    endIndex++;
  }
  return notes.slice(startIndex, endIndex);
}

/** Returns the index of the first of the notes tied to `notes[noteIndex]`, itself included. */
export function findTieStartIndex(notes: Note[], noteIndex: number): number {
  let index = noteIndex;
  while (notes[index - 1]?.tie) {
    index--;
  }
  return index;
}

/** Returns the index of the last of the notes tied to `notes[noteIndex]`, itself included. */
export function findTieEndIndex(notes: Note[], noteIndex: number): number {
  let index = noteIndex;
  while (notes[index].tie && index + 1 < notes.length) {
    index++;
  }
  return index;
}

/** Whether the note, with any notes tied after it, shares its syllable with the next. */
export function isSlurredToNext(notes: Note[], noteIndex: number): boolean {
  const index = findTieEndIndex(notes, noteIndex);
  return (
    notes[index].slur === true &&
    notes[index].midiPitch !== null &&
    index + 1 < notes.length &&
    notes[index + 1].midiPitch !== null
  );
}
