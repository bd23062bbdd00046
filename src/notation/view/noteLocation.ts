import { findMinimum } from '../../music/collections';
import type { PartName, Score } from '../../music/score';
import { getNoteStartTick } from '../../music/time';
import type { Box, PartNote } from '../drawing';
import type { ScoreFlow } from './ScoreFlow';

export interface NoteLocation {
  partName: PartName;
  /** Index in the part's notes. */
  noteIndex: number;
}

export interface PressedNote extends NoteLocation {
  /** The note's start in written order. */
  tick: number;
}

/** Columns are closer together than a finger is wide, so a miss to the side counts for more. */
const HORIZONTAL_WEIGHT = 2;

export function resolveLocation(
  score: Score,
  { partName, noteIndex }: NoteLocation,
): PartNote | undefined {
  const note = score.parts.find(part => part.name === partName)?.notes[
    noteIndex
  ];
  return note && { partName, note };
}

export function createPressedNote(
  score: Score,
  flow: ScoreFlow,
  { partName, note }: PartNote,
): PressedNote {
  const [{ notes }] = score.parts.filter(part => part.name === partName);
  return {
    partName,
    noteIndex: notes.indexOf(note),
    tick: getNoteStartTick(flow.layout.context.barSpans, note),
  };
}

function getDistance(box: Box, x: number, y: number): number {
  return Math.hypot(
    (box.x + box.width / 2 - x) * HORIZONTAL_WEIGHT,
    box.y + box.height / 2 - y,
  );
}

function isInRow(box: Box, y: number): boolean {
  return box.y <= y && y < box.y + box.height;
}

/** Returns the note or rest nearest to a point of the page, or null outside the systems. */
export function findNoteAt(
  score: Score,
  flow: ScoreFlow,
  x: number,
  pageY: number,
): PressedNote | null {
  const system = flow.findSystemAtY(pageY);
  const noteRegions = system?.block.getDrawing().noteRegions ?? [];
  if (!system || noteRegions.length === 0) {
    return null;
  }
  const y = pageY - system.top;
  const rowRegions = noteRegions.filter(
    region => region.notation === 'solfa' && isInRow(region, y),
  );
  const nearestRegion = findMinimum(
    rowRegions.length > 0 ? rowRegions : noteRegions,
    region => getDistance(region, x, y),
  );
  return createPressedNote(score, flow, nearestRegion);
}
