import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const DAY_MS = 86_400_000;

/** The calendar date (`2027-01-06`) that a moment falls on, where this code runs. */
export function calendarDateOf(moment: Date): string {
  return format(moment, 'yyyy-MM-dd');
}

/** Shows a calendar date as "6 Jan 2027". It is read as a local day, so no time zone moves it. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Shows an instant in local time, as "6 Jan 2027, 14:05". */
export function formatInstant(instant: string): string {
  return formatDate(instant, 'd MMM yyyy, HH:mm');
}
