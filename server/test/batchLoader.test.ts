import { setImmediate as waitForPendingIo } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBatchLoader } from '../src/database/batchLoader.ts';

test('a lookup never joins a batch that has started, and a failed batch affects only its own lookups', async () => {
  let rejectFirstBatch;
  const loadValues = vi
    .fn(async (keys) => keys.map((key) => key * 10))
    .mockImplementationOnce(() => new Promise((_resolve, reject) => (rejectFirstBatch = reject)));
  const loadValue = createBatchLoader(loadValues);

  const firstResults = Promise.allSettled([loadValue(1), loadValue(2)]);
  await waitForPendingIo();
  expect(await Promise.all([loadValue(2), loadValue(3), loadValue(2)])).toEqual([20, 30, 20]);
  rejectFirstBatch(new Error('connection lost'));

  expect(await firstResults).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(loadValues.mock.calls).toEqual([[[1, 2]], [[2, 3, 2]]]);
});
