import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

/** Returns the calendar date (`YYYY-MM-DD`) of `time` in the device's time zone. */
export function getLocalDate(time: Date | number = Date.now()): string {
  return formatISO(time, { representation: 'date' });
}

/** `date` and the result are local `YYYY-MM-DD` text, which sorts chronologically. */
export function subtractDays(date: string, dayCount: number): string {
  return getLocalDate(subDays(parseISO(date), dayCount));
}
