import { isSameWrittenKey } from '../../music/key';
import { getBarNotes } from '../../music/notes';
import { getBarPulses, type PulseMark } from '../../music/solfa/pulses';
import {
  convertBeatsToTicks,
  TICKS_PER_QUARTER,
  type BarSpan,
} from '../../music/time';
import {
  createColumn,
  isBarStart,
  type Column,
  type GetColumn,
} from './column';
import type { LayoutContext } from './context';
import { getLeftWidth } from './prefixes';
import { measureSolfa } from './solfa/measureSolfa';
import { measureStaves } from './staff/measureStaves';
import { markTextLines, measureWords } from './words/measureWords';

const SOLFA_QUARTER_WIDTH = 38;
const STAFF_QUARTER_WIDTH = 31;
/** Doubling a note's length widens it by about half, as engravers space music. */
const DURATION_EXPONENT = 0.6;
/** An eighth-note pulse is narrower than a half-note pulse, but only slightly. */
const PULSE_EXPONENT = 0.3;

const BAR_BREAK_PENALTY = 12;
const PULSE_BREAK_PENALTIES: Record<PulseMark, number> = {
  strong: BAR_BREAK_PENALTY,
  medium: 34,
  weak: 46,
  none: 400,
};
/** A staff reader expects whole bars more than a solfa reader does. */
const STAFF_MID_BAR_PENALTY = 25;
const SPLIT_NOTE_PENALTY = 400;

/** Sets the bar line, repeat and signature changes before the bar's first column. */
function markBarStart(column: Column, previous: BarSpan | undefined): void {
  const { bar, key, timeSig } = column.span;
  column.startsRepeat = bar.repeatStart === true;
  column.showsTimeSignature = timeSig !== previous?.timeSig;
  column.startsEnding =
    bar.endings !== undefined &&
    (column.startsRepeat ||
      bar.endings.join() !== previous?.bar.endings?.join());
  if (!previous) {
    return;
  }
  if (!isSameWrittenKey(key, previous.key)) {
    column.previousKey = previous.key;
  }
  const { repeatEnd, fine, jump } = previous.bar;
  if (repeatEnd) {
    column.closingLine = 'repeatEnd';
  } else if (fine) {
    column.closingLine = 'final';
  } else if (jump || column.previousKey) {
    column.closingLine = 'double';
  } else {
    column.closingLine ??= 'single';
  }
}

function markFermatas(
  { rows }: LayoutContext,
  barNumber: number,
  getColumn: GetColumn,
): void {
  // Parts reach one pause on notes of different lengths; it gets one sign.
  const markedEndTicks: number[] = [];
  for (const { part } of rows) {
    for (const { fermata, beat, durationBeats } of getBarNotes(
      part.notes,
      barNumber,
    )) {
      if (fermata) {
        const endTicks = convertBeatsToTicks(beat + durationBeats);
        if (!markedEndTicks.includes(endTicks)) {
          markedEndTicks.push(endTicks);
          getColumn(convertBeatsToTicks(beat)).hasFermata = true;
        }
      }
    }
  }
}

function getIdealWidth(
  durationTicks: number,
  pulseTicks: number,
  hasSolfa: boolean,
): number {
  if (!hasSolfa) {
    const quarters = durationTicks / TICKS_PER_QUARTER;
    return STAFF_QUARTER_WIDTH * quarters ** DURATION_EXPONENT;
  }
  const pulseWidth =
    SOLFA_QUARTER_WIDTH * (pulseTicks / TICKS_PER_QUARTER) ** PULSE_EXPONENT;
  return (pulseWidth * durationTicks) / pulseTicks;
}

function getBreakPenalty(column: Column, context: LayoutContext): number {
  if (isBarStart(column)) {
    return column.closingLine === 'single' ? BAR_BREAK_PENALTY : 0;
  }
  const penalty = column.startsTextLine
    ? 0
    : PULSE_BREAK_PENALTIES[column.pulseMark] +
      (context.format.hasStaff ? STAFF_MID_BAR_PENALTY : 0);
  const splitsNote =
    context.format.hasStaff &&
    context.rows.some((_, rowIndex) => {
      const staffNote = column.staffNotes[rowIndex];
      return !staffNote || staffNote.continuesGroup;
    });
  return splitsNote ? penalty + SPLIT_NOTE_PENALTY : penalty;
}

/** Returns the bar's columns in order, with the room that each needs. */
export function measureBar(context: LayoutContext, barIndex: number): Column[] {
  const { format, barSpans } = context;
  const span = barSpans[barIndex];
  const columnsByOffset = new Map<number, Column>();
  const columns: Column[] = [];
  const getColumn: GetColumn = offsetTicks => {
    let column = columnsByOffset.get(offsetTicks);
    if (!column) {
      column = createColumn(barSpans, barIndex, span.startTick + offsetTicks);
      columnsByOffset.set(offsetTicks, column);
      columns.push(column);
    }
    return column;
  };

  const pulses = getBarPulses(barSpans, barIndex);
  const textLineOffsets = markTextLines(context, span.bar.number, getColumn);
  markBarStart(getColumn(0), barSpans[barIndex - 1]);
  markFermatas(context, span.bar.number, getColumn);
  measureWords(context, span.bar.number, getColumn);
  if (format.hasSolfa) {
    measureSolfa(context, barIndex, pulses, getColumn);
  }
  if (format.hasStaff) {
    measureStaves(context, barIndex, textLineOffsets, getColumn);
  }
  for (const { offsetTicks, mark } of pulses) {
    const column = columnsByOffset.get(offsetTicks);
    if (column) {
      column.pulseMark = mark;
    }
  }

  columns.sort((a, b) => a.tick - b.tick);
  columns.forEach((column, index) => {
    const endTick = columns[index + 1]?.tick ?? span.endTick;
    column.idealWidth = getIdealWidth(
      endTick - column.tick,
      pulses[0].durationTicks,
      format.hasSolfa,
    );
    column.leftWidth = getLeftWidth(column, format, false);
    column.breakPenalty = getBreakPenalty(column, context);
  });
  return columns;
}

/** Returns the empty column after the last bar, which carries the final bar line. */
export function createEndColumn(barSpans: BarSpan[]): Column {
  const barIndex = barSpans.length - 1;
  const { bar, endTick } = barSpans[barIndex];
  const column = createColumn(barSpans, barIndex, endTick);
  column.closingLine = bar.repeatEnd ? 'repeatEnd' : 'final';
  return column;
}
