import { expect, test } from 'vitest';
import { createListSerializer } from '../src/http/listSerializer.ts';

test.each([0, 1, 49, 50, 51, 100, 101])('a list of %i items equals the output of JSON.stringify', (itemCount) => {
  const items = Array.from({ length: itemCount }, (_, index) => ({ index, name: '"ヨウジ" Garçons 👗' }));
  const fields = { nextCursor: null, deletedIds: ['a'], isReset: undefined };
  const serializer = createListSerializer();
  for (const item of items) serializer.addItem(item);
  expect(serializer.finishList(fields).content.toString()).toBe(JSON.stringify({ items, ...fields }));
});
