import { PRIMARY, SECONDARY, type Drawing } from '../../drawing';
import { GLYPHS } from '../../glyphs';
import { drawBarLine } from '../barLines';
import type { PartGroup, ScoreFormat } from '../context';
import { STAFF_HEIGHT, STAFF_SPACE } from '../dimensions';
import { FERMATA_SCALE, getFermataX } from '../directions';
import {
  getClosingWidth,
  type SpacedSystem,
  type SystemContent,
} from '../spacing';
import { BOTTOM_LINE } from './clefs';
import { drawSlurs, drawTies } from './drawCurves';
import { drawNotes } from './drawNotes';
import { drawTuplets, TUPLET_HEIGHT } from './drawTuplets';
import { getOverhang } from './extents';
import type { PlacedNote, PlacedVoice } from './placedNote';
import {
  BRACKETED_STAFF_X,
  drawStaffHeader,
  drawTimeSignature,
  getStaffX,
} from './signatures';

const STAFF_LINE_THICKNESS = 0.8;
/** In staff spaces. */
const MIN_MARGIN = 1.2;
const MARGIN_PADDING = 0.35;
const FERMATA_HEIGHT = GLYPHS.fermataBelow.descent * FERMATA_SCALE;
const BRACKET = { width: 3.2, tipWidth: 10, tipHeight: 6.5, overshoot: 2 };

/** The row above the system serves the upper staff; the lower staff has its own fermatas. */
function hasOwnFermatas(format: ScoreFormat, group: PartGroup): boolean {
  return group !== format.groups[0];
}

/** Returns the room that the group's clef and notes need above and below its staff. */
export function getStaffMargins(
  { columns, format }: SystemContent,
  group: PartGroup,
): { above: number; below: number } {
  const { firstRowIndex, partNames, clef } = group;
  const sharesStaff = partNames.length > 1;
  let above = Math.max(MIN_MARGIN, clef.glyph.ascent - clef.glyphY);
  let below = Math.max(
    MIN_MARGIN,
    clef.glyphY + clef.glyph.descent - BOTTOM_LINE,
  );
  let hasFermata = false;
  let hasTuplet = false;
  for (const column of columns) {
    hasFermata ||= column.hasFermata;
    for (let voiceIndex = 0; voiceIndex < partNames.length; voiceIndex++) {
      const staffNote = column.staffNotes[firstRowIndex + voiceIndex];
      if (staffNote) {
        hasTuplet ||= staffNote.tuplet !== null;
        above = Math.max(above, getOverhang(staffNote, -1, sharesStaff));
        below = Math.max(below, getOverhang(staffNote, 1, sharesStaff));
      }
    }
  }
  const padding = hasTuplet ? TUPLET_HEIGHT : MARGIN_PADDING;
  const fermataHeight =
    hasFermata && hasOwnFermatas(format, group) ? FERMATA_HEIGHT : 0;
  return {
    above: (above + padding) * STAFF_SPACE,
    below: (below + padding) * STAFF_SPACE + fermataHeight,
  };
}

/** Returns the x at which a glyph of `width` is centred between `columns[index]` and the next bar line. */
function getCenteredX(
  { columns, nextColumn, columnXs, edgeXs, endX }: SpacedSystem,
  index: number,
  width: number,
): number {
  const endIndex = columns.findIndex(
    ({ closingLine }, later) => later > index && closingLine,
  );
  const barEndX =
    endIndex < 0 ? endX - getClosingWidth(nextColumn) : edgeXs[endIndex];
  const barStartX = columnXs[index] - STAFF_SPACE;
  return Math.max(columnXs[index], (barStartX + barEndX - width) / 2);
}

function placeNotes(system: SpacedSystem, rowIndex: number): PlacedNote[] {
  const notes: PlacedNote[] = [];
  system.columns.forEach(({ staffNotes, tick }, index) => {
    const staffNote = staffNotes[rowIndex];
    if (staffNote) {
      const columnX = system.columnXs[index];
      const x = staffNote.isCentered
        ? getCenteredX(system, index, staffNote.glyph.width * STAFF_SPACE)
        : columnX + staffNote.x * STAFF_SPACE;
      notes.push({ staffNote, tick, columnX, x });
    }
  });
  return notes;
}

function drawLinesAndSigns(
  drawing: Drawing,
  { format, signs, endX }: SpacedSystem,
  staffTop: number,
): void {
  const staffX = getStaffX(format);
  const top = staffTop - STAFF_LINE_THICKNESS / 2;
  for (let line = 0; line <= BOTTOM_LINE; line++) {
    const y = top + line * STAFF_SPACE;
    drawing.addRect(staffX, y, endX - staffX, STAFF_LINE_THICKNESS, SECONDARY);
  }
  const extent = {
    top,
    height: STAFF_HEIGHT + STAFF_LINE_THICKNESS,
    rowCenters: [staffTop + STAFF_HEIGHT / 2],
  };
  for (const { kind, x, column } of signs) {
    if (kind === 'timeSignature') {
      drawTimeSignature(drawing, column.span.timeSig, x, staffTop);
    } else if (kind !== 'pulseMark') {
      drawBarLine(drawing, kind, x, extent);
    }
  }
}

function drawLowerFermatas(
  drawing: Drawing,
  system: SpacedSystem,
  group: PartGroup,
  staffTop: number,
): void {
  system.columns.forEach((column, index) => {
    if (column.hasFermata) {
      const x = getFermataX(system.columnXs[index]);
      const { below } = getStaffMargins(system, group);
      const y = staffTop + STAFF_HEIGHT + below - FERMATA_HEIGHT;
      drawing.addGlyph(GLYPHS.fermataBelow, FERMATA_SCALE, x, y, PRIMARY);
    }
  });
}

export function drawStaff(
  drawing: Drawing,
  system: SpacedSystem,
  group: PartGroup,
  staffTop: number,
): void {
  const { columns, format, endX } = system;
  drawLinesAndSigns(drawing, system, staffTop);
  drawStaffHeader(drawing, columns[0], format, group.clef, staffTop);
  const voices = group.partNames.map(
    (partName, voiceIndex): PlacedVoice => ({
      drawing,
      partName,
      notes: placeNotes(system, group.firstRowIndex + voiceIndex),
      staffTop,
      sharesStaff: group.partNames.length > 1,
      endX,
    }),
  );
  const staffNotes = voices.flatMap(voice => voice.notes);
  for (const voice of voices) {
    drawNotes(voice);
    drawTies(voice);
    drawSlurs(voice);
    drawTuplets(voice, staffNotes);
  }
  if (hasOwnFermatas(format, group)) {
    drawLowerFermatas(drawing, system, group, staffTop);
  }
}

/** Draws the choir bracket and the line that join two staves. */
export function drawBracket(
  drawing: Drawing,
  staffTop: number,
  staffBottom: number,
): void {
  const { width, tipWidth, tipHeight, overshoot } = BRACKET;
  const top = staffTop - overshoot;
  const bottom = staffBottom + overshoot;
  drawing.addRect(0, top, width, bottom - top, PRIMARY);
  drawBarLine(drawing, 'single', BRACKETED_STAFF_X, {
    top: staffTop,
    height: staffBottom - staffTop,
    rowCenters: [],
  });
  for (const [y, rise] of [
    [top + 1, -tipHeight],
    [bottom - 1, tipHeight],
  ]) {
    // prettier-ignore
    drawing.addShape('curve', [
      0, y,
      tipWidth * 0.6, y, tipWidth * 0.9, y + rise * 0.4, tipWidth, y + rise,
      tipWidth * 0.75, y + rise * 0.55, tipWidth * 0.4, y + rise * 0.42, 0, y + rise * 0.38,
    ], PRIMARY);
  }
}
