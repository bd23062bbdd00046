import { hasSyllable, setSyllables } from '../lyrics/syllables';
import { replaceFields } from '../replaceFields';
import type { Part, Score } from '../score';
import { locateNote, replaceNotes, type NotePosition } from './position';
import {
  combineSyllables,
  isRest,
  readSounds,
  writeSounds,
  type Sound,
} from './sounds';
import { locateTick, type TimedLocation } from './timeline';

/** One sound among the sounds of its part. */
export interface SoundSelection extends TimedLocation {
  part: Part;
  sounds: Sound[];
}

export function selectSound(
  score: Score,
  position: NotePosition,
): SoundSelection {
  const { part } = locateNote(score, position);
  const sounds = readSounds(part.notes);
  return { part, sounds, ...locateTick(sounds, position.tick) };
}

/** Replaces `count` sounds from the selected one with sounds of the same total length. */
export function replaceSounds<S extends Score>(
  score: S,
  { part, sounds, index }: SoundSelection,
  count: number,
  replacements: Sound[],
): S {
  const replaced = [...sounds];
  replaced.splice(
    index,
    count,
    ...replacements.filter(sound => sound.durationTicks > 0),
  );
  return replaceNotes(score, part, writeSounds(replaced, score.bars));
}

/** Returns the index of the nearest note in `direction`, skipping rests, or -1. */
export function findNoteIndex(
  { sounds, index }: SoundSelection,
  direction: -1 | 1,
): number {
  let noteIndex = index + direction;
  while (sounds[noteIndex] && isRest(sounds[noteIndex])) {
    noteIndex += direction;
  }
  return sounds[noteIndex] ? noteIndex : -1;
}

/**
 * Prepares the removal of the selected note: its syllables and line end move
 * to a neighbour, so that no other word moves. Returns null for the only note.
 */
export function moveWordsToNeighbour(
  selection: SoundSelection,
): SoundSelection | null {
  const sounds = [...selection.sounds];
  const { note } = sounds[selection.index];
  const previousIndex = findNoteIndex(selection, -1);
  const nextIndex = findNoteIndex(selection, 1);
  if (previousIndex < 0 && nextIndex < 0) {
    return null;
  }
  const prefersNext =
    previousIndex < 0 ||
    (nextIndex >= 0 &&
      (sounds[previousIndex].note.lineEnd ||
        (!note.lineEnd && !hasSyllable(sounds[nextIndex].note))));
  if (prefersNext) {
    const next = sounds[nextIndex].note;
    sounds[nextIndex] = {
      ...sounds[nextIndex],
      note: setSyllables(next, combineSyllables(note, next)),
    };
  }
  if (previousIndex >= 0) {
    const previous = sounds[previousIndex].note;
    const withWords = prefersNext
      ? previous
      : setSyllables(previous, combineSyllables(previous, note));
    sounds[previousIndex] = {
      ...sounds[previousIndex],
      note: replaceFields(withWords, {
        slur: previous.slur && note.slur,
        lineEnd: previous.lineEnd || note.lineEnd,
      }),
    };
  }
  return { ...selection, sounds };
}
