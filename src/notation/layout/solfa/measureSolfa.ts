import { getSolfaPulses, type SolfaCell } from '../../../music/solfa/cells';
import type { Pulse } from '../../../music/solfa/pulses';
import type { MeasureText } from '../../fonts';
import { reserveWidth, type GetColumn } from '../column';
import type { LayoutContext } from '../context';
import { SOLFA_FONT } from '../dimensions';
import { BRIDGE_FONT, BRIDGE_GAP, getNameWidth } from './solfaMetrics';

/** The room for a dash, and for the blank that is a rest. */
const BLANK_WIDTH = 9;

function getCellLeftWidth(
  { separator, bridge }: SolfaCell,
  measureText: MeasureText,
): number {
  const separatorWidth = separator ? measureText(separator, SOLFA_FONT) : 0;
  return bridge
    ? separatorWidth +
        getNameWidth(bridge, BRIDGE_FONT, measureText) +
        BRIDGE_GAP
    : separatorWidth;
}

export function measureSolfa(
  { rows, format }: LayoutContext,
  barIndex: number,
  pulses: Pulse[],
  getColumn: GetColumn,
): void {
  const { measureText } = format.options;
  rows.forEach((row, rowIndex) => {
    for (const { cells } of getSolfaPulses(row, barIndex, pulses)) {
      for (const cell of cells) {
        const width =
          typeof cell.content === 'string'
            ? BLANK_WIDTH
            : getNameWidth(cell.content, SOLFA_FONT, measureText);
        const column = getColumn(cell.offsetTicks);
        const note = row.part.notes[cell.noteIndex];
        const leftWidth = getCellLeftWidth(cell, measureText);
        column.solfaEntries[rowIndex] = { cell, note, leftWidth, width };
        reserveWidth(column, leftWidth, width);
      }
    }
  });
}
