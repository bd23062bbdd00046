import { sortByTick } from '../../collections';
import { DEFAULT_KEY, isSameWrittenKey } from '../../key';
import type { Bar, Key } from '../../score';
import { convertTicksToBeats, getFullBarTicks } from '../../time';
import { assertWithinLimit } from '../limits';
import type {
  BarMark,
  BarSigns,
  BarStructure,
  TickRange,
} from '../parsedScore';
import { DEFAULT_TIME_SIG } from '../signatures';

/** Unbarred music is divided into bars once it exceeds this many, so that it can wrap. */
const MAX_FULL_BARS_PER_BAR = 2;

export type ImportedBar = Bar & Pick<BarSigns, 'toCoda'>;

export interface Barring {
  bars: ImportedBar[];
  timeSig: string;
  key: Key;
}

/** Returns a function that gives the value in force at each of an ascending series of ticks. */
function createValueReader<Value>(
  marks: BarMark[],
  getValue: (mark: BarMark) => Value | undefined,
  defaultValue: Value,
): (tick: number) => Value {
  let value = defaultValue;
  let markIndex = 0;
  return tick => {
    while (marks[markIndex]?.tick <= tick) {
      value = getValue(marks[markIndex++]) ?? value;
    }
    return value;
  };
}

function listBarLocations(
  barlineTicks: number[],
  marks: BarMark[],
): TickRange[] {
  const readTimeSig = createValueReader(
    marks,
    mark => mark.timeSig,
    DEFAULT_TIME_SIG,
  );
  const ranges: TickRange[] = [];
  let startTick = 0;
  for (const barlineTick of barlineTicks) {
    const fullTicks = getFullBarTicks(readTimeSig(startTick));
    const isUnbarred =
      barlineTick - startTick > MAX_FULL_BARS_PER_BAR * fullTicks;
    while (startTick < barlineTick) {
      const endTick = isUnbarred
        ? Math.min(startTick + fullTicks, barlineTick)
        : barlineTick;
      ranges.push({ startTick, endTick });
      assertWithinLimit('tooManyBars', ranges.length);
      startTick = endTick;
    }
  }
  return ranges;
}

/** A sign on a bar line belongs to the bar that it opens or to the bar that it closes. */
function applyRepeatSigns(
  bars: ImportedBar[],
  ranges: TickRange[],
  marks: BarMark[],
): void {
  let barIndex = 0;
  for (const {
    tick,
    repeatStart,
    segno,
    repeatEnd,
    fine,
    jump,
    toCoda,
  } of marks) {
    while (barIndex < bars.length - 1 && ranges[barIndex].endTick < tick) {
      barIndex++;
    }
    const openedBar =
      bars[tick >= ranges[barIndex].endTick ? barIndex + 1 : barIndex];
    if (openedBar) {
      Object.assign(
        openedBar,
        repeatStart && { repeatStart },
        segno && { segno },
      );
    }
    if (tick > 0) {
      Object.assign(
        bars[barIndex],
        repeatEnd && { repeatEnd },
        fine && { fine },
        jump && { jump },
        toCoda && { toCoda },
      );
    }
  }
}

/** Builds the source's bars, extended if necessary to reach `endTick`. */
export function buildBars(structure: BarStructure, endTick: number): Barring {
  const marks = sortByTick(structure.marks);
  const ranges = listBarLocations([...structure.barlineTicks, endTick], marks);
  const readTimeSig = createValueReader(
    marks,
    mark => mark.timeSig,
    DEFAULT_TIME_SIG,
  );
  const readKey = createValueReader(marks, mark => mark.key, DEFAULT_KEY);
  const timeSigs = ranges.map(range => readTimeSig(range.startTick));
  const keys = ranges.map(range => readKey(range.startTick));
  const hasPickup =
    ranges.length > 1 && ranges[0].endTick < getFullBarTicks(timeSigs[0]);

  const bars = ranges.map((range, index): ImportedBar => {
    const passes = structure.endings.find(
      ending =>
        ending.startTick < range.endTick && ending.endTick > range.startTick,
    )?.passes;
    return {
      number: hasPickup ? index : index + 1,
      durationBeats: convertTicksToBeats(range.endTick - range.startTick),
      ...(index > 0 &&
        timeSigs[index] !== timeSigs[index - 1] && {
          timeSig: timeSigs[index],
        }),
      ...(index > 0 &&
        !isSameWrittenKey(keys[index], keys[index - 1]) && {
          key: keys[index],
        }),
      ...(passes && passes.length > 0 && { endings: passes }),
    };
  });
  applyRepeatSigns(bars, ranges, marks);
  return { bars, timeSig: timeSigs[0], key: keys[0] };
}
