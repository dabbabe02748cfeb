import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './numbers';

/** Formats a `Date`, an ISO 8601 instant or a local `YYYY-MM-DD` date in the device's time zone. */
export function formatDate(date: string | Date): string {
  return format(typeof date === 'string' ? parseISO(date) : date, 'd MMM yyyy');
}

/** Both dates are `YYYY-MM-DD`. A date after `today`, which a time zone change can produce, formats as "today". */
export function formatRelativeDay(localDate: string, today: string): string {
  const date = parseISO(localDate);
  const currentDate = parseISO(today);
  const dayCount = differenceInCalendarDays(currentDate, date);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 14) return `${dayCount} days ago`;
  const monthCount = differenceInMonths(currentDate, date);
  if (monthCount < 2) return `${Math.floor(dayCount / 7)} weeks ago`;
  if (monthCount < 12) return `${monthCount} months ago`;
  return `${formatCount(Math.floor(monthCount / 12), 'year')} ago`;
}

/** `currentTime` is in epoch milliseconds. */
export function formatRelativeTime(timestamp: string, currentTime: number): string {
  const date = parseISO(timestamp);
  const minuteCount = differenceInMinutes(currentTime, date);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min`;
  if (dayCount < 1) return `${hourCount} h`;
  if (dayCount < 7) return `${dayCount} d`;
  return date.getFullYear() === new Date(currentTime).getFullYear() ? format(date, 'd MMM') : formatDate(date);
}
