import type { Column } from './column';
import type { ScoreFormat } from './context';
import { ColumnPlacer, getClosingWidth, getFirstColumnX } from './spacing';
import { MAIN_LINE } from './words/wordLines';

const LOOSENESS_COST = 100;
/** A crowded system costs more than a loose one, because its pulses become uneven. */
const CROWDING_COST = 120;
/** For a system too sparse to be justified, other than the last. */
const STUB_PENALTY = 40;
const MAX_STUB_FILL = 0.4;
const SPLIT_WORD_PENALTY = 4;
/** For a system that holds only part of a text line together with another line. */
const MIXED_LINES_PENALTY = 28;
/** A break inside a text line is not explored when a later one is cheaper by this much. */
const PRUNING_MARGIN = 25;

/** A possible system: the index of the column after it, and its cost. */
interface Candidate {
  end: number;
  cost: number;
}

function getFillCost(fillRatio: number): number {
  const cost = fillRatio > 1 ? CROWDING_COST : LOOSENESS_COST;
  return cost * (fillRatio - 1) * (fillRatio - 1);
}

/** Returns every system that starts at `columns[start]` and fits. One column always does. */
function findCandidates(
  columns: Column[],
  start: number,
  format: ScoreFormat,
  width: number,
): Candidate[] {
  const first = columns[start];
  const firstX = getFirstColumnX(first, format);
  const tight = new ColumnPlacer(first, firstX, 0);
  const natural = new ColumnPlacer(first, firstX, 1);
  const startsWithLine = first.startsTextLine || first.tick === 0;
  const candidates: Candidate[] = [];
  let hasInnerLineStart = false;
  let isInsideWord = first.words[MAIN_LINE]?.hasHyphen ?? false;
  for (let end = start + 1; end < columns.length; end++) {
    const next = columns[end];
    const closingWidth = getClosingWidth(next);
    if (end === start + 1 || tight.getEndX(closingWidth) <= width) {
      const isLast = end === columns.length - 1;
      const endsWithLine = next.startsTextLine || isLast;
      const mixesLines = hasInnerLineStart && !(startsWithLine && endsWithLine);
      const fillRatio = natural.getEndX(closingWidth) / width;
      const cost =
        getFillCost(fillRatio) +
        (fillRatio < MAX_STUB_FILL && !isLast ? STUB_PENALTY : 0) +
        next.breakPenalty +
        (mixesLines ? MIXED_LINES_PENALTY : 0) +
        (isInsideWord || next.extendsWord ? SPLIT_WORD_PENALTY : 0);
      candidates.push({ end, cost });
    }
    tight.addColumn(next);
    natural.addColumn(next);
    // A new key has its own heading, so it starts a system.
    if (tight.x > width || next.previousKey) {
      break;
    }
    hasInnerLineStart ||= next.startsTextLine;
    isInsideWord = next.words[MAIN_LINE]?.hasHyphen ?? isInsideWord;
  }
  return candidates;
}

function hasCheaperLaterBreak(costs: number[], index: number): boolean {
  for (let later = index + 1; later < costs.length; later++) {
    if (costs[later] + PRUNING_MARGIN < costs[index]) {
      return true;
    }
  }
  return false;
}

/**
 * Chooses line breaks by dynamic programming, and returns the index in
 * `columns` at which each system ends. The last column only closes the last
 * system. With `isOpenEnded`, more music follows, so that system costs nothing.
 */
export function findLineBreaks(
  columns: Column[],
  format: ScoreFormat,
  width: number,
  isOpenEnded: boolean,
): number[] {
  const lastIndex = columns.length - 1;
  // Both are sparse, and indexed by the columns that some system ends before.
  const costs = [0];
  const systemStarts = [0];
  for (let start = 0; start < lastIndex; start++) {
    const isPruned =
      !columns[start].startsTextLine && hasCheaperLaterBreak(costs, start);
    if (costs[start] === undefined || isPruned) {
      continue;
    }
    for (const { end, cost } of findCandidates(columns, start, format, width)) {
      const totalCost =
        costs[start] + (isOpenEnded && end === lastIndex ? 0 : cost);
      if (totalCost < (costs[end] ?? Infinity)) {
        costs[end] = totalCost;
        systemStarts[end] = start;
      }
    }
  }

  const breaks: number[] = [];
  for (let end = lastIndex; end > 0; end = systemStarts[end]) {
    breaks.unshift(end);
  }
  return breaks;
}
