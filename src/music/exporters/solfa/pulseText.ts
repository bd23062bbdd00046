import { getPulseOffsets } from '../../importers/solfa/pulseDivision';
import type { SolfaCell, SolfaPulse } from '../../solfa/cells';
import { formatSolfaName } from '../../solfa/naming';
import type { Pulse } from '../../solfa/pulses';

/** Stands for a rest where a blank would be misread. */
export const VISIBLE_REST = 'x';
const MIN_STEP_COUNT = 3;

/** What stands around a cell's syllable: underline brackets and a fermata. */
export type CellDecorator = (text: string, cell: SolfaCell) => string;

function formatContent(cell: SolfaCell): string {
  const { content, bridge, separator, offsetTicks } = cell;
  if (content === 'hold') {
    return '-';
  }
  if (content === 'rest') {
    // A comma before a blank is an octave mark, and a pickup's blanks are skipped.
    const startsPickup = offsetTicks === 0 && separator !== '';
    return separator === ',' || startsPickup ? VISIBLE_REST : ' ';
  }
  const bridgeText = bridge ? `(${formatSolfaName(bridge)})` : '';
  return bridgeText + formatSolfaName(content);
}

/** Writes the pulse as equal steps between inverted commas: "d‘r‘m‘f‘s". */
function formatEqualSteps(
  cells: SolfaCell[],
  texts: string[],
  { offsetTicks, durationTicks }: Pulse,
): string {
  const getStep = (cell: SolfaCell, count: number): number =>
    ((cell.offsetTicks - offsetTicks) * count) / durationTicks;
  let stepCount = MIN_STEP_COUNT;
  while (!cells.every(cell => Number.isInteger(getStep(cell, stepCount)))) {
    stepCount++;
  }
  const steps = Array<string>(stepCount).fill(
    '-',
    getStep(cells[0], stepCount),
  );
  cells.forEach((cell, index) => {
    steps[getStep(cell, stepCount)] = texts[index].trim() || VISIBLE_REST;
  });
  return steps.join('‘');
}

/** Whether the reader finds each cell's position from the marks that print uses. */
function hasPrintedMarks(cells: SolfaCell[], pulse: Pulse): boolean {
  const separators = cells.flatMap(({ separator }) => separator || []);
  const offsets = getPulseOffsets(separators).slice(
    pulse.mark === 'none' ? 1 : 0,
  );
  return cells.every(
    (cell, index) =>
      Math.round(offsets[index] * pulse.durationTicks) ===
      cell.offsetTicks - pulse.offsetTicks,
  );
}

/** Returns the text that follows the pulse's mark. */
export function formatPulse(
  { cells }: SolfaPulse,
  pulse: Pulse,
  decorateCell: CellDecorator,
  startsLine: (cell: SolfaCell) => boolean,
): string {
  const texts = cells.map(cell => decorateCell(formatContent(cell), cell));
  if (!hasPrintedMarks(cells, pulse)) {
    return formatEqualSteps(cells, texts, pulse);
  }
  return cells
    .map((cell, index) => {
      const doubleBar = index > 0 && startsLine(cell) ? '||' : '';
      return doubleBar + cell.separator + texts[index];
    })
    .join('');
}
