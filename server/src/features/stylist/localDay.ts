/** Every UTC offset in use is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * 60_000;

function createDateFormat(timeZone: string): Intl.DateTimeFormat {
  // This locale formats dates as YYYY-MM-DD.
  return new Intl.DateTimeFormat('sv-SE', { timeZone });
}

export function formatLocalDate(timeMs: number, timeZone: string): string {
  return createDateFormat(timeZone).format(timeMs);
}

/** Returns the first instant after `timeMs` at which the date changes in `timeZone`. */
export function findNextLocalMidnight(timeMs: number, timeZone: string): Date {
  const dateFormat = createDateFormat(timeZone);
  const startDate = dateFormat.format(timeMs);
  let candidateMs = timeMs - (timeMs % OFFSET_STEP_MS);
  while (dateFormat.format(candidateMs) === startDate) candidateMs += OFFSET_STEP_MS;
  return new Date(candidateMs);
}
