/** Returns NaN for no values. */
export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns NaN for no items. */
export function computeShare<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}

export function roundToThousandths(value: number): number {
  return Number(value.toFixed(3));
}
