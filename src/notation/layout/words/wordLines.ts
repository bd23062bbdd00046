import type { Column } from '../column';
import type { PartGroup } from '../context';
import { WORD_LINE_HEIGHT } from '../dimensions';

/** The index in `Column.words` of the words that every part sings unless it has its own. */
export const MAIN_LINE = 0;

export interface WordLine {
  /** Index in `Column.words`. */
  lineIndex: number;
  /** The letters of the parts that sing it, such as "TB". Empty for the main line. */
  label: string;
  height: number;
}

export function getPartLineIndex(rowIndex: number): number {
  return MAIN_LINE + 1 + rowIndex;
}

/** Words stay clear of the bracket that joins two staves, and of their line's label. */
export function getWordLineIndent(lineIndex: number): number {
  return lineIndex === MAIN_LINE ? 9 : 36;
}

function getLineHeight(columns: Column[], lineIndex: number): number {
  let wrappedCount = 0;
  for (const { words } of columns) {
    wrappedCount = Math.max(wrappedCount, words[lineIndex]?.lines.length ?? 0);
  }
  return wrappedCount * WORD_LINE_HEIGHT;
}

/** Returns the lines of words under a group. Parts with the same words of their own share a line. */
export function getWordLines(
  columns: Column[],
  { firstRowIndex, partNames }: PartGroup,
): WordLine[] {
  const lines =
    firstRowIndex === 0 ? [{ lineIndex: MAIN_LINE, label: '' }] : [];
  if (columns.some(({ words }) => words.length > 1)) {
    partNames.forEach((partName, voiceIndex) => {
      const lineIndex = getPartLineIndex(firstRowIndex + voiceIndex);
      const equalLine = lines.find(line =>
        columns.every(
          ({ words }) => words[line.lineIndex]?.text === words[lineIndex]?.text,
        ),
      );
      if (equalLine) {
        equalLine.label += partName;
      } else {
        lines.push({ lineIndex, label: partName });
      }
    });
  }
  return lines
    .map(line => ({ ...line, height: getLineHeight(columns, line.lineIndex) }))
    .filter(line => line.height > 0);
}
