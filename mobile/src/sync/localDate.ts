import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date (`YYYY-MM-DD`) of `time` in the device's time zone. */
export function getLocalDate(time: Date | number = Date.now()): string {
  return formatISO(time, { representation: 'date' });
}
