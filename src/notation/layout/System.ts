import { Drawing, type Block } from '../drawing';
import type { Column } from './column';
import { SOLFA_ROW_HEIGHT, STAFF_HEIGHT, WORD_LINE_HEIGHT } from './dimensions';
import { DIRECTION_ROWS, type DirectionRow } from './directions';
import { drawSolfa } from './solfa/drawSolfa';
import { spaceSystem, type SpacedSystem, type SystemContent } from './spacing';
import { drawBracket, drawStaff, getStaffMargins } from './staff/drawStaff';
import { drawWords } from './words/drawWords';

const TOP_PADDING = 3;
const BOTTOM_PADDING = 8;
const WORD_BOTTOM_PADDING = 2;
const GAP_WITHOUT_WORDS = 7;

interface GroupPosition {
  staffTop: number;
  solfaTop: number;
}

function getWordsHeight(columns: Column[]): number {
  const lineCount = columns.reduce(
    (count, { word }) => (word ? Math.max(count, word.lines.length) : count),
    0,
  );
  return lineCount > 0
    ? lineCount * WORD_LINE_HEIGHT + WORD_BOTTOM_PADDING
    : GAP_WITHOUT_WORDS;
}

/**
 * One line of music. From the top: directions, then each group's staff and
 * solfa, with the words under the first group. Only its height is computed
 * until it is drawn.
 */
export class System implements Block {
  readonly startTick: number;
  readonly endTick: number;
  readonly height: number;
  /** The extent of the staves and solfa rows. */
  readonly musicTop: number;
  readonly musicBottom: number;
  readonly wordsTop: number;
  private readonly directionRows: DirectionRow[];
  private readonly groupPositions: GroupPosition[] = [];

  private spacing: SpacedSystem | null = null;
  private drawing: Drawing | null = null;

  constructor(readonly content: SystemContent, private readonly width: number) {
    const { format, columns, nextColumn } = content;
    this.startTick = columns[0].tick;
    this.endTick = nextColumn.tick;
    this.directionRows = DIRECTION_ROWS.filter(row => row.isUsed(content));
    this.musicTop = this.directionRows.reduce(
      (top, row) => top + row.height,
      TOP_PADDING,
    );

    const groupBottoms: number[] = [];
    let y = this.musicTop;
    for (const group of format.groups) {
      let staffTop = y;
      if (format.hasStaff) {
        const margins = getStaffMargins(content, group);
        staffTop += margins.above;
        y = staffTop + STAFF_HEIGHT + margins.below;
      }
      this.groupPositions.push({ staffTop, solfaTop: y });
      y += format.hasSolfa ? group.partNames.length * SOLFA_ROW_HEIGHT : 0;
      groupBottoms.push(y);
      y += group.firstRowIndex === 0 ? getWordsHeight(columns) : 0;
    }
    this.wordsTop = groupBottoms[0];
    this.musicBottom = groupBottoms[groupBottoms.length - 1];
    this.height = y + BOTTOM_PADDING * format.groups.length;
  }

  getSpacing(): SpacedSystem {
    this.spacing ??= spaceSystem(this.content, this.width);
    return this.spacing;
  }

  getDrawing(): Drawing {
    this.drawing ??= this.engrave();
    return this.drawing;
  }

  private engrave(): Drawing {
    const drawing = new Drawing();
    const system = this.getSpacing();
    const { groups, hasStaff, hasSolfa } = system.format;
    let rowBottom = TOP_PADDING;
    for (const row of this.directionRows) {
      rowBottom += row.height;
      row.draw(drawing, system, rowBottom);
    }
    this.groupPositions.forEach(({ staffTop, solfaTop }, index) => {
      if (hasStaff) {
        drawStaff(drawing, system, groups[index], staffTop);
      }
      if (hasSolfa) {
        drawSolfa(drawing, system, groups[index], solfaTop);
      }
    });
    if (groups.length > 1) {
      const [upper, lower] = this.groupPositions;
      drawBracket(drawing, upper.staffTop, lower.staffTop + STAFF_HEIGHT);
    }
    drawWords(drawing, system.columns, system.columnXs, this.wordsTop);
    return drawing;
  }
}
