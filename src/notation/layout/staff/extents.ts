import { DOWN_FLAG_GLYPHS, UP_FLAG_GLYPHS } from '../../glyphs';
import { BOTTOM_LINE } from './clefs';
import { SLUR_HEIGHT, TIE_HEIGHT } from './drawCurves';
import type { StaffNote } from './staffNotes';
import { getOuterY, hasFlag } from './stems';

/**
 * Returns how many staff spaces the note extends beyond the staff, above it for
 * `side` -1 and below it for 1, with its accidental, flag, tie and slur.
 */
export function getOverhang(
  staffNote: StaffNote,
  side: number,
  sharesStaff: boolean,
): number {
  const { y, accidental, isStemUp, value } = staffNote;
  const isAbove = side < 0;
  const isStemSide = isStemUp === isAbove;
  let reach = getOuterY(staffNote, side) * side;
  if (isStemSide && hasFlag(staffNote)) {
    reach += isAbove
      ? UP_FLAG_GLYPHS[value.flagLevel].ascent
      : DOWN_FLAG_GLYPHS[value.flagLevel].descent;
  }
  if (staffNote.isSlurredToNext || staffNote.isSlurredFromPrevious) {
    const mayHaveSlur = sharesStaff ? isStemSide : isAbove || isStemUp;
    reach += mayHaveSlur ? SLUR_HEIGHT : 0;
  }
  if (staffNote.isTiedToNext || staffNote.isTiedFromPrevious) {
    reach = Math.max(reach, y * side + 0.5 + TIE_HEIGHT);
  }
  if (accidental) {
    const { ascent, descent } = accidental.glyph;
    reach = Math.max(reach, y * side + (isAbove ? ascent : descent));
  }
  return Math.max(0, isAbove ? reach : reach - BOTTOM_LINE);
}
