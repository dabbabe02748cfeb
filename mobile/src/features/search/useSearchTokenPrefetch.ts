import { getGarmentTokens, type SearchableGarment } from '@hemlore/contract';
import { useEffect } from 'react';

const BATCH_SIZE = 200;

/** Tokenizes `garments` in short tasks while the user types, so that the first query finds their tokens cached. */
export function useSearchTokenPrefetch(garments: readonly SearchableGarment[]): void {
  useEffect(() => {
    function tokenizeBatch(startIndex: number) {
      const endIndex = startIndex + BATCH_SIZE;
      garments.slice(startIndex, endIndex).forEach(getGarmentTokens);
      if (endIndex < garments.length) timer = setTimeout(() => tokenizeBatch(endIndex), 0);
    }
    let timer = setTimeout(() => tokenizeBatch(0), 0);
    return () => clearTimeout(timer);
  }, [garments]);
}
