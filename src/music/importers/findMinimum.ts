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
