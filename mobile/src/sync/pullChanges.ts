import { DEFAULT_DELTA_PAGE_SIZE, endpoints, MAX_DELTA_PAGE_SIZE, type Delta } from '@hemlore/contract';
import { queryKeys } from '../query/queryKeys';
import { clockCalibrated } from '../store/clockSlice';
import { mutationsRemoved } from '../store/queueSlice';
import { getRecordType, type QueuedMutation } from './mutations';
import { applyDelta, createRecordSet, type RecordSet } from './recordSet';
import type { UserContext } from './syncContext';

const PIECE_FEED = { endpoint: endpoints.listPieceChanges, queryKey: queryKeys.closetPieces };
const OUTFIT_FEED = { endpoint: endpoints.listOutfitChanges, queryKey: queryKeys.closetOutfits };

/** Reads every page after the cached cursor, and stores each one so that an interrupted first sync resumes. */
async function pullFeed(
  { api, queryClient, queryPersistence, signal }: UserContext,
  { endpoint, queryKey }: typeof PIECE_FEED | typeof OUTFIT_FEED,
  acknowledgedMutations: QueuedMutation[],
): Promise<void> {
  let delta: Delta<{ id: string }>;
  do {
    const cachedSet = queryClient.getQueryData<RecordSet<{ id: string }>>(queryKey);
    // A small first page fills the screen sooner.
    const query = { cursor: cachedSet?.cursor, limit: cachedSet ? MAX_DELTA_PAGE_SIZE : DEFAULT_DELTA_PAGE_SIZE };
    delta = await api.request(endpoint, { query }, { signal });
    const baseSet = delta.isReset ? undefined : cachedSet;
    if (baseSet && delta.items.length + delta.deletedIds.length + acknowledgedMutations.length === 0) return;

    const recordSet = applyDelta(baseSet ?? createRecordSet<{ id: string }>(), delta);
    if (!delta.hasMore) recordSet.includedMutationIds = acknowledgedMutations.map(({ id }) => id);
    queryClient.setQueryData(queryKey, recordSet);
    await queryPersistence.saveCache();
  } while (delta.hasMore);
}

/**
 * Brings the cached closet up to date. Server data enters the cache only here. An acknowledged mutation leaves the
 * queue after the cache that includes it has been stored, so a restart at any point still shows the edit.
 */
export async function pullChanges(context: UserContext): Promise<void> {
  const { store, queryClient, clock } = context;
  const mutations = store.getState().queue.filter(({ status }) => status === 'acknowledged');
  const outfitMutations = mutations.filter((mutation) => getRecordType(mutation) === 'outfit');
  const pieceMutations = mutations.filter((mutation) => getRecordType(mutation) !== 'outfit');

  await pullFeed(context, PIECE_FEED, pieceMutations);
  await pullFeed(context, OUTFIT_FEED, outfitMutations);
  store.dispatch(clockCalibrated(clock.getCalibration()));
  if (mutations.length === 0) return;

  store.dispatch(mutationsRemoved(mutations.map(({ id }) => id)));
  void queryClient.invalidateQueries({ queryKey: queryKeys.community });
}
