export interface GroupedItem<Item> {
  item: Item;
  /** Set on the first item of each run of items with the same heading. */
  heading: string | null;
}

export function markGroupStarts<Item>(items: readonly Item[], getHeading: (item: Item) => string): GroupedItem<Item>[] {
  const headings = items.map(getHeading);
  return items.map((item, index) => ({
    item,
    heading: headings[index] === headings[index - 1] ? null : getHeading(item),
  }));
}

export const getGroupedItemType = ({ heading }: GroupedItem<unknown>) => (heading === null ? 'item' : 'groupStart');
