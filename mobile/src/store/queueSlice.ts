import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { getMutationPhoto, type MutationFailure, type QueuedMutation } from '../sync/mutations';
import { correctTimestamps, type ClockCorrection } from '../sync/mutationTimestamps';
import {
  appendMutations,
  applyClosetVisibility,
  discardFailures,
  failMutation,
  retryFailures,
  type ClosetVisibilityChange,
} from '../sync/queueRules';

const initialState: QueuedMutation[] = [];

/** The offline queue, in replay order. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    mutationsEnqueued: (queue, action: PayloadAction<QueuedMutation[]>) =>
      appendMutations(current(queue), action.payload),
    timestampsCorrected: (queue, action: PayloadAction<ClockCorrection>) =>
      correctTimestamps(current(queue), action.payload),
    photoUploaded(queue, action: PayloadAction<{ uri: string; photoKey: string }>) {
      for (const photo of queue.map(getMutationPhoto)) {
        if (photo?.uri === action.payload.uri) photo.photoKey = action.payload.photoKey;
      }
    },
    mutationsAcknowledged(queue, action: PayloadAction<string[]>): QueuedMutation[] {
      const ids = new Set(action.payload);
      return current(queue).map((mutation) =>
        ids.has(mutation.id) ? { ...mutation, status: 'acknowledged' } : mutation,
      );
    },
    mutationFailed: (queue, action: PayloadAction<{ id: string; failure: MutationFailure }>) =>
      failMutation(current(queue), action.payload.id, action.payload.failure),
    mutationsRemoved(queue, action: PayloadAction<string[]>) {
      const ids = new Set(action.payload);
      return current(queue).filter(({ id }) => !ids.has(id));
    },
    failuresRetried: (queue, action: PayloadAction<string>) => retryFailures(current(queue), action.payload),
    failuresDiscarded: (queue, action: PayloadAction<string>) => discardFailures(current(queue), action.payload),
    visibilityAppliedToAll: (queue, action: PayloadAction<ClosetVisibilityChange>) =>
      applyClosetVisibility(current(queue), action.payload),
  },
});

export const {
  mutationsEnqueued,
  timestampsCorrected,
  photoUploaded,
  mutationsAcknowledged,
  mutationFailed,
  mutationsRemoved,
  failuresRetried,
  failuresDiscarded,
  visibilityAppliedToAll,
} = queueSlice.actions;
