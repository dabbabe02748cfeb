import { setImmediate as waitForPendingIo } from 'node:timers/promises';

const TIME_SLICE_MS = 2;

/** Maps `items` in order and yields to the event loop every `TIME_SLICE_MS`, so other requests are served meanwhile. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() < deadline) continue;
    await waitForPendingIo();
    deadline = performance.now() + TIME_SLICE_MS;
  }
  return results;
}
