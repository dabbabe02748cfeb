import { useMemo } from 'react';
import { ApiError } from '../api/apiError';
import { useAppSelector } from '../store/hooks';
import { useStoreSnapshot } from '../store/useStoreSnapshot';
import type { ClosetActions } from './closetActions';
import type { ClosetOutfit, ClosetPiece } from './closetTypes';
import type { Closet } from './closetView';
import { useDataClient, useUserClient } from './useDataClient';

/** `select` must return a part of the closet or a primitive, not a new object. */
export function useClosetSelector<Selection>(select: (closet: Closet) => Selection): Selection {
  const { closetView } = useDataClient();
  return useStoreSnapshot(closetView.subscribe, () => select(closetView.getCloset()));
}

/** `isLoading` and `error` apply only while there is nothing to show. */
export function useClosetLoadState(recordType: 'piece' | 'outfit') {
  const hasLoaded = useClosetSelector((closet) =>
    recordType === 'piece' ? closet.hasLoadedPieces : closet.hasLoadedOutfits,
  );
  const code = useAppSelector((state) => (hasLoaded ? null : state.connection.syncErrorCode));
  const error = useMemo(() => code && new ApiError(code, 'the first closet sync failed'), [code]);
  return { isLoading: !hasLoaded && !error, error, refresh: useUserClient().engine.refreshCloset };
}

/** Returns every piece, newest first. An unchanged piece keeps its identity. */
export function usePieces() {
  const { items, byId } = useClosetSelector((closet) => closet.pieces);
  return { pieces: items, piecesById: byId, ...useClosetLoadState('piece') };
}

export function usePiece(id: string | undefined): ClosetPiece | undefined {
  return useClosetSelector((closet) => closet.pieces.byId.get(id ?? ''));
}

export function useRotation(): ClosetPiece[] {
  return useClosetSelector((closet) => closet.rotation);
}

export function useOutfits() {
  const outfits = useClosetSelector((closet) => closet.outfits.items);
  return { outfits, ...useClosetLoadState('outfit') };
}

export function useOutfit(id: string | undefined): ClosetOutfit | undefined {
  return useClosetSelector((closet) => closet.outfits.byId.get(id ?? ''));
}

export function useClosetActions(): ClosetActions {
  return useUserClient().closetActions;
}

/** Returns a function that sends the queued changes and pulls the server's. It never rejects. */
export function useSyncCloset(): () => Promise<void> {
  return useUserClient().engine.synchronize;
}
