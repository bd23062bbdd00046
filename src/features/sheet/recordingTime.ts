import { locateNote, type NotePosition } from '../../music/edits/position';
import type { Score } from '../../music/score';

/** Playback starts this much early, so that the note's first consonant is heard. */
const LEAD_IN_SEC = 0.15;

function findOnsetSec(
  score: Score,
  position: NotePosition,
): number | undefined {
  const { part, noteIndex } = locateNote(score, position);
  return part.notes
    .slice(0, noteIndex + 1)
    .reverse()
    .find(note => note.recordingSec !== undefined)?.recordingSec;
}

/** A note that was added or generated later starts at the last recorded note before it. */
export function getRecordingStartSec(
  score: Score,
  position: NotePosition,
): number {
  const onsetSec =
    findOnsetSec(score, position) ??
    findOnsetSec(score, { ...position, partName: score.parts[0].name }) ??
    0;
  return Math.max(0, onsetSec - LEAD_IN_SEC);
}
