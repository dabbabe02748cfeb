import { endpoints } from '@hemlore/contract';
import { ApiError } from '../api/apiError';
import { getErrorMessage } from '../api/errorMessages';
import { syncErrorChanged } from '../store/connectionSlice';
import { mutationAcknowledged, mutationFailed, timestampsCorrected } from '../store/queueSlice';
import type { MutationFailure, QueuedMutation } from './mutations';
import { listReplayableMutations } from './queueRules';
import { sendMutation } from './sendMutation';
import type { UserContext } from './syncContext';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the failure to record, or `undefined` if sending `mutation` again can succeed. */
function getPermanentFailure(error: unknown, mutation: QueuedMutation): MutationFailure | undefined {
  if (!(error instanceof ApiError) || error.code === 'service_unavailable') return undefined;
  const { status = 0 } = error;
  const isRefusal = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  if (!isRefusal && error.code !== 'photo_missing') return undefined;
  // A contribution starts by reading its piece, and a read does not distinguish deleted from unknown.
  const code = mutation.type === 'contributePiece' && error.code === 'not_found' ? 'piece_deleted' : error.code;
  return { code, message: getErrorMessage(error) };
}

async function finalizeTimestamps({ api, clock, store, signal }: UserContext): Promise<void> {
  if (!clock.isCalibrated()) await api.request(endpoints.getHealth, {}, { signal });
  store.dispatch(timestampsCorrected({ offsetMs: clock.getCalibration().offsetMs, serverTime: clock.getServerTime() }));
}

async function replayMutation(context: UserContext, mutation: QueuedMutation): Promise<void> {
  try {
    await sendMutation(context, mutation);
    context.store.dispatch(mutationAcknowledged(mutation.id));
    context.store.dispatch(syncErrorChanged(null));
  } catch (error) {
    const failure = getPermanentFailure(error, mutation);
    if (!failure) throw error;
    context.store.dispatch(mutationFailed({ id: mutation.id, failure }));
  }
}

/** Sends the replayable mutations in order. Rejects at the first temporary error and leaves that mutation pending. */
export async function replayQueue(context: UserContext): Promise<void> {
  const getNextMutation = () => listReplayableMutations(context.store.getState().queue)[0];
  for (let mutation = getNextMutation(); mutation; mutation = getNextMutation()) {
    await (mutation.clockReading ? finalizeTimestamps(context) : replayMutation(context, mutation));
  }
}
