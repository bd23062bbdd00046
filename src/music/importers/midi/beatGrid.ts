import { sumBy } from '../../arithmetic';
import { findMinimum, groupBy } from '../../collections';
import { TICKS_PER_QUARTER } from '../../time';
import { findWrittenTick, isNearDivision, roundToDivision } from '../noteGrid';

/** Coarse enough that a player does not hit them by chance. */
const SEQUENCED_DIVISIONS = [8, 6, 5, 7];
const MIN_WRITTEN_SHARE = 0.9;

/** Divisions that a player can be told to have meant, with the error in beats that each must save. */
const PLAYED_DIVISION_COSTS = [
  { division: 1, cost: 0 },
  { division: 2, cost: 0.04 },
  { division: 4, cost: 0.1 },
  { division: 3, cost: 0.12 },
  { division: 6, cost: 0.25 },
];
const COLLISION_COST = 0.1;
const MIN_CLICK_COHERENCE = 0.5;

/** Tells whether a program, not a player, timed these onsets. */
export function isSequenced(onsetTicks: number[]): boolean {
  const writtenCount = onsetTicks.filter(tick =>
    SEQUENCED_DIVISIONS.some(division => isNearDivision(tick, division)),
  ).length;
  return writtenCount >= MIN_WRITTEN_SHARE * onsetTicks.length;
}

/** Removes the error of a tick or two that sequencers add. */
export function snapSequencedTick(tick: number): number {
  return findWrittenTick(tick) ?? roundToDivision(tick, 4);
}

/**
 * Returns how many ticks late the player was against the file's own beat, or
 * undefined when they did not follow it. Onsets that follow it share a phase
 * within the half, third or quarter of a beat.
 */
export function measureClickLatency(onsetTicks: number[]): number | undefined {
  for (const division of [2, 3, 4]) {
    const radiansPerTick = (2 * Math.PI * division) / TICKS_PER_QUARTER;
    const sine = sumBy(onsetTicks, tick => Math.sin(tick * radiansPerTick));
    const cosine = sumBy(onsetTicks, tick => Math.cos(tick * radiansPerTick));
    if (Math.hypot(sine, cosine) >= MIN_CLICK_COHERENCE * onsetTicks.length) {
      return Math.atan2(sine, cosine) / radiansPerTick;
    }
  }
  return undefined;
}

function snapBeat(ticks: number[]): number[] {
  const options = PLAYED_DIVISION_COSTS.map(({ division, cost }) => {
    const snappedTicks = ticks.map(tick => roundToDivision(tick, division));
    const errorTicks = sumBy(ticks, (tick, index) =>
      Math.abs(tick - snappedTicks[index]),
    );
    const collisionCount = ticks.length - new Set(snappedTicks).size;
    return {
      snappedTicks,
      cost:
        cost + errorTicks / TICKS_PER_QUARTER + COLLISION_COST * collisionCount,
    };
  });
  return findMinimum(options, option => option.cost).snappedTicks;
}

/** Rounds ascending onsets that were played to a click, with one division for each beat. */
export function snapToClick(onsetTicks: number[]): number[] {
  const beats = groupBy(onsetTicks, tick =>
    Math.floor(tick / TICKS_PER_QUARTER),
  );
  return [...beats.values()].flatMap(snapBeat);
}
