import type { ServerClock } from '../api/serverClock';
import type { Mutation, QueuedMutation } from './mutations';

const CLOCK_TOLERANCE_MS = 5000;

/**
 * Gives each mutation an id and a provisional `updatedAt`. Whatever the device clock says, an edit is later than
 * every response that this device had received and every edit that it had queued.
 */
export function stampMutations(
  mutations: Mutation[],
  queue: QueuedMutation[],
  clock: ServerClock,
  createUuid: () => string,
): QueuedMutation[] {
  const estimatedTime = clock.getServerTime();
  const minTime = queue.reduce(
    (time, mutation) => (mutation.clockReading ? time : Math.max(time, mutation.updatedAt)),
    clock.getCalibration().lastServerTime + 1,
  );
  return mutations.map((mutation, index) => ({
    ...mutation,
    id: createUuid(),
    status: 'pending',
    // Distinct times keep a batch of new pieces in order.
    updatedAt: Math.max(estimatedTime, minTime) + index,
    clockReading: { deviceTime: clock.getDeviceTime() + index, estimatedTime: estimatedTime + index, minTime },
  }));
}

export interface ClockCorrection {
  offsetMs: number;
  serverTime: number;
}

/**
 * Finalizes provisional timestamps before they are sent. The device clock may have been changed while offline, before
 * or after an edit. The edit lies between `minTime` and `serverTime`, so the offset at the time of the edit is used if
 * it agrees with that interval, else the current offset, else `minTime`, which cannot override an edit made elsewhere.
 */
export function correctTimestamps(queue: QueuedMutation[], correction: ClockCorrection): QueuedMutation[] {
  let previousTime = 0;
  return queue.map((mutation) => {
    if (!mutation.clockReading) {
      previousTime = Math.max(previousTime, mutation.updatedAt);
      return mutation;
    }
    const { deviceTime, estimatedTime, minTime } = mutation.clockReading;
    const plausibleTime = [estimatedTime, deviceTime + correction.offsetMs].find(
      (time) => time > minTime - CLOCK_TOLERANCE_MS && time < correction.serverTime + CLOCK_TOLERANCE_MS,
    );
    previousTime = Math.max(previousTime, minTime, plausibleTime ?? 0);
    return { ...mutation, updatedAt: previousTime, clockReading: undefined };
  });
}
