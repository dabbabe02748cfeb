import { ApiError } from '../api/apiError';
import { failuresDiscarded, failuresRetried, mutationsEnqueued, mutationsRemoved } from '../store/queueSlice';
import { getLocalDate } from '../time/localDate';
import type { ClosetPiece, NewOutfit, NewPiece, OutfitChanges, PieceChanges } from './closetTypes';
import type { Closet, RecordList } from './closetView';
import {
  assertRotationCapacity,
  buildOutfitCreation,
  buildOutfitUpdate,
  buildPieceCreation,
  buildPieceUpdate,
  getMutationTarget,
} from './mutationBuilders';
import { listMutationPhotos, ROTATION_RECORD_ID, type Mutation } from './mutations';
import { stampMutations } from './mutationTimestamps';
import type { PhotoStore } from './photoStore';
import type { UserContext } from './syncContext';
import type { SyncEngine } from './syncEngine';
import { createTaskQueue } from './tasks';

function requirePiece({ pieces }: Closet, id: string): ClosetPiece {
  const piece = pieces.byId.get(id);
  if (!piece) throw new ApiError('piece_deleted', `piece ${id} is not in the closet`);
  return piece;
}

function listExistingTargets(records: RecordList<{ id: string; name: string }>, ids: readonly string[]) {
  return ids.flatMap((id) => records.byId.get(id) ?? []).map(getMutationTarget);
}

/**
 * Every write to the closet, online or offline. A method resolves once the change is stored on the device. If it
 * rejects, nothing has changed.
 */
export function createClosetActions(context: UserContext, photoStore: PhotoStore, engine: SyncEngine) {
  const { store, closetView, clock, statePersistence } = context;
  const { createUuid } = context.platformServices;
  // Each action is checked against the closet that the previous one left.
  const actionQueue = createTaskQueue();
  const getToday = () => getLocalDate(clock.getDeviceTime());

  const enqueueMutations = (buildMutations: (closet: Closet) => Mutation[]): Promise<void> =>
    actionQueue.run(async () => {
      const closet = closetView.getCloset();
      const mutations = buildMutations(closet);
      if (mutations.length === 0) return;
      assertRotationCapacity(closet, mutations);
      try {
        for (const mutation of mutations) {
          if ('photo' in mutation && mutation.photo) mutation.photo = await photoStore.storePhoto(mutation.photo);
        }
        const queuedMutations = stampMutations(mutations, store.getState().queue, clock, createUuid);
        await statePersistence.dispatchDurably(mutationsEnqueued(queuedMutations));
      } catch (error) {
        await photoStore.releasePhotos(listMutationPhotos(mutations));
        throw error;
      }
      void engine.synchronize();
    });

  /** Skips an input whose `id` is in the closet already. */
  async function createPieces(inputs: readonly NewPiece[]): Promise<string[]> {
    const newPieces = inputs.map((input) => ({ ...input, id: input.id ?? createUuid() }));
    const defaultVisibility = store.getState().account?.defaultVisibility ?? 'private';
    await enqueueMutations(({ pieces }) =>
      newPieces
        .filter(({ id }) => !pieces.byId.has(id))
        .flatMap((input) => buildPieceCreation(input.id, input, defaultVisibility)),
    );
    return newPieces.map(({ id }) => id);
  }

  const updatePieces = (updates: readonly { id: string; changes: PieceChanges }[]) =>
    enqueueMutations((closet) =>
      updates.flatMap(({ id, changes }) => buildPieceUpdate(requirePiece(closet, id), changes)),
    );

  const deletePieces = (ids: readonly string[]) =>
    enqueueMutations(({ pieces }) =>
      listExistingTargets(pieces, ids).map((target) => ({ ...target, type: 'deletePiece' })),
    );

  const setWears = (ids: readonly string[], date: string, isWorn: boolean) =>
    enqueueMutations((closet) =>
      ids
        .map((id) => requirePiece(closet, id))
        .filter(({ wearDates }) => wearDates.includes(date) !== isWorn)
        .map((piece) => ({ ...getMutationTarget(piece), type: 'setWear', date, isWorn })),
    );

  async function retryChanges(recordId: string): Promise<void> {
    store.dispatch(failuresRetried(recordId));
    void engine.synchronize();
  }

  /** Saving a failed record retries it. A refused rotation join is dropped, because the form showed it as off. */
  async function retrySavedRecord(recordId: string): Promise<void> {
    const failures = store.getState().queue.filter((mutation) => mutation.recordId === recordId && mutation.failure);
    if (failures.length === 0) return;
    const refusedJoins = failures.filter(({ failure }) => failure?.code === 'rotation_full');
    store.dispatch(mutationsRemoved(refusedJoins.map(({ id }) => id)));
    await retryChanges(recordId);
  }

  return {
    createPieces,
    updatePieces,
    deletePieces,
    retryChanges,

    async createPiece({ id = createUuid(), ...input }: NewPiece): Promise<string> {
      await createPieces([{ ...input, id }]);
      return id;
    },

    /** `changes` must hold only what the user changed, or it overwrites edits that other devices made meanwhile. */
    async updatePiece(id: string, changes: PieceChanges): Promise<void> {
      await updatePieces([{ id, changes }]);
      await retrySavedRecord(id);
    },

    addWear: (id: string, date = getToday()) => setWears([id], date, true),
    addWears: (ids: readonly string[], date = getToday()) => setWears(ids, date, true),
    removeWear: (id: string, date = getToday()) => setWears([id], date, false),

    reorderRotation: (pieceIds: string[]) =>
      enqueueMutations(() => [
        { type: 'reorderRotation', recordId: ROTATION_RECORD_ID, recordName: 'Rotation order', pieceIds },
      ]),

    async createOutfit({ id = createUuid(), ...input }: NewOutfit): Promise<string> {
      await enqueueMutations(({ outfits }) => (outfits.byId.has(id) ? [] : buildOutfitCreation(id, input)));
      return id;
    },

    async updateOutfit(id: string, changes: OutfitChanges): Promise<void> {
      await enqueueMutations(({ outfits }) => {
        const outfit = outfits.byId.get(id);
        if (!outfit) throw new ApiError('outfit_deleted', `outfit ${id} is not in the closet`);
        return buildOutfitUpdate(outfit, changes);
      });
      await retrySavedRecord(id);
    },

    deleteOutfit: (id: string) =>
      enqueueMutations(({ outfits }) =>
        listExistingTargets(outfits, [id]).map((target) => ({ ...target, type: 'deleteOutfit' })),
      ),

    /** Drops the failed changes of a piece or outfit. A record that never reached the server disappears. */
    async discardChanges(recordId: string): Promise<void> {
      await statePersistence.dispatchDurably(failuresDiscarded(recordId));
      void engine.synchronize();
    },
  };
}
export type ClosetActions = ReturnType<typeof createClosetActions>;
