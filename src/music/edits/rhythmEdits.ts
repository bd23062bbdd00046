/** Edits inside one part that move no other note. Each returns `score` itself when it cannot apply. */
import { setSyllables } from '../lyrics/syllables';
import { MIDDLE_C } from '../pitch';
import { replaceFields } from '../replaceFields';
import type { Note, Score } from '../score';
import { convertBeatsToTicks, TICKS_PER_QUARTER } from '../time';
import { locateNote, replaceNotes, type NotePosition } from './position';
import {
  combineSyllables,
  createRest,
  splitSound,
  isRest,
  mergeSounds,
  type Sound,
} from './sounds';
import {
  findNoteIndex,
  moveWordsToNeighbour,
  replaceSounds,
  selectSound,
} from './soundSelection';

/** A demisemiquaver, the shortest note that an edit creates. */
export const MIN_NOTE_TICKS = TICKS_PER_QUARTER / 8;

/** Halves a plain length, and cuts the dot off a dotted one. */
function getHeadTicks(durationTicks: number): number {
  if (durationTicks % MIN_NOTE_TICKS !== 0) {
    return Math.round(durationTicks / 2);
  }
  let headTicks = MIN_NOTE_TICKS;
  while (headTicks * 2 < durationTicks) {
    headTicks *= 2;
  }
  return headTicks;
}

export function splitNote<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const selection = selectSound(score, position);
  const sound = selection.sounds[selection.index];
  if (sound.durationTicks < 2 * MIN_NOTE_TICKS) {
    return score;
  }
  const halves = splitSound(sound, getHeadTicks(sound.durationTicks));
  return replaceSounds(score, selection, 1, halves);
}

export function splitIntoTriplet<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const selection = selectSound(score, position);
  const sound = selection.sounds[selection.index];
  const thirdTicks = sound.durationTicks / 3;
  if (
    sound.durationTicks % MIN_NOTE_TICKS !== 0 ||
    thirdTicks < MIN_NOTE_TICKS
  ) {
    return score;
  }
  const [first, remainder] = splitSound(sound, thirdTicks);
  return replaceSounds(score, selection, 1, [
    first,
    ...splitSound(remainder, thirdTicks),
  ]);
}

/** Holds the note through the next note or rest, and keeps the syllables of both. */
export function joinNotes<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const selection = selectSound(score, position);
  const { sounds, index } = selection;
  if (index === sounds.length - 1) {
    return score;
  }
  return replaceSounds(score, selection, 2, [
    mergeSounds(sounds[index], sounds[index + 1]),
  ]);
}

/** Turns a note into a rest, or a rest into a note at its neighbour's pitch. */
export function toggleRest<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const selection = selectSound(score, position);
  const { sounds, index } = selection;
  const sound = sounds[index];
  if (!isRest(sound)) {
    const cleared = moveWordsToNeighbour(selection);
    return cleared
      ? replaceSounds(score, cleared, 1, [createRest(sound.durationTicks)])
      : score;
  }
  const neighbour: Sound | undefined =
    sounds[findNoteIndex(selection, -1)] ?? sounds[findNoteIndex(selection, 1)];
  const midiPitch = neighbour?.note.midiPitch ?? MIDDLE_C;
  return replaceSounds(score, selection, 1, [
    { ...sound, note: { ...sound.note, midiPitch } },
  ]);
}

function getEndTicks(note: Note): number {
  return convertBeatsToTicks(note.beat + note.durationBeats);
}

/** Adds a fermata to the note, or removes it from every note that ends with this one. */
export function toggleFermata<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const { part, lastIndex } = locateNote(score, position);
  const note = part.notes[lastIndex];
  const isAffected = (other: Note): boolean =>
    note.fermata
      ? other.fermata === true &&
        other.bar === note.bar &&
        getEndTicks(other) === getEndTicks(note)
      : other === note;
  const fermata = !note.fermata || undefined;
  return score.parts
    .filter(({ notes }) => notes.some(isAffected))
    .reduce(
      (edited, affectedPart) =>
        replaceNotes(
          edited,
          affectedPart,
          affectedPart.notes.map(other =>
            isAffected(other) ? replaceFields(other, { fermata }) : other,
          ),
        ),
      score,
    );
}

/** Ties the note to the next of the same pitch, or removes its tie. */
export function toggleTie<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const { part, noteIndex, firstIndex } = locateNote(score, position);
  const note = part.notes[noteIndex];
  const next: Note | undefined = part.notes[noteIndex + 1];
  if (note.midiPitch === null || next?.midiPitch !== note.midiPitch) {
    return score;
  }
  const notes = [...part.notes];
  notes[noteIndex] = replaceFields(note, { tie: !note.tie, slur: undefined });
  if (!note.tie) {
    const first = notes[firstIndex];
    notes[firstIndex] = setSyllables(first, combineSyllables(first, next));
    notes[noteIndex + 1] = setSyllables(next, []);
  }
  return replaceNotes(score, part, notes);
}
