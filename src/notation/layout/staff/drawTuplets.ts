import { splitIntoRuns } from '../../../music/collections';
import { PRIMARY } from '../../drawing';
import { getTupletGlyphs } from '../../glyphs';
import { STAFF_HEIGHT, STAFF_SPACE } from '../dimensions';
import { getOverhang } from './extents';
import {
  getRightX,
  getStemX,
  type PlacedNote,
  type PlacedVoice,
} from './placedNote';
import { drawDigits, getDigitsWidth } from './signatures';

/** The room for a tuplet's number beyond its notes, in staff spaces. */
export const TUPLET_HEIGHT = 1.8;

const DIGIT_SCALE = 5.4;
const DIGIT_HEIGHT = 1.5 * DIGIT_SCALE;
const BRACKET = { thickness: 0.9, hookHeight: 4, digitGap: 2 };

function drawTuplet(
  { drawing, staffTop, sharesStaff }: PlacedVoice,
  run: PlacedNote[],
  staffNotes: PlacedNote[],
  number: number,
): void {
  const first = run[0];
  const last = run[run.length - 1];
  const isAbove = first.staffNote.isStemUp;
  const side = isAbove ? -1 : 1;
  const overhang = Math.max(
    ...staffNotes
      .filter(({ tick }) => tick >= first.tick && tick <= last.tick)
      .map(({ staffNote }) => getOverhang(staffNote, side, sharesStaff)),
  );
  const y =
    staffTop +
    (isAbove ? 0 : STAFF_HEIGHT) +
    side * (overhang + TUPLET_HEIGHT / 2) * STAFF_SPACE;
  const isOneBeam =
    run.length > 1 &&
    run.every(placed => placed === last || placed.staffNote.isBeamedToNext);
  const leftX = isOneBeam ? getStemX(first) : first.x;
  const rightX = isOneBeam ? getStemX(last) : getRightX(last);
  const digits = getTupletGlyphs(number);
  drawDigits(
    drawing,
    digits,
    DIGIT_SCALE,
    (leftX + rightX) / 2,
    y + DIGIT_HEIGHT / 2,
  );

  const { thickness, hookHeight, digitGap } = BRACKET;
  const armWidth =
    (rightX - leftX - getDigitsWidth(digits, DIGIT_SCALE)) / 2 - digitGap;
  if (!isOneBeam && armWidth > 0) {
    const hookY = isAbove ? y : y + thickness - hookHeight;
    drawing.addRect(leftX, y, armWidth, thickness, PRIMARY);
    drawing.addRect(rightX - armWidth, y, armWidth, thickness, PRIMARY);
    drawing.addRect(leftX, hookY, thickness, hookHeight, PRIMARY);
    drawing.addRect(rightX - thickness, hookY, thickness, hookHeight, PRIMARY);
  }
}

/**
 * Draws each tuplet's number clear of `staffNotes`, the notes of both voices,
 * with a bracket unless one beam already groups its notes.
 */
export function drawTuplets(
  voice: PlacedVoice,
  staffNotes: PlacedNote[],
): void {
  const tupletNotes = voice.notes.filter(({ staffNote }) => staffNote.tuplet);
  const runs = splitIntoRuns(
    tupletNotes,
    (previous, next) => previous.staffNote.tuplet === next.staffNote.tuplet,
  );
  for (const run of runs) {
    const { tuplet } = run[0].staffNote;
    if (tuplet) {
      drawTuplet(voice, run, staffNotes, tuplet.number);
    }
  }
}
