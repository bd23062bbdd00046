/** The rows of signs above a system. A row takes room only where it has something to show. */
import { transposeKey } from '../../music/key';
import { PRIMARY, SECONDARY, type Drawing } from '../drawing';
import type { TextFont } from '../fonts';
import { GLYPHS } from '../glyphs';
import { isBarStart, type Column } from './column';
import { HEADING_FONT, NOTE_CENTER_OFFSET, SMALL_FONT } from './dimensions';
import { drawHeadingText } from './headingText';
import type { SpacedSystem, SystemContent } from './spacing';

export const FERMATA_SCALE = 6;

const DIRECTION_FONT: TextFont = { name: 'serif', size: 11 };
const BAR_NUMBER_FONT: TextFont = { name: 'sans', size: 9 };
const JUMP_TEXTS = { daCapo: 'D.C.', dalSegno: 'D.S.' };
const REFRAIN_TEXT = 'Refrain';
const SEGNO_SCALE = 5;
const SIGN_GAP = 3;
const ENDING = { thickness: 0.9, hookHeight: 11, inset: 1.5 };

export interface DirectionRow {
  height: number;
  isUsed(system: SystemContent): boolean;
  /** `bottom` is the lower edge of the row. */
  draw(drawing: Drawing, system: SpacedSystem, bottom: number): void;
}

const keyHeadingRow: DirectionRow = {
  height: 24,
  isUsed: ({ columns }) => columns[0].previousKey !== null,
  draw(drawing, { columns, format: { options } }, bottom) {
    const key = transposeKey(columns[0].span.key, options.transposeSemitones);
    const text = options.formatKeyHeading(key);
    drawHeadingText(
      drawing,
      { text, font: HEADING_FONT, x: 0, y: bottom - 6, role: PRIMARY },
      options.measureText,
    );
  },
};

const refrainRow: DirectionRow = {
  height: 13,
  isUsed: ({ columns }) => columns.some(column => column.startsRefrain),
  draw(drawing, { columns, edgeXs, endX, format }, bottom) {
    const index = columns.findIndex(column => column.startsRefrain);
    const maxX =
      endX - format.options.measureText(REFRAIN_TEXT, DIRECTION_FONT);
    const x = Math.max(0, Math.min(edgeXs[index], maxX));
    drawing.addText(REFRAIN_TEXT, DIRECTION_FONT, x, bottom - 2.5, PRIMARY);
  },
};

const barNumberRow: DirectionRow = {
  height: 9,
  isUsed: ({ columns }) => columns[0].tick > 0,
  draw(drawing, { columns, edgeXs, format }, bottom) {
    const index = columns.findIndex(isBarStart);
    if (index >= 0) {
      const text = String(columns[index].span.bar.number);
      const x = index === 0 && format.hasStaff ? 0 : edgeXs[index];
      drawing.addText(text, BAR_NUMBER_FONT, x, bottom - 1.5, SECONDARY);
    }
  },
};

/** Returns "1,2.", or "2–9." for a longer run of passes. */
function formatPasses(passes: number[]): string {
  const lastPass = passes[passes.length - 1];
  const isRun = passes.length > 2 && lastPass - passes[0] === passes.length - 1;
  return isRun ? `${passes[0]}–${lastPass}.` : `${passes.join(',')}.`;
}

function drawEnding(
  drawing: Drawing,
  { columns, nextColumn, edgeXs }: SpacedSystem,
  startIndex: number,
  top: number,
): void {
  const { thickness, hookHeight, inset } = ENDING;
  let endIndex = startIndex + 1;
  while (
    columns[endIndex]?.span.bar.endings &&
    !columns[endIndex].startsEnding
  ) {
    endIndex++;
  }
  const leftX = edgeXs[startIndex] + inset;
  const rightX = edgeXs[endIndex] - inset;
  drawing.addRect(leftX, top, rightX - leftX, thickness, PRIMARY);
  if (columns[startIndex].startsEnding) {
    const label = formatPasses(columns[startIndex].span.bar.endings ?? []);
    drawing.addRect(leftX, top, thickness, hookHeight, PRIMARY);
    drawing.addText(
      label,
      SMALL_FONT,
      leftX + SIGN_GAP,
      top + hookHeight,
      PRIMARY,
    );
  }
  if ((columns[endIndex] ?? nextColumn).closingLine === 'repeatEnd') {
    drawing.addRect(rightX - thickness, top, thickness, hookHeight, PRIMARY);
  }
}

const endingRow: DirectionRow = {
  height: 16,
  isUsed: ({ columns }) => columns.some(column => column.span.bar.endings),
  draw(drawing, system, bottom) {
    system.columns.forEach((column, index) => {
      if (column.startsEnding || (index === 0 && column.span.bar.endings)) {
        drawEnding(drawing, system, index, bottom - 15);
      }
    });
  },
};

/** Returns "Fine", "D.C." or "D.S." when the column is the last of such a bar. */
function getBarEndText(system: SystemContent, index: number): string {
  const { bar, endTick } = system.columns[index].span;
  const nextColumn = system.columns[index + 1] ?? system.nextColumn;
  if (nextColumn.tick < endTick || !(bar.fine || bar.jump)) {
    return '';
  }
  return [bar.fine && 'Fine', bar.jump && JUMP_TEXTS[bar.jump]]
    .filter(Boolean)
    .join(' ');
}

const barEndRow: DirectionRow = {
  height: 13,
  isUsed: system =>
    system.columns.some((_, index) => getBarEndText(system, index) !== ''),
  draw(drawing, system, bottom) {
    const { measureText } = system.format.options;
    let maxRightX = system.endX;
    for (let index = system.columns.length - 1; index >= 0; index--) {
      const text = getBarEndText(system, index);
      if (text) {
        const rightX = Math.min(system.edgeXs[index + 1], maxRightX);
        const x = Math.max(0, rightX - measureText(text, DIRECTION_FONT));
        drawing.addText(text, DIRECTION_FONT, x, bottom - 2.5, PRIMARY);
        maxRightX = x - SIGN_GAP;
      }
    }
  },
};

function hasSegno(column: Column): boolean {
  return column.span.bar.segno === true && isBarStart(column);
}

const segnoRow: DirectionRow = {
  height: 18,
  isUsed: ({ columns }) => columns.some(hasSegno),
  draw(drawing, { columns, edgeXs }, bottom) {
    columns.forEach((column, index) => {
      if (hasSegno(column)) {
        const x = edgeXs[index];
        drawing.addGlyph(GLYPHS.segno, SEGNO_SCALE, x, bottom - 2, PRIMARY);
      }
    });
  },
};

function changesTime(column: Column): boolean {
  return column.showsTimeSignature && column.tick > 0;
}

/** Without a staff, a new time signature stands above its bar. */
const timeChangeRow: DirectionRow = {
  height: 14,
  isUsed: ({ columns, format }) =>
    !format.hasStaff && columns.some(changesTime),
  draw(drawing, { columns, edgeXs }, bottom) {
    columns.forEach((column, index) => {
      if (changesTime(column)) {
        const { timeSig } = column.span;
        drawing.addText(
          timeSig,
          DIRECTION_FONT,
          edgeXs[index],
          bottom - 3,
          PRIMARY,
        );
      }
    });
  },
};

export function getFermataX(columnX: number): number {
  const width = GLYPHS.fermataAbove.width * FERMATA_SCALE;
  return columnX + NOTE_CENTER_OFFSET - width / 2;
}

const fermataRow: DirectionRow = {
  height: 10,
  isUsed: ({ columns }) => columns.some(column => column.hasFermata),
  draw(drawing, { columns, columnXs }, bottom) {
    columns.forEach((column, index) => {
      if (column.hasFermata) {
        const x = getFermataX(columnXs[index]);
        drawing.addGlyph(
          GLYPHS.fermataAbove,
          FERMATA_SCALE,
          x,
          bottom,
          PRIMARY,
        );
      }
    });
  },
};

/** From the top down. */
export const DIRECTION_ROWS = [
  keyHeadingRow,
  refrainRow,
  barNumberRow,
  endingRow,
  barEndRow,
  segnoRow,
  timeChangeRow,
  fermataRow,
];
