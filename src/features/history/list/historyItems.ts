import { subDays } from 'date-fns/subDays';

import { groupItems } from '@/core/array';
import type { DateFormatter } from '@/core/dateFormatter';
import { getTimestampDateKey, toDateKey } from '@/core/dates';
import type { Session } from '@/domain/session';

import { isInCurrentYear } from '../currentYear';

interface DayItem {
  type: 'day';
  dateKey: string;
}

export interface SessionItem {
  type: 'session';
  session: Session;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

export type HistoryItem = DayItem | SessionItem;

/**
 * Returns a heading and the sessions for each day, newest first. A session belongs to the date of
 * the time zone in which it started, so travel never moves it to another day.
 */
export function createHistoryItems(sessions: readonly Session[]): HistoryItem[] {
  const days = [...groupItems(sessions, ({ startedAt }) => getTimestampDateKey(startedAt))];
  return days
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1))
    .flatMap(([dateKey, daySessions]): HistoryItem[] => [
      { type: 'day', dateKey },
      ...daySessions.reverse().map((session, index): SessionItem => ({
        type: 'session',
        session,
        isFirstOfGroup: index === 0,
        isLastOfGroup: index === daySessions.length - 1,
      })),
    ]);
}

export function getItemKey(item: HistoryItem): string {
  return item.type === 'day' ? `day:${item.dateKey}` : item.session.id;
}

export function formatDayTitle(dateKey: string, now: Date, formatter: DateFormatter): string {
  if (dateKey === toDateKey(now)) return 'Today';
  if (dateKey === toDateKey(subDays(now, 1))) return 'Yesterday';
  return isInCurrentYear(dateKey, now)
    ? formatter.formatLongDate(dateKey)
    : formatter.formatDateWithYear(dateKey);
}
