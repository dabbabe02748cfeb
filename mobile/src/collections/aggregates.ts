/** Counts the values that `readValues` returns for each item. */
export function countValues<Item, Value>(
  items: readonly Item[],
  readValues: (item: Item) => readonly Value[],
): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const item of items) {
    for (const value of readValues(item)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
