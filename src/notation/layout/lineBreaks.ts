import type { Column } from './column';
import type { ScoreFormat } from './context';
import { ColumnPlacer, getClosingWidth, getFirstColumnX } from './spacing';

const LOOSENESS_COST = 100;
/** A crowded system costs more than a loose one, because its pulses become uneven. */
const CROWDING_COST = 220;
const SPLIT_WORD_PENALTY = 4;
/** For a system that holds only part of a text line together with another line. */
const MIXED_LINES_PENALTY = 28;

function getFillCost(fillRatio: number): number {
  const cost = fillRatio > 1 ? CROWDING_COST : LOOSENESS_COST;
  return cost * (fillRatio - 1) * (fillRatio - 1);
}

/**
 * Chooses the cheapest set of line breaks by dynamic programming, and returns
 * the index in `columns` at which each system ends. The last column only closes
 * the last system. With `isOpenEnded`, more music follows, so the last system
 * may be as short as it likes.
 */
export function findLineBreaks(
  columns: Column[],
  format: ScoreFormat,
  width: number,
  isOpenEnded: boolean,
): number[] {
  const lastIndex = columns.length - 1;
  const costs = columns.map((_, index) => (index === 0 ? 0 : Infinity));
  const systemStarts = columns.map(() => 0);

  for (let start = 0; start < lastIndex; start++) {
    const firstX = getFirstColumnX(columns[start], format);
    const tight = new ColumnPlacer(columns[start], firstX, 0);
    const natural = new ColumnPlacer(columns[start], firstX, 1);
    let isInsideWord = columns[start].word?.hasHyphen ?? false;
    const startsWithLine =
      columns[start].startsTextLine || columns[start].tick === 0;
    let hasInnerLineStart = false;
    for (let end = start + 1; end <= lastIndex; end++) {
      const column = columns[end];
      const closingWidth = getClosingWidth(column);
      if (end > start + 1 && tight.x > width) {
        break;
      }
      if (end === start + 1 || tight.getEndX(closingWidth) <= width) {
        let cost = costs[start];
        if (end < lastIndex || !isOpenEnded) {
          const holdsWholeLines =
            startsWithLine && (column.startsTextLine || end === lastIndex);
          cost +=
            (hasInnerLineStart && !holdsWholeLines ? MIXED_LINES_PENALTY : 0) +
            getFillCost(natural.getEndX(closingWidth) / width) +
            column.breakPenalty +
            (isInsideWord || column.extendsWord ? SPLIT_WORD_PENALTY : 0);
        }
        if (cost < costs[end]) {
          costs[end] = cost;
          systemStarts[end] = start;
        }
      }
      // A new key has its own heading, so it starts a system.
      if (column.previousKey) {
        break;
      }
      hasInnerLineStart ||= column.startsTextLine;
      tight.place(column);
      natural.place(column);
      isInsideWord = column.word?.hasHyphen ?? isInsideWord;
    }
  }

  const breaks: number[] = [];
  for (let end = lastIndex; end > 0; end = systemStarts[end]) {
    breaks.unshift(end);
  }
  return breaks;
}
