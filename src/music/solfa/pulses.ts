import { getGreatestCommonDivisor } from '../arithmetic';
import { getAccentPeriod, getMetricOffsetTicks } from '../metre';
import {
  getPulseTicks,
  getSpanTicks,
  parseTimeSignature,
  type BarSpan,
} from '../time';

/** `none` belongs to a pulse that began before its bar, as in a half-pulse pickup. */
export type PulseMark = 'strong' | 'medium' | 'weak' | 'none';

export interface Pulse {
  mark: PulseMark;
  /** Offset from the start of the bar. Negative when `mark` is `none`. */
  offsetTicks: number;
  durationTicks: number;
}

export type CellSeparator = '' | '.' | ',' | '.,' | '‘';

/** A position inside a pulse where a syllable, a dash or a blank is printed. */
export interface PulseDivision {
  separator: CellSeparator;
  offsetTicks: number;
}

/** The separator that halves a span at each depth. Eighths of a pulse have none. */
const HALVING_SEPARATORS: CellSeparator[] = ['.', ',', ''];

function getPulseMark(pulseIndex: number, pulseCount: number): PulseMark {
  if (pulseIndex === 0) {
    return 'strong';
  }
  return pulseIndex % getAccentPeriod(pulseCount) === 0 ? 'medium' : 'weak';
}

export function getBarPulses(barSpans: BarSpan[], barIndex: number): Pulse[] {
  const span = barSpans[barIndex];
  const { numerator } = parseTimeSignature(span.timeSig);
  const durationTicks = getPulseTicks(span.timeSig);
  const metricOffsetTicks = getMetricOffsetTicks(barSpans, barIndex);
  const firstIndex = Math.floor(metricOffsetTicks / durationTicks);
  const endIndex = (metricOffsetTicks + getSpanTicks(span)) / durationTicks;
  const pulses: Pulse[] = [];
  for (let index = firstIndex; index < endIndex; index++) {
    const offsetTicks = index * durationTicks - metricOffsetTicks;
    const mark = offsetTicks < 0 ? 'none' : getPulseMark(index, numerator);
    pulses.push({ mark, offsetTicks, durationTicks });
  }
  return pulses;
}

/** Returns 2 or 3, or 1 when neither halves nor thirds lead to the `offsets`. */
function chooseDivisor(lengthTicks: number, offsets: number[]): number {
  const stepCount =
    lengthTicks / offsets.reduce(getGreatestCommonDivisor, lengthTicks);
  if (stepCount % 3 === 0 && !offsets.includes(lengthTicks / 2)) {
    return 3;
  }
  return stepCount % 2 === 0 ? 2 : 1;
}

/** Returns the divisions strictly inside the span. */
function divideSpan(
  startTicks: number,
  lengthTicks: number,
  onsetTicks: number[],
  depth: number,
): PulseDivision[] {
  const innerTicks = onsetTicks.filter(
    ticks => ticks > startTicks && ticks < startTicks + lengthTicks,
  );
  if (innerTicks.length === 0) {
    return [];
  }
  const divisor = chooseDivisor(
    lengthTicks,
    innerTicks.map(ticks => ticks - startTicks),
  );
  if (divisor === 1 || depth === HALVING_SEPARATORS.length) {
    return innerTicks.map(offsetTicks => ({ separator: '', offsetTicks }));
  }
  const separator = divisor === 3 ? '‘' : HALVING_SEPARATORS[depth];
  const stepTicks = lengthTicks / divisor;
  const divisions: PulseDivision[] = [];
  for (let step = 0; step < divisor; step++) {
    const offsetTicks = startTicks + step * stepTicks;
    if (step > 0) {
      divisions.push({ separator, offsetTicks });
    }
    divisions.push(
      ...divideSpan(offsetTicks, stepTicks, innerTicks, depth + 1),
    );
  }
  return divisions;
}

/**
 * Returns the printed positions of a pulse. `onsetTicks` holds the offsets of
 * the bar's notes and rests.
 */
export function dividePulse(
  pulse: Pulse,
  onsetTicks: number[],
): PulseDivision[] {
  const { offsetTicks, durationTicks } = pulse;
  const inner = divideSpan(offsetTicks, durationTicks, onsetTicks, 0);
  // Three quarters of a pulse print as "d.,r", without the dash of "d.-,r".
  if (
    inner[0]?.separator === '.' &&
    inner[1]?.separator === ',' &&
    !onsetTicks.includes(inner[0].offsetTicks)
  ) {
    inner.splice(0, 2, { separator: '.,', offsetTicks: inner[1].offsetTicks });
  }
  inner.unshift({ separator: '', offsetTicks });
  return inner;
}
