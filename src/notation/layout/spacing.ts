import { sumBy } from '../../music/arithmetic';
import { getBarLineWidth } from './barLines';
import type { Column } from './column';
import type { ScoreFormat } from './context';
import { COLUMN_GAP, MARK_GAP } from './dimensions';
import { getLeftWidth, getPrefixes, type Prefix } from './prefixes';
import { getStaffHeaderWidth } from './staff/signatures';
import { getWordRightWidth } from './words/drawWords';
import { getWordLineIndent } from './words/wordLines';

/** Room for the part letters, and for the brace that joins several rows. */
const LABELLED_ROW_INDENT = 13;
const BRACED_ROWS_INDENT = 20;
/** A system that fills less than this share of the width is left short. */
const MIN_JUSTIFIED_FILL = 0.45;
const MIN_JUSTIFIED_LAST_FILL = 0.65;
const SHORT_SYSTEM_STRETCH = 1.2;
/** The last column of a system needs no room for a following mark. */
const END_TRIM = 2 * MARK_GAP;
const STRETCH_SEARCH_STEPS = 9;
/** The share of a gap's spare room that goes between a mark and its note. */
const MARK_SLACK_SHARE = 0.25;
const MAX_MARK_SLACK = 5;

/** Places a system's columns one by one, each as far left as its neighbours allow. */
export class ColumnPlacer {
  /** The x of the column placed last. */
  x: number;
  /** Where each line of words is free from. */
  private readonly wordEdges: number[] = [];
  private maxWordEdge = 0;

  /** `stretch` scales the columns' ideal widths; 0 packs them as tightly as possible. */
  constructor(
    private column: Column,
    firstX: number,
    private readonly stretch: number,
  ) {
    this.x = firstX;
    this.placeWords();
  }

  addColumn(next: Column): void {
    const { rightWidth, idealWidth } = this.column;
    this.x += Math.max(
      rightWidth + COLUMN_GAP + next.leftWidth,
      idealWidth * this.stretch,
    );
    this.column = next;
    this.placeWords();
  }

  /** Returns the right edge of a system that ends with a bar line of `closingWidth`. */
  getEndX(closingWidth: number): number {
    const { rightWidth, idealWidth } = this.column;
    return Math.max(
      this.x + rightWidth + COLUMN_GAP + closingWidth,
      this.x + idealWidth * this.stretch - END_TRIM,
      this.maxWordEdge,
    );
  }

  private placeWords(): void {
    const { words } = this.column;
    for (let line = 0; line < words.length; line++) {
      const word = words[line];
      if (word) {
        const edge = this.wordEdges[line] ?? getWordLineIndent(line);
        this.x = Math.max(this.x, edge + word.leftWidth);
      }
    }
    for (let line = 0; line < words.length; line++) {
      const word = words[line];
      if (word) {
        this.wordEdges[line] = this.x + getWordRightWidth(word);
        this.maxWordEdge = Math.max(this.maxWordEdge, this.wordEdges[line]);
      }
    }
  }
}

/** A bar line, time signature or pulse mark, with the x of its left edge. */
export interface PlacedSign {
  kind: Prefix['kind'];
  x: number;
  /** The column that follows the sign. */
  column: Column;
}

export interface SystemContent {
  format: ScoreFormat;
  columns: Column[];
  /** The first column of the next system, or the score's end column. */
  nextColumn: Column;
}

export interface SpacedSystem extends SystemContent {
  columnXs: number[];
  /** The left edge of each column with its signs, followed by `endX`. */
  edgeXs: number[];
  /** Where the first sign or note of each column starts, followed by the closing bar line. */
  inkStartXs: number[];
  signs: PlacedSign[];
  endX: number;
}

export function getFirstColumnX(column: Column, format: ScoreFormat): number {
  const { partNames } = format.groups[0];
  let indent = 0;
  if (format.hasStaff) {
    indent = getStaffHeaderWidth(column, format);
  } else if (partNames[0] !== 'melody') {
    indent = partNames.length > 1 ? BRACED_ROWS_INDENT : LABELLED_ROW_INDENT;
  }
  return indent + getLeftWidth(column, format, true);
}

export function getClosingWidth({ closingLine }: Column): number {
  return closingLine ? getBarLineWidth(closingLine) : 0;
}

/** Returns the x of each column, followed by the right edge of the system. */
function placeColumns(
  { columns, nextColumn }: SystemContent,
  firstX: number,
  stretch: number,
): number[] {
  const placer = new ColumnPlacer(columns[0], firstX, stretch);
  const xs = [placer.x];
  for (let index = 1; index < columns.length; index++) {
    placer.addColumn(columns[index]);
    xs.push(placer.x);
  }
  xs.push(placer.getEndX(getClosingWidth(nextColumn)));
  return xs;
}

/** Finds by bisection the stretch that fills `width`, so spacing is even where words allow. */
function justifyColumns(content: SystemContent, width: number): number[] {
  const { columns, nextColumn, format } = content;
  const firstX = getFirstColumnX(columns[0], format);
  const isLast = nextColumn.tick === nextColumn.span.endTick;
  const minFill = isLast ? MIN_JUSTIFIED_LAST_FILL : MIN_JUSTIFIED_FILL;
  const shortXs = placeColumns(content, firstX, SHORT_SYSTEM_STRETCH);
  if (shortXs[columns.length] < minFill * width) {
    return shortXs;
  }
  let low = 0;
  let high = (width + END_TRIM) / sumBy(columns, column => column.idealWidth);
  for (let step = 0; step < STRETCH_SEARCH_STEPS; step++) {
    const middle = (low + high) / 2;
    if (placeColumns(content, firstX, middle)[columns.length] <= width) {
      low = middle;
    } else {
      high = middle;
    }
  }
  const xs = placeColumns(content, firstX, low);
  xs[columns.length] = Math.max(width, xs[columns.length]);
  return xs;
}

/** Returns the distance that the column's signs move left when there is room to spare. */
function getMarkSlack(columns: Column[], xs: number[], index: number): number {
  if (index === 0) {
    return 0;
  }
  const neededWidth =
    columns[index - 1].rightWidth + COLUMN_GAP + columns[index].leftWidth;
  const spareWidth = xs[index] - xs[index - 1] - neededWidth;
  return Math.min(spareWidth * MARK_SLACK_SHARE, MAX_MARK_SLACK);
}

export function spaceSystem(
  content: SystemContent,
  width: number,
): SpacedSystem {
  const { format, columns, nextColumn } = content;
  const columnXs = justifyColumns(content, width);
  const [endX] = columnXs.splice(-1);
  const signs: PlacedSign[] = [];
  const edgeXs: number[] = [];
  const inkStartXs: number[] = [];
  columns.forEach((column, index) => {
    const anchorX = columnXs[index] - getMarkSlack(columns, columnXs, index);
    let signX: number | undefined;
    for (const { kind, offset } of getPrefixes(column, format, index === 0)) {
      signX = anchorX - offset;
      signs.push({ kind, x: signX, column });
    }
    const { contentLeftWidth } = column;
    edgeXs.push(Math.max(0, signX ?? anchorX - contentLeftWidth - COLUMN_GAP));
    inkStartXs.push(signX ?? columnXs[index] - contentLeftWidth);
  });
  const closingX = endX - getClosingWidth(nextColumn);
  edgeXs.push(endX);
  inkStartXs.push(closingX);
  if (nextColumn.closingLine) {
    signs.push({
      kind: nextColumn.closingLine,
      x: closingX,
      column: nextColumn,
    });
  }
  return {
    format,
    columns,
    nextColumn,
    columnXs,
    edgeXs,
    inkStartXs,
    signs,
    endX,
  };
}
