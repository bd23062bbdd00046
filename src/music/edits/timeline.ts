/** Operations on consecutive spans of time: the sounds of a part, or the sections of a score. */

import { sumBy } from '../arithmetic';

export interface Timed {
  durationTicks: number;
}

export interface TimedLocation {
  index: number;
  startTick: number;
  endTick: number;
}

export function getTotalTicks(items: Timed[]): number {
  return sumBy(items, item => item.durationTicks);
}

/** Finds the item that contains `tick`, or the last item. */
export function locateTick(items: Timed[], tick: number): TimedLocation {
  let index = 0;
  let endTick = items[0].durationTicks;
  while (endTick <= tick && index < items.length - 1) {
    index += 1;
    endTick += items[index].durationTicks;
  }
  return { index, startTick: endTick - items[index].durationTicks, endTick };
}

/**
 * Adds `deltaTicks` just before `endTick`, or removes them when negative.
 * An item that is left with no time is dropped.
 */
export function resizeBefore<Item extends Timed>(
  items: Item[],
  endTick: number,
  deltaTicks: number,
): Item[] {
  const resized = items.slice();
  const location = locateTick(items, endTick - 1);
  let remainingTicks = deltaTicks;
  for (let index = location.index; remainingTicks !== 0; index -= 1) {
    const item = items[index];
    const availableTicks =
      index === location.index
        ? endTick - location.startTick
        : item.durationTicks;
    const changeTicks = Math.max(remainingTicks, -availableTicks);
    const durationTicks = item.durationTicks + changeTicks;
    if (durationTicks > 0) {
      resized[index] = { ...item, durationTicks };
    } else {
      resized.splice(index, 1);
    }
    remainingTicks -= changeTicks;
  }
  return resized;
}
