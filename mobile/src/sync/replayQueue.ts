import { endpoints } from '@hemlore/contract';
import { ApiError, hasErrorCode } from '../api/apiError';
import { getErrorMessage } from '../api/errorMessages';
import { syncErrorChanged } from '../store/connectionSlice';
import { mutationAcknowledged, mutationFailed, timestampsCorrected } from '../store/queueSlice';
import { getMutationPhoto, type MutationFailure, type QueuedMutation } from './mutations';
import { listReplayableMutations } from './queueRules';
import { sendMutation } from './sendMutation';
import type { UserContext } from './syncContext';
import type { ThumbnailStore } from './thumbnailStore';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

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

async function replayMutation(
  context: UserContext,
  thumbnailStore: ThumbnailStore,
  mutation: QueuedMutation,
): Promise<void> {
  try {
    await sendMutation(context, mutation);
    await storeSentThumbnail(context, thumbnailStore, mutation.id);
    context.store.dispatch(mutationAcknowledged(mutation.id));
    context.store.dispatch(syncErrorChanged(null));
  } catch (error) {
    const failure = getPermanentFailure(error);
    if (!failure) throw error;
    context.store.dispatch(mutationFailed({ id: mutation.id, failure }));
  }
}

/** Sends the replayable mutations in order. Rejects at the first temporary error and leaves that mutation pending. */
export async function replayQueue(context: UserContext, thumbnailStore: ThumbnailStore): Promise<void> {
  const getNextMutation = () => listReplayableMutations(context.store.getState().queue)[0];
  for (let mutation = getNextMutation(); mutation; mutation = getNextMutation()) {
    await (mutation.clockReading ? finalizeTimestamps(context) : replayMutation(context, thumbnailStore, mutation));
  }
}
