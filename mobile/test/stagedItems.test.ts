import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { useDeferredItems } from '../components/ui/Deferred';
import { useStagedItems } from '../components/useStagedItems';

const URGENT_COUNT = 3;
const itemsArbitrary = fc.uniqueArray(fc.nat(12), { maxLength: 10 });

/** Returns the result of every render that follows the change from `previousItems` to `items`. */
function listStages(previousItems, items) {
  const stages = [];
  const { rerender, unmount } = renderHook((props) => stages.push(useStagedItems(props, URGENT_COUNT, String)), {
    initialProps: previousItems,
  });
  stages.length = 0;
  rerender(items);
  unmount();
  return stages;
}

test('a grid gets its first screenful at once, never a repeated key, and finally every item', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (previousItems, items) => {
      const stages = listStages(previousItems, items);
      for (const stage of stages) {
        expect(stage.slice(0, URGENT_COUNT)).toEqual(items.slice(0, URGENT_COUNT));
        expect(new Set(stage).size).toBe(stage.length);
      }
      expect(stages.at(-1)).toBe(items);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a sort first keeps the items below the screenful, and an appended page is not staged', () => {
  expect(listStages([1, 2, 3, 4, 5, 6, 7], [7, 6, 5, 4, 3, 2, 1])[0]).toEqual([7, 6, 5, 4]);
  expect(listStages([1, 2, 3, 4], [1, 2, 3, 4, 5, 6])[0]).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a new section keeps none of the previous items', () => {
  const stages = [];
  const { rerender } = renderHook(
    ([items, sectionKey]) => stages.push(useStagedItems(items, URGENT_COUNT, String, sectionKey)),
    {
      initialProps: [[1, 2, 3, 4], 'pieces'],
    },
  );
  rerender([[5, 6, 7, 8], 'entries']);
  expect(stages.slice(1)).toEqual([
    [5, 6, 7],
    [5, 6, 7, 8],
  ]);
});

test('only the first render of a list is limited to its initial count', () => {
  const stages = [];
  const { rerender } = renderHook((items) => stages.push(useDeferredItems(items, 2)), { initialProps: [1, 2, 3] });
  rerender([4, 5, 6]);
  expect(stages).toEqual([
    [1, 2],
    [1, 2, 3],
    [4, 5, 6],
  ]);
});
