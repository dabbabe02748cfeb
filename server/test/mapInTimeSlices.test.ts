import { expect, test } from 'vitest';
import { mapInTimeSlices } from '../src/ai/mapInTimeSlices.ts';

const blockThread = (durationMs) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

test('a slow mapping keeps its order and lets a pending callback run between its items', async () => {
  const events = [];
  setImmediate(() => events.push('callback'));
  const results = await mapInTimeSlices([1, 2, 3], (item) => {
    events.push(item);
    blockThread(10);
    return 2 * item;
  });
  expect(results).toEqual([2, 4, 6]);
  expect(events).toEqual([1, 'callback', 2, 3]);
});
