import { addDays } from 'date-fns/addDays';

import { findLatestValidAssessment } from './assessment/comparison';
import { RETEST_INTERVAL_DAYS } from './assessment/weeklyGate';
import type { Session } from './session';
import type { Settings } from './settings';

export const DEFAULT_DAILY_REMINDER = '08:00';

const MINUTES_PER_DAY = 24 * 60;

/** A weekly reminder that is due from the start hour to the end hour waits for the end hour. */
const QUIET_PERIOD = { startHour: 21, endHour: 9 };

export function hasEnabledReminder({ dailyReminder, weeklyReminder }: Settings): boolean {
  return dailyReminder !== null || weeklyReminder;
}

/** Returns the minutes from midnight to `timeOfDay` (`HH:mm`). */
function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Adds `offsetMin`, at most a day either way, to `timeOfDay` (`HH:mm`), wrapping at midnight. */
export function shiftTimeOfDay(timeOfDay: string, offsetMin: number): string {
  const minuteOfDay = (parseTimeOfDay(timeOfDay) + offsetMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((field) => String(field).padStart(2, '0'))
    .join(':');
}

/** Returns the local wall-clock time `minuteOfDay`, `dayOffset` calendar days after `date`. */
function getLocalTime(date: Date, dayOffset: number, minuteOfDay: number): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, 0, minuteOfDay);
}

/** Returns the first local occurrence of `timeOfDay` (`HH:mm`) after `now`. */
export function getDailyReminderTime(timeOfDay: string, now: Date): Date {
  const minuteOfDay = parseTimeOfDay(timeOfDay);
  const timeToday = getLocalTime(now, 0, minuteOfDay);
  return timeToday > now ? timeToday : getLocalTime(now, 1, minuteOfDay);
}

function deferPastQuietPeriod(time: Date): Date {
  const { startHour, endHour } = QUIET_PERIOD;
  if (time.getHours() >= startHour) return getLocalTime(time, 1, endHour * 60);
  if (time.getHours() < endHour) return getLocalTime(time, 0, endHour * 60);
  return time;
}

/** Returns when to announce the next re-test, or null when that is not after `now`. */
export function getWeeklyReminderTime(sessions: readonly Session[], now: Date): Date | null {
  const latestAssessment = findLatestValidAssessment(sessions, now);
  if (!latestAssessment) return null;

  const lastWeeklyAt = new Date(latestAssessment.startedAt);
  // An assessment dated after `now` does not close the gate, so there is no opening to announce.
  if (lastWeeklyAt > now) return null;

  const time = deferPastQuietPeriod(addDays(lastWeeklyAt, RETEST_INTERVAL_DAYS));
  return time > now ? time : null;
}
