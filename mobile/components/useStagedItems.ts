import { useDeferredValue } from 'react';

/**
 * Applies a change to the first `urgentCount` of `items` at once, and replaces the others in a background render.
 * Filter and sort controls scroll with their grid, so only its first screenful is visible when they are used.
 * Items of a previous `sectionKey` are not kept meanwhile.
 */
export function useStagedItems<Item>(
  items: readonly Item[],
  urgentCount: number,
  getKey: (item: Item, index: number) => string,
  sectionKey?: string,
): readonly Item[] {
  const previousItems = useDeferredValue(items);
  const previousSectionKey = useDeferredValue(sectionKey);
  if (previousItems === items || Math.min(items.length, previousItems.length) <= urgentCount) return items;

  const urgentItems = items.slice(0, urgentCount);
  if (previousSectionKey !== sectionKey) return urgentItems;
  const urgentKeys = new Set(urgentItems.map(getKey));
  const isUrgent = (item: Item, index: number) => urgentKeys.has(getKey(item, index));
  // A change further down, such as an appended page, can be in view.
  if (previousItems.slice(0, urgentCount).every(isUrgent)) return items;
  return urgentItems.concat(previousItems.filter((item, index) => index >= urgentCount && !isUrgent(item, index)));
}
