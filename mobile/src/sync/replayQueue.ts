import { endpoints } from '@hemlore/contract';
import { ApiError, hasErrorCode } from '../api/apiError';
import { getErrorMessage } from '../api/errorMessages';
import { syncErrorChanged } from '../store/connectionSlice';
import { mutationsAcknowledged, mutationFailed, timestampsCorrected } from '../store/queueSlice';
import { getMutationPhoto, type MutationFailure, type QueuedMutation } from './mutations';
import { listReplayableMutations } from './queueRules';
import { sendMutation } from './sendMutation';
import type { UserContext } from './syncContext';
import type { ThumbnailStore } from './thumbnailStore';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** Each dispatch stores and reapplies the whole queue, so a long queue is acknowledged in batches. */
const MAX_ACKNOWLEDGEMENT_BATCH_COUNT = 250;

/** Returns the failure to record, or `undefined` if sending the mutation again can succeed. */
function getPermanentFailure(error: unknown): MutationFailure | undefined {
  if (!(error instanceof ApiError) || error.code === 'service_unavailable') return undefined;
  const { status = 0 } = error;
  const isRefusal = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  if (!isRefusal && error.code !== 'photo_missing') return undefined;
  return { code: error.code, message: getErrorMessage(error) };
}

async function finalizeTimestamps({ api, clock, store, signal }: UserContext): Promise<void> {
  if (!clock.isCalibrated()) await api.request(endpoints.getHealth, {}, { signal });
  store.dispatch(timestampsCorrected({ offsetMs: clock.getCalibration().offsetMs, serverTime: clock.getServerTime() }));
}

/** The queued photo is deleted after the acknowledgement, so its thumbnail has to be on the device first. */
async function storeSentThumbnail({ store }: UserContext, thumbnailStore: ThumbnailStore, mutationId: string) {
  const mutation = store.getState().queue.find(({ id }) => id === mutationId);
  const photoKey = mutation && getMutationPhoto(mutation)?.photoKey;
  if (!photoKey) return;
  await thumbnailStore.storeThumbnail(photoKey).catch((error: unknown) => {
    if (hasErrorCode(error, 'offline', 'timeout', 'cancelled')) throw error;
  });
}

/** Sends the replayable mutations in order. Rejects at the first temporary error and leaves that mutation pending. */
export async function replayQueue(context: UserContext, thumbnailStore: ThumbnailStore): Promise<void> {
  const { store } = context;
  const sentIds = new Set<string>();
  const getNextMutation = () => listReplayableMutations(store.getState().queue).find(({ id }) => !sentIds.has(id));

  function acknowledgeSentMutations(): void {
    if (sentIds.size === 0) return;
    store.dispatch(mutationsAcknowledged([...sentIds]));
    store.dispatch(syncErrorChanged(null));
    sentIds.clear();
  }

  async function replayMutation(mutation: QueuedMutation): Promise<void> {
    try {
      await sendMutation(context, mutation);
      await storeSentThumbnail(context, thumbnailStore, mutation.id);
      sentIds.add(mutation.id);
    } catch (error) {
      const failure = getPermanentFailure(error);
      if (!failure) throw error;
      store.dispatch(mutationFailed({ id: mutation.id, failure }));
    }
  }

  try {
    for (let mutation = getNextMutation(); mutation; mutation = getNextMutation()) {
      await (mutation.clockReading ? finalizeTimestamps(context) : replayMutation(mutation));
      if (sentIds.size * MAX_ACKNOWLEDGEMENT_BATCH_COUNT >= store.getState().queue.length) acknowledgeSentMutations();
    }
  } finally {
    acknowledgeSentMutations();
  }
}
