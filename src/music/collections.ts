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

/** Binary search. Returns `sortedValues.length` when no value exceeds `limit`. */
export function findFirstIndexAbove(
  sortedValues: readonly number[],
  limit: number,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] > limit) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns a sorted copy in which items on the same tick keep their order. */
export function sortByTick<Item extends { tick: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => first.tick - second.tick);
}
