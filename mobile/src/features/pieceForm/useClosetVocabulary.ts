import { usePieces } from '../../sync/useCloset';
import { getClosetVocabulary } from '../closet/closetVocabulary';

export function useClosetVocabulary() {
  return getClosetVocabulary(usePieces().pieces);
}
