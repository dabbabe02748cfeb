export interface ClockCalibration {
  /** Server time minus device time. */
  offsetMs: number;
  /** The latest server time received, in epoch milliseconds. */
  lastServerTime: number;
}

const CALIBRATION_LIFETIME_MS = 10_000;

/** Estimates the server's clock from the time that each response carries. */
export function createServerClock(getDeviceTime: () => number) {
  let calibration: ClockCalibration = { offsetMs: 0, lastServerTime: 0 };
  let hasSample = false;
  const getServerTime = () => getDeviceTime() + calibration.offsetMs;

  return {
    getDeviceTime,
    getServerTime,
    getCalibration: () => calibration,

    restoreCalibration(storedCalibration: ClockCalibration): void {
      if (!hasSample) calibration = storedCalibration;
    },

    /**
     * The server read `serverTime` between the device times `sentAt` and now, which bounds the offset. An offset
     * inside the bounds is kept, so that a slow upload does not degrade it. Otherwise the lower bound is taken, so
     * that the estimate does not run ahead of the server.
     */
    recordSample(serverTime: number, sentAt: number): void {
      const minOffsetMs = serverTime - getDeviceTime();
      const isInBounds = calibration.offsetMs >= minOffsetMs && calibration.offsetMs <= serverTime - sentAt;
      calibration = {
        offsetMs: isInBounds ? calibration.offsetMs : minOffsetMs,
        lastServerTime: isInBounds ? Math.max(calibration.lastServerTime, serverTime) : serverTime,
      };
      hasSample = true;
    },

    /** False when the last sample is old, or the device clock has been changed since. */
    isCalibrated(): boolean {
      return hasSample && Math.abs(getServerTime() - calibration.lastServerTime) < CALIBRATION_LIFETIME_MS;
    },
  };
}
export type ServerClock = ReturnType<typeof createServerClock>;
