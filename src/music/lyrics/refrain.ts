/** A refrain is stored once, as syllables of verse 1 on notes without later syllables. */

import type { Note } from '../score';
import { getSyllable } from './syllables';

export function isRefrainNote({ syllable, laterSyllables }: Note): boolean {
  return Boolean(syllable) && !laterSyllables;
}

/** Returns the note's syllable in the zero-based verse, or that of its refrain. */
export function getSungSyllable(note: Note, verseIndex: number): string {
  return getSyllable(note, isRefrainNote(note) ? 0 : verseIndex);
}
