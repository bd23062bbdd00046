/** A segment is the pulses between two bar lines or breaks: a bar, or part of one. */
import { getAccentPeriod } from '../../metre';
import { parseTimeSignature } from '../../time';
import { DEFAULT_TIME_SIG } from '../signatures';
import type { WrittenPulse } from './writtenPulses';

export type Segment = WrittenPulse[];

const MAX_INFERRED_PULSE_COUNT = 12;

export function splitSegments(pulses: WrittenPulse[]): Segment[] {
  const segments: Segment[] = [];
  for (const pulse of pulses) {
    if (pulse.accent === 'bar' || pulse.followsBreak) {
      segments.push([]);
    }
    segments[segments.length - 1].push(pulse);
  }
  return segments;
}

export function hasBarLines(pulses: WrittenPulse[]): boolean {
  return pulses.some(
    pulse => pulse.accent === 'bar' || pulse.declaredPulseCount !== undefined,
  );
}

/** Of two equally common lengths, the longer wins. */
function findCommonestLength(segments: Segment[]): number {
  const counts = new Map<number, number>();
  for (const { length } of segments) {
    counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0][0];
}

/**
 * Returns the time signatures that the marks allow, likeliest first. There are
 * two when "d:r|m:f" can be one bar or two.
 */
export function inferTimeSignatures(pulses: WrittenPulse[]): string[] {
  const segments = splitSegments(pulses).filter(
    ([{ accent }, second]) => second && (accent ?? 'bar') === 'bar',
  );
  if (segments.length === 0 || !hasBarLines(pulses)) {
    return [DEFAULT_TIME_SIG];
  }
  const plainSegments = segments.filter(
    segment => !segment.some(pulse => pulse.repeatDots),
  );
  const pulseCount = findCommonestLength(
    plainSegments.length > 0
      ? plainSegments
      : segments.map(segment => segment.filter(pulse => !pulse.repeatDots)),
  );
  if (pulseCount < 2 || pulseCount > MAX_INFERRED_PULSE_COUNT) {
    return [DEFAULT_TIME_SIG];
  }
  if (pulseCount <= 3 && segments.length > 1) {
    return pulseCount === 2 ? ['4/4', '2/4'] : ['3/4', '6/8'];
  }
  return [`${pulseCount}/${pulseCount > 3 && pulseCount % 3 === 0 ? 8 : 4}`];
}

/** Whether the segment, with its blanks as rests, is a bar or a half bar. */
function isRegular(segment: Segment, defaultTimeSig: string): boolean {
  const timeSig = segment[0].slot.row.timeSig ?? defaultTimeSig;
  const { numerator } = parseTimeSignature(timeSig);
  return [numerator, getAccentPeriod(numerator)].includes(segment.length);
}

function convertToRepeatStart([dots, first, ...rest]: Segment): Segment {
  const barMarks = { ...dots.barMarks, ...first.barMarks, repeatStart: true };
  return [
    { ...first, accent: undefined, followsBreak: true, barMarks },
    ...rest,
  ];
}

function convertToRepeatEnd(segment: Segment): Segment {
  const [last, dots] = segment.slice(-2);
  const barMarks = { ...last.barMarks, ...dots.barMarks, repeatEnd: true };
  return [...segment.slice(0, -2), { ...last, barMarks }];
}

/** A start that no end follows was a bar line before a pickup: "||:s|d". */
function removeUnclosedRepeatStarts(segments: Segment[]): void {
  let isClosed = false;
  for (const pulse of segments.flat().reverse()) {
    const { barMarks } = pulse;
    isClosed ||= barMarks.repeatEnd === true;
    if (barMarks.repeatStart) {
      if (!isClosed) {
        delete barMarks.repeatStart;
        pulse.accent = 'weak';
      }
      isClosed = false;
    }
  }
}

/** Reads "|:" and ":|" as rests where the bar needs them, and else as repeat signs. */
export function resolveRepeatSigns(
  segments: Segment[],
  defaultTimeSig: string,
): Segment[] {
  let isRepeatOpen = false;
  const resolved = segments.map(written => {
    let segment = written;
    const needsRests = isRegular(written, defaultTimeSig);
    if (
      segment.length > 1 &&
      segment[0].repeatDots === 'start' &&
      !needsRests
    ) {
      segment = convertToRepeatStart(segment);
      isRepeatOpen = true;
    }
    const endsWithDots = segment[segment.length - 1].repeatDots === 'end';
    if (segment.length > 1 && endsWithDots && (isRepeatOpen || !needsRests)) {
      segment = convertToRepeatEnd(segment);
      isRepeatOpen = false;
    }
    return segment;
  });
  removeUnclosedRepeatStarts(resolved);
  return resolved;
}
