/** The beats and accents of a time signature, and where a short bar stands among them. */

import {
  getPulseTicks,
  getSpanTicks,
  parseTimeSignature,
  type BarSpan,
} from './time';

export interface Metre {
  /** A dotted note in compound time. */
  beatTicks: number;
  accentTicks: number;
  isCompound: boolean;
}

/**
 * Returns how far into a full bar the bar begins. It is positive for a pickup,
 * also in mid-piece, and for the second part of a bar that a repeat sign splits.
 */
export function getMetricOffsetTicks(
  barSpans: BarSpan[],
  barIndex: number,
): number {
  const { bar, fullBarTicks } = barSpans[barIndex];
  const barTicks = getSpanTicks(barSpans[barIndex]);
  const missingTicks = fullBarTicks - barTicks;
  if (missingTicks <= 0) {
    return 0;
  }
  const completesPrevious =
    getSpanTicks(barSpans[barIndex - 1]) === missingTicks && bar.number > 1;
  if (bar.number === 0 || completesPrevious) {
    return missingTicks;
  }
  const nextTicks = getSpanTicks(barSpans[barIndex + 1]);
  const endsSection = nextTicks === 0 || bar.repeatEnd || bar.fine || bar.jump;
  const isPickup =
    !endsSection && nextTicks !== missingTicks && barTicks < missingTicks;
  return isPickup ? missingTicks : 0;
}

/** Returns the number of pulses from one accent to the next. */
export function getAccentPeriod(pulseCount: number): number {
  if (pulseCount % 3 === 0 || pulseCount === 5) {
    return 3;
  }
  return pulseCount === 7 ? 4 : 2;
}

export function getMetre(timeSig: string): Metre {
  const { numerator, denominator } = parseTimeSignature(timeSig);
  const pulseTicks = getPulseTicks(timeSig);
  const isCompound = numerator % 3 === 0 && (numerator > 3 || denominator >= 8);
  return {
    beatTicks: isCompound ? 3 * pulseTicks : pulseTicks,
    accentTicks: getAccentPeriod(numerator) * pulseTicks,
    isCompound,
  };
}
