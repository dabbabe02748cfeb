import { useDeferredValue } from 'react';
import { usePieces } from '../../sync/useCloset';
import { getClosetVocabulary } from '../closet/closetVocabulary';

/** Empty in the first render, because ranking reads every piece. */
export function useClosetVocabulary() {
  return getClosetVocabulary(useDeferredValue(usePieces().pieces, []));
}
