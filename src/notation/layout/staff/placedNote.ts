import type { PartName } from '../../../music/score';
import type { Drawing } from '../../drawing';
import { STAFF_SPACE } from '../dimensions';
import type { StaffNote } from './staffNotes';
import { STEM_THICKNESS } from './stems';

/** A notehead or rest in a spaced system. */
export interface PlacedNote {
  staffNote: StaffNote;
  tick: number;
  columnX: number;
  /** The left edge of the glyph. */
  x: number;
}

/** One voice on the staff of a system that is being drawn. */
export interface PlacedVoice {
  drawing: Drawing;
  partName: PartName;
  notes: PlacedNote[];
  staffTop: number;
  sharesStaff: boolean;
  endX: number;
}

export function getRightX({ staffNote, x }: PlacedNote): number {
  return x + staffNote.glyph.width * STAFF_SPACE;
}

/** Returns the left edge of the stem. */
export function getStemX(placed: PlacedNote): number {
  return placed.staffNote.isStemUp
    ? getRightX(placed) - STEM_THICKNESS * STAFF_SPACE
    : placed.x;
}
