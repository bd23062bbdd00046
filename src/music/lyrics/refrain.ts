/** A refrain is stored once, as syllables of verse 1 on notes without later syllables. */

import { splitIntoRuns } from '../collections';
import type { Note } from '../score';
import { getSyllable, hasSyllable, setSyllables } from './syllables';

/** Fewer consecutive syllables in one verse alone are extra syllables of that verse. */
export const MIN_REFRAIN_SYLLABLE_COUNT = 3;

export function isRefrainNote({ syllable, laterSyllables }: Note): boolean {
  return Boolean(syllable) && !laterSyllables;
}

/** Returns the note's syllable in the zero-based verse, or that of its refrain. */
export function getSungSyllable(note: Note, verseIndex: number): string {
  return getSyllable(note, isRefrainNote(note) ? 0 : verseIndex);
}

/** Whether verse 1 has a syllable here that every later verse skips. */
export function isFirstVerseExtra(note: Note): boolean {
  return note.laterSyllables?.join('') === '';
}

/** Makes a refrain of each long run of extra syllables, such as an "Alleluia" inside a line. */
export function markInnerRefrains(notes: Note[]): Note[] {
  const runs = splitIntoRuns(
    notes.filter(hasSyllable),
    (previous, note) => isFirstVerseExtra(previous) && isFirstVerseExtra(note),
  );
  const refrainNotes = new Set(
    runs.filter(run => run.length >= MIN_REFRAIN_SYLLABLE_COUNT).flat(),
  );
  return notes.map(note =>
    refrainNotes.has(note) ? setSyllables(note, [getSyllable(note, 0)]) : note,
  );
}

/** Returns the first note of the refrain that closes a song of several verses, or else opens it. */
export function findRefrainStart(notes: Note[]): Note | undefined {
  if (!notes.some(note => note.laterSyllables)) {
    return undefined;
  }
  const lines = splitIntoRuns(notes, previous => !previous.lineEnd)
    .map(line => line.filter(hasSyllable))
    .filter(line => line.length > 0);
  const refrainFlags = lines.map(line => line.every(isRefrainNote));
  const closingLine = lines[refrainFlags.lastIndexOf(false) + 1];
  return closingLine?.[0] ?? (refrainFlags[0] ? lines[0][0] : undefined);
}
