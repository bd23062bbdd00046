import { isSameWrittenKey } from '../../key';
import { getAccentPeriod } from '../../metre';
import type { Key } from '../../score';
import { getPulseTicks, parseTimeSignature } from '../../time';
import type { TextRange } from './problems';
import {
  hasBarLines,
  resolveRepeatSigns,
  splitSegments,
  type Segment,
} from './segments';
import {
  positionSounds,
  type BarMarks,
  type WrittenPulse,
} from './writtenPulses';

/** One part's bar, as long as it was typed. */
export interface WrittenBar {
  pulses: WrittenPulse[];
  key: Key;
  timeSig: string;
  /** The pulses that were typed, where the first may be a fraction of one. */
  pulseCount: number;
  /** The length that "(3 beats)" declares, or else the time signature's. */
  expectedPulseCount: number;
}

function createBar(pulses: Segment, defaultTimeSig: string): WrittenBar {
  const [first] = pulses;
  const { key, timeSig = defaultTimeSig } = first.slot.row;
  return {
    pulses: [...pulses],
    key,
    timeSig,
    pulseCount: pulses.length - positionSounds(first)[0].offset,
    expectedPulseCount:
      first.declaredPulseCount ?? parseTimeSignature(timeSig).numerator,
  };
}

function getLastPulse(bar: WrittenBar): WrittenPulse {
  return bar.pulses[bar.pulses.length - 1];
}

function startsOffAccent({ pulses, pulseCount }: WrittenBar): boolean {
  const [{ accent }] = pulses;
  return accent === 'weak' || accent === 'medium' || pulseCount < pulses.length;
}

/** Whether `next` is the rest of `bar`, after a medium accent or a line end. */
function continuesBar(bar: WrittenBar, next: WrittenBar): boolean {
  const [first] = next.pulses;
  const isSeparate =
    first.barMarks.repeatStart ||
    first.declaredPulseCount !== undefined ||
    getLastPulse(bar).barMarks.repeatEnd ||
    bar.timeSig !== next.timeSig ||
    !isSameWrittenKey(bar.key, next.key) ||
    bar.pulses.length + next.pulses.length > Math.ceil(bar.expectedPulseCount);
  if (isSeparate || first.accent !== 'bar') {
    return !isSeparate;
  }
  const isAtMediumAccent =
    bar.pulseCount % getAccentPeriod(bar.expectedPulseCount) === 0;
  return !startsOffAccent(bar) && (isAtMediumAccent || !!first.followsBreak);
}

/** Groups one part's pulses into bars. Text without bar lines is barred by its time. */
export function readBars(
  pulses: WrittenPulse[],
  defaultTimeSig: string,
): WrittenBar[] {
  const segments = resolveRepeatSigns(splitSegments(pulses), defaultTimeSig);
  const pieces = hasBarLines(pulses)
    ? segments
    : segments.flat().map(pulse => [pulse]);
  const bars: WrittenBar[] = [];
  for (const piece of pieces) {
    const next = createBar(piece, defaultTimeSig);
    const bar: WrittenBar | undefined = bars[bars.length - 1];
    if (bar && continuesBar(bar, next)) {
      bar.pulses.push(...next.pulses);
      bar.pulseCount += next.pulseCount;
    } else {
      bars.push(next);
    }
  }
  return bars;
}

export function hasDeclaredLength(bar: WrittenBar): boolean {
  return bar.pulses[0].declaredPulseCount !== undefined;
}

/** A declared length may end inside the last pulse. */
function hasExpectedLength(bar: WrittenBar): boolean {
  return Math.abs(bar.pulseCount - bar.expectedPulseCount) < 1;
}

export function getBarTicks(bar: WrittenBar): number {
  const pulseCount =
    hasDeclaredLength(bar) && hasExpectedLength(bar)
      ? bar.expectedPulseCount
      : bar.pulseCount;
  return Math.max(1, Math.round(pulseCount * getPulseTicks(bar.timeSig)));
}

export function getBarMarks(bar: WrittenBar): BarMarks {
  return bar.pulses.reduce<BarMarks>(
    (marks, pulse) => Object.assign(marks, pulse.barMarks),
    {},
  );
}

export function getBarRange(bar: WrittenBar): TextRange {
  return { start: bar.pulses[0].slot.start, end: getLastPulse(bar).slot.end };
}

function endsSection(bar: WrittenBar): boolean {
  const { repeatEnd, fine, jump } = getBarMarks(bar);
  return !!(getLastPulse(bar).precedesDoubleBar || repeatEnd || fine || jump);
}

/** Whether a piece or section starts or ends between the two bars. */
function isSectionBoundary(before?: WrittenBar, after?: WrittenBar): boolean {
  return (
    !before ||
    !after ||
    endsSection(before) ||
    getBarMarks(after).repeatStart === true ||
    !isSameWrittenKey(before.key, after.key)
  );
}

/** A pickup may be short, and so may the bar that closes a section. */
export function hasValidLength(bars: WrittenBar[], index: number): boolean {
  const bar = bars[index];
  if (hasExpectedLength(bar)) {
    return true;
  }
  const isPickup =
    index === 0 ||
    startsOffAccent(bar) ||
    (!bar.pulses[0].accent && isSectionBoundary(bars[index - 1], bar));
  return (
    bar.pulseCount < bar.expectedPulseCount &&
    !hasDeclaredLength(bar) &&
    (isPickup || isSectionBoundary(bar, bars[index + 1]))
  );
}
