/** Combines the bars of all parts, and finds where they are wrong. */
import { isSameWrittenKey } from '../../key';
import type { Bar, PartName } from '../../score';
import {
  convertTicksToBeats,
  getFullBarTicks,
  getPulseTicks,
} from '../../time';
import type { BarLocation, SolfaProblem } from './problems';
import {
  getBarMarks,
  getBarRange,
  getBarTicks,
  hasDeclaredLength,
  hasValidLength,
  type WrittenBar,
} from './writtenBars';

export interface WrittenPart {
  name: PartName;
  bars: WrittenBar[];
}

/** Returns the bar at `index` of each part that reaches it, highest part first. */
function getBarsAt(parts: WrittenPart[], index: number): WrittenBar[] {
  return parts.flatMap(part => part.bars[index] ?? []);
}

/** Each bar is as long as its longest part, so that every typed note is shown. */
export function createSharedBars(parts: WrittenPart[]): Bar[] {
  const barCount = Math.max(...parts.map(part => part.bars.length));
  const [first] = parts[0].bars;
  const hasPickup =
    getBarTicks(first) < getFullBarTicks(first.timeSig) &&
    !hasDeclaredLength(first) &&
    (barCount > 1 || first.pulses[0].accent === 'weak');
  return Array.from({ length: barCount }, (_, index) => {
    const written = getBarsAt(parts, index);
    const { key, timeSig } = written[0];
    const [previous = first] = getBarsAt(parts, index - 1);
    return {
      number: hasPickup ? index : index + 1,
      durationBeats: convertTicksToBeats(Math.max(...written.map(getBarTicks))),
      ...(timeSig !== previous.timeSig && { timeSig }),
      ...(!isSameWrittenKey(key, previous.key) && { key }),
      ...Object.assign({}, ...written.map(getBarMarks)),
    };
  });
}

/** An ending that a repeat sign closes lasts up to that sign. */
export function extendEndings(bars: Bar[]): Bar[] {
  const extended = [...bars];
  let startIndex = -1;
  bars.forEach((bar, index) => {
    if (bar.endings || bar.repeatStart) {
      startIndex = bar.endings ? index : -1;
    }
    if (bar.repeatEnd && startIndex >= 0) {
      for (let inner = startIndex + 1; inner <= index; inner++) {
        extended[inner] = { ...bars[inner], endings: bars[startIndex].endings };
      }
      startIndex = -1;
    }
  });
  return extended;
}

function locateBar(
  part: WrittenPart,
  index: number,
  sharedBars: Bar[],
): BarLocation {
  return {
    partName: part.name,
    barNumber: sharedBars[index].number,
    range: getBarRange(part.bars[index]),
  };
}

export function listBarLocations(
  parts: WrittenPart[],
  sharedBars: Bar[],
): BarLocation[] {
  return parts.flatMap(part =>
    part.bars.map((_, index) => locateBar(part, index, sharedBars)),
  );
}

function findUnknownSymbols(
  bar: WrittenBar,
  location: BarLocation,
): SolfaProblem[] {
  return bar.pulses
    .flatMap(pulse => pulse.slot.items)
    .flatMap(item => {
      if (typeof item === 'string' || item.token.kind !== 'unknown') {
        return [];
      }
      const { text, start, end } = item.token;
      return {
        ...location,
        code: 'unknownSymbol',
        text,
        range: { start, end },
      };
    });
}

/** Returns the length in pulses that the bar should have, when it has another. */
function findExpectedPulseCount(
  parts: WrittenPart[],
  { bars }: WrittenPart,
  index: number,
): number | undefined {
  const bar = bars[index];
  if (!hasValidLength(bars, index)) {
    return bar.expectedPulseCount;
  }
  const validTicks = parts
    .filter(part => part.bars[index] && hasValidLength(part.bars, index))
    .map(part => getBarTicks(part.bars[index]));
  const sharedTicks = Math.max(...validTicks);
  return getBarTicks(bar) < sharedTicks
    ? sharedTicks / getPulseTicks(bar.timeSig)
    : undefined;
}

export function findBarProblems(
  parts: WrittenPart[],
  sharedBars: Bar[],
): SolfaProblem[] {
  return parts.flatMap(part =>
    part.bars.flatMap((bar, index) => {
      const location = locateBar(part, index, sharedBars);
      const problems = findUnknownSymbols(bar, location);
      const expectedPulseCount = findExpectedPulseCount(parts, part, index);
      if (problems.length > 0) {
        return problems;
      }
      if (expectedPulseCount !== undefined) {
        const counts = { pulseCount: bar.pulseCount, expectedPulseCount };
        return { ...location, ...counts, code: 'wrongBarLength' };
      }
      const stopsEarly = !part.bars[index + 1] && sharedBars[index + 1];
      return stopsEarly ? { ...location, code: 'partTooShort' } : [];
    }),
  );
}
