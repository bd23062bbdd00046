import { Drawing, type Block } from '../drawing';
import { SOLFA_ROW_HEIGHT, STAFF_HEIGHT } from './dimensions';
import { DIRECTION_ROWS, type DirectionRow } from './directions';
import { drawSolfa } from './solfa/drawSolfa';
import { spaceSystem, type SpacedSystem, type SystemContent } from './spacing';
import { drawBracket, drawStaff, getStaffMargins } from './staff/drawStaff';
import { drawWordLine } from './words/drawWords';
import { getWordLines, type WordLine } from './words/wordLines';

const TOP_PADDING = 3;
const BOTTOM_PADDING = 8;
const GROUP_GAP = 2;
/** Without words, systems still need room between them. */
const MIN_SPACE_UNDER_MUSIC = 7;

interface GroupPosition {
  staffTop: number;
  solfaTop: number;
}

/**
 * One line of music. From the top: directions, then each group's staff, solfa
 * and words. Only its height is computed until it is drawn.
 */
export class System implements Block {
  readonly startTick: number;
  readonly endTick: number;
  readonly height: number;
  /** The extent of the staves and solfa rows. */
  readonly musicTop: number;
  readonly musicBottom: number;
  readonly wordLines: (WordLine & { top: number })[] = [];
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
      for (const line of getWordLines(columns, group)) {
        this.wordLines.push({ ...line, top: y });
        y += line.height;
      }
      y += GROUP_GAP;
    }
    this.musicBottom = groupBottoms[groupBottoms.length - 1];
    this.height =
      Math.max(y, this.musicBottom + MIN_SPACE_UNDER_MUSIC) + BOTTOM_PADDING;
  }

  getSpacing(): SpacedSystem {
    this.spacing ??= spaceSystem(this.content, this.width);
    return this.spacing;
  }

  getDrawing(): Drawing {
    this.drawing ??= this.createDrawing();
    return this.drawing;
  }

  private createDrawing(): Drawing {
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
    for (const line of this.wordLines) {
      drawWordLine(drawing, system, line, line.top);
    }
    return drawing;
  }
}
