import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns a ref for a list that scrolls to its top whenever `query` changes. */
export function useScrollReset<Item>(query: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);
  return listRef;
}
