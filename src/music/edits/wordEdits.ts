/** Edits of the words at one note. Each returns `score` itself when it cannot apply. */
import { getWordsOwner, replaceWords } from '../lyrics/lyricPart';
import { isRefrainNote } from '../lyrics/refrain';
import {
  shiftSyllablesLeft,
  shiftSyllablesRight,
  toggleSlur,
} from '../lyrics/shift';
import {
  getPartVerseCount,
  getSyllable,
  hasSyllable,
  setSyllable,
} from '../lyrics/syllables';
import type { Note, Part, Score } from '../score';
import { locateNote, type NotePosition } from './position';

interface SyllableLocation {
  owner: Part;
  noteIndex: number;
  verseIndex: number;
}

/** Finds where the syllable sung at `position` is stored: a refrain is in the first verse. */
function locateSyllable(
  score: Score,
  position: NotePosition,
  verseIndex: number,
): SyllableLocation {
  const owner = getWordsOwner(score, position.partName);
  const located = locateNote(score, { ...position, partName: owner.name });
  const noteIndex = hasSyllable(owner.notes[located.noteIndex])
    ? located.noteIndex
    : located.firstIndex;
  return {
    owner,
    noteIndex,
    verseIndex: isRefrainNote(owner.notes[noteIndex]) ? 0 : verseIndex,
  };
}

/** Returns the syllable sung at `position`, or null where the words have a rest. */
export function getNoteSyllable(
  score: Score,
  position: NotePosition,
  verseIndex: number,
): string | null {
  const location = locateSyllable(score, position, verseIndex);
  const note = location.owner.notes[location.noteIndex];
  return note.midiPitch === null
    ? null
    : getSyllable(note, location.verseIndex);
}

export function setNoteSyllable<S extends Score>(
  score: S,
  position: NotePosition,
  verseIndex: number,
  syllable: string,
): S {
  const location = locateSyllable(score, position, verseIndex);
  const notes = location.owner.notes.map((note, index) =>
    index === location.noteIndex && note.midiPitch !== null
      ? setSyllable(note, location.verseIndex, syllable)
      : note,
  );
  return replaceWords(score, location.owner, notes);
}

/** Moves the words of one verse by one note, from `position` to the end. */
export function shiftWords<S extends Score>(
  score: S,
  position: NotePosition,
  verseIndex: number,
  direction: -1 | 1,
): S {
  const location = locateSyllable(score, position, verseIndex);
  const shift = direction > 0 ? shiftSyllablesRight : shiftSyllablesLeft;
  const notes = shift(
    location.owner.notes,
    location.noteIndex,
    location.verseIndex,
  );
  return replaceWords(score, location.owner, notes);
}

/** Carries the note's syllable over the next note, or ends it here. Every verse reflows. */
export function toggleMelisma<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const { part, lastIndex } = locateNote(score, position);
  const next: Note | undefined = part.notes[lastIndex + 1];
  if (
    !next ||
    next.midiPitch === null ||
    part.notes[lastIndex].midiPitch === null
  ) {
    return score;
  }
  const notes = toggleSlur(part.notes, lastIndex, getPartVerseCount(part));
  return replaceWords(score, part, notes);
}
