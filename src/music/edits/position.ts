import { findFloorIndex } from '../collections';
import { findTieEndIndex, findTieStartIndex } from '../notes';
import type { Note, Part, PartName, Score } from '../score';
import { getBarSpans, getNoteStartTick, type BarSpan } from '../time';

/** Selects a note by time, so that the selection survives edits and undo. */
export interface NotePosition {
  partName: PartName;
  /** Written position from the start of the score. */
  tick: number;
}

export interface LocatedNote {
  part: Part;
  noteIndex: number;
  /** The notes tied to this one, itself included, are `firstIndex` to `lastIndex`. */
  firstIndex: number;
  lastIndex: number;
  barSpans: BarSpan[];
}

/** A missing part means the first part, and a tick past the end the last note. */
export function locateNote(score: Score, position: NotePosition): LocatedNote {
  const part =
    score.parts.find(({ name }) => name === position.partName) ??
    score.parts[0];
  const barSpans = getBarSpans(score);
  const noteIndex = findFloorIndex(part.notes, position.tick, note =>
    getNoteStartTick(barSpans, note),
  );
  const firstIndex = findTieStartIndex(part.notes, noteIndex);
  const lastIndex = findTieEndIndex(part.notes, noteIndex);
  return { part, noteIndex, firstIndex, lastIndex, barSpans };
}

/** Returns the previous or next note or rest, treating tied notes as one. */
export function getAdjacentPosition(
  score: Score,
  position: NotePosition,
  direction: -1 | 1,
): NotePosition | undefined {
  const { part, firstIndex, lastIndex, barSpans } = locateNote(score, position);
  const index =
    direction > 0
      ? lastIndex + 1
      : findTieStartIndex(part.notes, firstIndex - 1);
  const note: Note | undefined = part.notes[index];
  return (
    note && { partName: part.name, tick: getNoteStartTick(barSpans, note) }
  );
}

export function replaceNotes<S extends Score>(
  score: S,
  part: Part,
  notes: Note[],
): S {
  return {
    ...score,
    parts: score.parts.map(other =>
      other === part ? { ...part, notes } : other,
    ),
  };
}
