import { MAJOR_SCALE } from '../pitch';
import { replaceFields } from '../replaceFields';
import type { Key, Note, Score } from '../score';
import { getDegree } from '../spelling';
import { getNoteBarSpan } from '../time';
import { locateNote, replaceNotes, type NotePosition } from './position';

export type PitchInterval = 'step' | 'halfStep' | 'octave';

/** The range of a piano. */
const MIN_MIDI_PITCH = 21;
const MAX_MIDI_PITCH = 108;

function getSemitones(
  midiPitch: number,
  key: Key,
  interval: PitchInterval,
  direction: -1 | 1,
): number {
  switch (interval) {
    case 'halfStep':
      return 1;
    case 'octave':
      return 12;
    case 'step':
      return MAJOR_SCALE.includes(getDegree(midiPitch + direction, key))
        ? 1
        : 2;
  }
}

function changeTiedNotes<S extends Score>(
  score: S,
  position: NotePosition,
  fields: Partial<Note>,
): S {
  const { part, firstIndex, lastIndex } = locateNote(score, position);
  const notes = part.notes.map((note, index) =>
    index >= firstIndex && index <= lastIndex
      ? replaceFields(note, fields)
      : note,
  );
  return replaceNotes(score, part, notes);
}

/** Moves a note and the notes tied to it. A step goes to the next note of the scale. */
export function movePitch<S extends Score>(
  score: S,
  position: NotePosition,
  interval: PitchInterval,
  direction: -1 | 1,
): S {
  const { part, noteIndex, barSpans } = locateNote(score, position);
  const note = part.notes[noteIndex];
  if (note.midiPitch === null) {
    return score;
  }
  const { key } = getNoteBarSpan(barSpans, note);
  const midiPitch =
    note.midiPitch +
    direction * getSemitones(note.midiPitch, key, interval, direction);
  if (direction < 0 ? midiPitch < MIN_MIDI_PITCH : midiPitch > MAX_MIDI_PITCH) {
    return score;
  }
  return changeTiedNotes(score, position, {
    midiPitch,
    spelling: undefined,
    confidence: undefined,
  });
}

/** Records that the user has checked a transcribed note. */
export function confirmPitch<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  return changeTiedNotes(score, position, { confidence: undefined });
}
