/** Compares by code unit, which orders ISO dates and ids without the cost of `localeCompare`. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Ties break by id, so that the order is the same after every edit and on every device. */
export function compareNewestFirst<Item extends { id: string; createdAt: string }>(left: Item, right: Item): number {
  return compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id);
}
