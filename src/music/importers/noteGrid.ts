import { findMinimum } from '../collections';
import { TICKS_PER_QUARTER } from '../time';

/** The finest divisions of a quarter note that notation programs commonly write. */
const WRITTEN_DIVISIONS = [16, 12, 5, 7];
const TOLERANCE_TICKS = 0.012 * TICKS_PER_QUARTER;

export function roundToDivision(tick: number, division: number): number {
  const stepTicks = TICKS_PER_QUARTER / division;
  return Math.round(tick / stepTicks) * stepTicks;
}

export function isNearDivision(tick: number, division: number): boolean {
  return Math.abs(roundToDivision(tick, division) - tick) <= TOLERANCE_TICKS;
}

/** Returns the written position of which `tick` is a rounded value, if there is one. */
export function findWrittenTick(tick: number): number | undefined {
  const nearestTick = findMinimum(
    WRITTEN_DIVISIONS.map(division => roundToDivision(tick, division)),
    writtenTick => Math.abs(writtenTick - tick),
  );
  return Math.abs(nearestTick - tick) <= TOLERANCE_TICKS
    ? nearestTick
    : undefined;
}
