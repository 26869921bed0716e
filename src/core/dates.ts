import { formatISO } from 'date-fns/formatISO';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toDateKey(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns `date` in ISO 8601 with the local UTC offset, such as `2027-01-09T09:41:00-05:00`. */
export function toTimestamp(date: Date): string {
  return formatISO(date);
}

/** Returns the calendar date of `timestamp` in the UTC offset where it was recorded. */
export function getTimestampDateKey(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}
