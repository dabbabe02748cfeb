import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { getRecordType, isRecordDeleted, type QueuedMutation, type RecordType } from './mutations';
import { isCreate, listReplayableMutations } from './queueRules';

/** The first refused change of one piece or outfit. */
export interface SyncFailure {
  recordId: string;
  recordName: string;
  recordType: RecordType;
  /** The reason, worded for the user. */
  message: string;
  /** True if the record exists only on this device, so that discarding deletes it. */
  isNewRecord: boolean;
  isDeletedElsewhere: boolean;
}

const selectQueue = (state: RootState) => state.queue;

function countRecords(mutations: QueuedMutation[]): number {
  return new Set(mutations.map(({ recordId }) => recordId)).size;
}

export const selectSyncFailures = createSelector(selectQueue, (queue): SyncFailure[] => {
  const failuresByRecordId = new Map<string, SyncFailure>();
  for (const mutation of queue) {
    const { recordId, recordName, failure } = mutation;
    const isDeletedElsewhere = isRecordDeleted(mutation);
    if (!failure || (failuresByRecordId.has(recordId) && !isDeletedElsewhere)) continue;
    failuresByRecordId.set(recordId, {
      recordId,
      recordName,
      recordType: getRecordType(mutation),
      message: failure.message,
      isNewRecord: isCreate(mutation),
      isDeletedElsewhere,
    });
  }
  return [...failuresByRecordId.values()];
});

/** Counts records and not mutations, because one Save can queue several. */
export const selectSyncProgress = createSelector(selectQueue, (queue) => {
  const remainingMutations = listReplayableMutations(queue);
  const sentMutations = queue.filter(({ status }) => status === 'acknowledged');
  return {
    remainingCount: countRecords(remainingMutations),
    totalCount: countRecords([...sentMutations, ...remainingMutations]),
  };
});

/** The number of pieces and outfits with changes that the server does not have. */
export function selectUnsentRecordCount(state: RootState): number {
  return countRecords(
    state.queue.filter((mutation) => mutation.status !== 'acknowledged' && !isRecordDeleted(mutation)),
  );
}

/** The number of changed records and bulk-add drafts that signing out would lose. */
export function selectUnsentChangeCount(state: RootState): number {
  return selectUnsentRecordCount(state) + state.bulkAdd.drafts.length;
}
