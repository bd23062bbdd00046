import type { PartName } from '../../../music/score';
import type { SolfaName } from '../../../music/solfa/naming';
import type { PulseMark } from '../../../music/solfa/pulses';
import { SECONDARY, type Drawing, type Role } from '../../drawing';
import type { MeasureText, TextFont } from '../../fonts';
import { drawBarLine, type BarLineExtent } from '../barLines';
import type { SolfaEntry } from '../column';
import type { PartGroup } from '../context';
import { SMALL_FONT, SOLFA_FONT, SOLFA_ROW_HEIGHT } from '../dimensions';
import type { SpacedSystem } from '../spacing';
import {
  BRIDGE_FONT,
  BRIDGE_GAP,
  getLabelX,
  getNameWidth,
  HOLD_DASH,
  OCTAVE_TICK,
} from './solfaMetrics';

/** Distances from the top of a row. */
const BASELINE = 17.5;
const UNDERLINE_Y = 23;
const BRIDGE_BASELINE = 10.5;
const SHORT_BAR_TOP = 6.5;

const SHORT_BAR_HEIGHT = 12.5;
const LINE_THICKNESS = 1.1;
const BAR_LINE_INSET = 2;
/** Centres a bar line, and the colon's ink, on the room for a pulse mark. */
const MARK_INSET = 1;
/** A note's region is outlined, so it stays clear of the marks on either side. */
const REGION = { padding: 3, separatorPadding: 1, minWidth: 9, markGap: 1.5 };
const BRACE = { leftX: 9.5, rightX: 16, thickness: 1.5 };

function drawName(
  drawing: Drawing,
  { syllable, octave }: SolfaName,
  font: TextFont,
  x: number,
  baseline: number,
  role: Role,
  measureText: MeasureText,
): void {
  drawing.addText(syllable, font, x, baseline, role);
  if (octave === 0) {
    return;
  }
  const { gap, width, height, highTop, lowTop } = OCTAVE_TICK;
  const em = font.size;
  const tickY = baseline + (octave > 0 ? highTop : lowTop) * em;
  let tickX = x + measureText(syllable, font) + gap * em;
  for (let count = Math.abs(octave); count > 0; count--) {
    drawing.addRect(tickX, tickY, width * em, height * em, role);
    tickX += (gap + width) * em;
  }
}

function drawEntry(
  drawing: Drawing,
  { cell: { content, bridge, separator } }: SolfaEntry,
  x: number,
  top: number,
  role: Role,
  measureText: MeasureText,
): void {
  const y = top + BASELINE;
  if (content === 'hold') {
    drawing.addText(HOLD_DASH, SOLFA_FONT, x, y, role);
  } else if (content !== 'rest') {
    drawName(drawing, content, SOLFA_FONT, x, y, role, measureText);
  }
  let leftX = x;
  if (bridge) {
    leftX -= getNameWidth(bridge, BRIDGE_FONT, measureText) + BRIDGE_GAP;
    const bridgeY = top + BRIDGE_BASELINE;
    drawName(drawing, bridge, BRIDGE_FONT, leftX, bridgeY, role, measureText);
  }
  if (separator) {
    leftX -= measureText(separator, SOLFA_FONT);
    drawing.addText(separator, SOLFA_FONT, leftX, y, role);
  }
}

/** Encloses the entry with its own separator, and stops short of whatever follows. */
function getRegionExtent(
  { columnXs, inkStartXs }: SpacedSystem,
  columnIndex: number,
  { leftWidth, width }: SolfaEntry,
): { leftX: number; rightX: number } {
  const x = columnXs[columnIndex];
  return {
    leftX:
      x -
      (leftWidth > 0 ? leftWidth + REGION.separatorPadding : REGION.padding),
    rightX: Math.min(
      x + Math.max(width, REGION.minWidth) + REGION.padding,
      inkStartXs[columnIndex + 1] - REGION.markGap,
    ),
  };
}

function drawRow(
  drawing: Drawing,
  system: SpacedSystem,
  rowIndex: number,
  partName: PartName,
  top: number,
): void {
  const { columns, columnXs, format } = system;
  const { measureText } = format.options;
  const underlines: { startX: number; endX: number }[] = [];
  let continuesUnderline = false;
  columns.forEach(({ solfaEntries, tick }, index) => {
    const entry = solfaEntries[rowIndex];
    if (!entry) {
      return;
    }
    const { cell, note, width } = entry;
    const x = columnXs[index];
    const role: Role = { tone: 'primary', partName, note };
    drawEntry(drawing, entry, x, top, role, measureText);
    const { leftX, rightX } = getRegionExtent(system, index, entry);
    drawing.noteRegions.push({
      notation: 'solfa',
      partName,
      note,
      tick,
      x: leftX,
      y: top,
      width: rightX - leftX,
      height: SOLFA_ROW_HEIGHT,
    });
    if (continuesUnderline) {
      underlines[underlines.length - 1].endX = x + width;
    } else if (cell.isUnderlinedToNext || cell.endsUnderline) {
      underlines.push({ startX: x, endX: x + width });
    }
    continuesUnderline = cell.isUnderlinedToNext;
  });
  const role: Role = { tone: 'primary', partName };
  for (const { startX, endX } of underlines) {
    const y = top + UNDERLINE_Y;
    drawing.addRect(startX, y, endX - startX, LINE_THICKNESS, role);
  }
}

function drawPulseMark(
  drawing: Drawing,
  mark: PulseMark,
  x: number,
  extent: BarLineExtent,
): void {
  if (mark === 'strong') {
    drawBarLine(drawing, 'single', x + MARK_INSET, extent);
    return;
  }
  for (const centerY of extent.rowCenters) {
    const top = centerY - SOLFA_ROW_HEIGHT / 2;
    if (mark === 'weak') {
      drawing.addText(
        ':',
        SOLFA_FONT,
        x - MARK_INSET,
        top + BASELINE,
        SECONDARY,
      );
    } else {
      const y = top + SHORT_BAR_TOP;
      drawing.addRect(
        x + MARK_INSET,
        y,
        LINE_THICKNESS,
        SHORT_BAR_HEIGHT,
        SECONDARY,
      );
    }
  }
}

function drawBrace(drawing: Drawing, { top, height }: BarLineExtent): void {
  const { leftX, rightX, thickness } = BRACE;
  const middleY = top + height / 2;
  const swing = (rightX - leftX) * 1.35;
  for (const tipY of [top, top + height]) {
    const nearMiddleY = middleY + (tipY - middleY) * 0.14;
    const nearTipY = middleY + (tipY - middleY) * 0.88;
    // prettier-ignore
    drawing.addShape('curve', [
      leftX, middleY,
      leftX + swing + thickness, nearMiddleY, rightX - swing + thickness, nearTipY, rightX, tipY,
      rightX - swing - thickness / 2, nearTipY, leftX + swing - thickness / 2, nearMiddleY, leftX, middleY,
    ], SECONDARY);
  }
}

/** Draws the group's rows of solfa with their marks, from `top` down. */
export function drawSolfa(
  drawing: Drawing,
  system: SpacedSystem,
  { firstRowIndex, partNames }: PartGroup,
  top: number,
): void {
  const { hasStaff } = system.format;
  const extent: BarLineExtent = {
    top: top + BAR_LINE_INSET,
    height: partNames.length * SOLFA_ROW_HEIGHT - 2 * BAR_LINE_INSET,
    rowCenters: partNames.map((_, row) => top + (row + 0.5) * SOLFA_ROW_HEIGHT),
  };
  partNames.forEach((partName, row) => {
    const rowTop = top + row * SOLFA_ROW_HEIGHT;
    drawRow(drawing, system, firstRowIndex + row, partName, rowTop);
    if (partName !== 'melody') {
      const x = getLabelX(system.format);
      const role: Role = { tone: 'part', partName };
      drawing.addText(partName, SMALL_FONT, x, rowTop + BASELINE - 1, role);
    }
  });
  if (!hasStaff && partNames.length > 1) {
    drawBrace(drawing, extent);
  }
  for (const { kind, x, column } of system.signs) {
    if (kind === 'pulseMark') {
      drawPulseMark(drawing, column.pulseMark, x, extent);
    } else if (kind !== 'timeSignature') {
      drawBarLine(drawing, kind, x, extent);
    }
  }
}
