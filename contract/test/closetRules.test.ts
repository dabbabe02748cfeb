import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyFieldChanges, clampTimestamp, mergeFieldChanges, orderRotation } from '../src/index.ts';

const toTimestamp = (timeMs: number) => new Date(timeMs).toISOString();
const INITIAL_RECORD = {
  fields: { name: 'initial', brand: 'initial', size: 'initial' },
  fieldTimestamps: {},
  createdAt: toTimestamp(10),
  updatedAt: toTimestamp(10),
};

test('merging gives the result of applying writes in time order, whatever the arrival order and repeats', () => {
  const changes = fc.record({ name: fc.string(), brand: fc.string(), size: fc.string() }, { requiredKeys: [] });
  const writeLists = fc.uniqueArray(fc.record({ timeMs: fc.nat(100), changes }), { selector: (write) => write.timeMs });
  const property = fc.property(writeLists, (writes) => {
    const orderedWrites = writes
      .filter((write) => write.timeMs >= 10)
      .sort((left, right) => left.timeMs - right.timeMs);
    const expectedFields = Object.assign({}, INITIAL_RECORD.fields, ...orderedWrites.map((write) => write.changes));
    for (const arrivals of [writes, [...writes, ...writes.toReversed()]]) {
      const merged = arrivals.reduce(
        (record, write) => mergeFieldChanges(record, write.changes, toTimestamp(write.timeMs)),
        INITIAL_RECORD,
      );
      expect(merged.fields).toEqual(expectedFields);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an undefined value is not a change, and null is', () => {
  expect(mergeFieldChanges(INITIAL_RECORD, { name: undefined }, toTimestamp(20))).toBe(INITIAL_RECORD);
  const record: Record<string, string | null> = { name: 'Coat', brand: 'Tern' };
  expect(applyFieldChanges(record, { name: undefined, brand: null })).toEqual({ name: 'Coat', brand: null });
});

test('only future timestamps are clamped', () => {
  expect(clampTimestamp(toTimestamp(2000), 1000)).toBe(toTimestamp(1000));
  expect(clampTimestamp('1970-01-01T09:00:00.5+09:00', 1000)).toBe(toTimestamp(500));
});

test('ordering a rotation keeps its membership and puts the requested pieces first', () => {
  const idLists = fc.shuffledSubarray([...'abcdefgh']);
  const property = fc.property(idLists, idLists, (currentIds, requestedIds) => {
    expect(orderRotation(currentIds, [...requestedIds, ...requestedIds])).toEqual([
      ...requestedIds.filter((id) => currentIds.includes(id)),
      ...currentIds.filter((id) => !requestedIds.includes(id)),
    ]);
  });
  fc.assert(property, { seed: 1 });
});
