import { readBlocks } from '../../music/importers/solfa/document';
import { readLines, type Line } from '../../music/importers/solfa/lines';
import type { Row } from '../../music/importers/solfa/slots';
import type { PartName } from '../../music/score';
import { getLineStart, type EditorText } from './editorText';

export interface CaretRows {
  /** The caret's row up to the caret. Undefined when no solfa stands before it on its line. */
  row?: Row;
  /** The last rows of the caret's part, ending with `row`. */
  partRows: Row[];
}

/** Enough to reach the last bar line. Reading every row would slow each key press. */
const PART_ROW_COUNT = 2;

function getLinePart(line: Line | undefined): PartName {
  return (line && 'partName' in line && line.partName) || 'S';
}

export function readCaretRows(current: EditorText): CaretRows {
  const lineStart = getLineStart(current);
  const lines = readLines(current.text.slice(0, current.selection.start));
  const partName = getLinePart(lines.find(({ start }) => start >= lineStart));
  const rowLines = lines
    .filter(line => line.kind === 'row' && getLinePart(line) === partName)
    .slice(-PART_ROW_COUNT);
  const partRows = readBlocks(
    lines.filter(line => line.kind !== 'row' || rowLines.includes(line)),
    {},
  ).flat();
  return {
    row: partRows.find(row => row.tokens[0].start >= lineStart),
    partRows,
  };
}

/** Whether the caret's line is free for solfa: not a heading and not words. */
export function isCaretInRow(current: EditorText): boolean {
  const [lineText] = current.text.slice(getLineStart(current)).split('\n', 1);
  const [{ kind }] = readLines(lineText);
  return kind === 'row' || kind === 'label' || kind === 'blank';
}
