/** Returns the first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item {
  let best = items[0];
  let bestCost = Infinity;
  items.forEach(item => {
    const cost = getCost(item);
    if (cost < bestCost) {
      best = item;
      bestCost = cost;
    }
  });
  return best;
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function findMaximum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return findMinimum(items, item => -getValue(item));
}

/** Groups items by key, in order of first appearance. */
export function groupBy<Item, GroupKey>(
  items: readonly Item[],
  getKey: (item: Item) => GroupKey,
): Map<GroupKey, Item[]> {
  const groups = new Map<GroupKey, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Splits `items` before each one that `continuesRun` rejects. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  continuesRun: (previous: Item, item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && continuesRun(items[index - 1], item)) {
      runs[runs.length - 1].push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}

/**
 * Binary search for the first item that `isBefore` rejects, or `sortedItems.length`.
 * It must accept every item before that one, and none after it.
 */
export function findPartitionIndex<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(sortedItems[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Binary search for the last item whose value is at most `limit`. Returns 0 when there is none. */
export function findFloorIndex<Item>(
  sortedItems: readonly Item[],
  limit: number,
  getValue: (item: Item) => number,
): number {
  return Math.max(
    0,
    findPartitionIndex(sortedItems, item => getValue(item) <= limit) - 1,
  );
}

/** Returns a sorted copy in which items on the same tick keep their order. */
export function sortByTick<Item extends { tick: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => first.tick - second.tick);
}
