import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';

import type { Session } from '../session';
import { findLatestValidAssessment } from './comparison';

export const RETEST_INTERVAL_DAYS = 7;

export type WeeklyGate =
  | { status: 'noBaseline' }
  | { status: 'open' }
  | { status: 'closed'; opensAt: Date; daysRemaining: number };

/** Returns 0 when the re-test is open. A `lastWeeklyAt` after `now` never closes it. */
export function getDaysUntilRetest(lastWeeklyAt: Date, now: Date): number {
  if (lastWeeklyAt > now || now >= addDays(lastWeeklyAt, RETEST_INTERVAL_DAYS)) return 0;
  // Seven full days can elapse before the gate opens when it falls in a skipped DST hour.
  return Math.max(1, RETEST_INTERVAL_DAYS - differenceInDays(now, lastWeeklyAt));
}

export function getWeeklyGate(sessions: readonly Session[], now: Date): WeeklyGate {
  const latestAssessment = findLatestValidAssessment(sessions, now);
  if (!latestAssessment) return { status: 'noBaseline' };

  const lastWeeklyAt = new Date(latestAssessment.startedAt);
  const daysRemaining = getDaysUntilRetest(lastWeeklyAt, now);
  if (daysRemaining === 0) return { status: 'open' };
  return { status: 'closed', opensAt: addDays(lastWeeklyAt, RETEST_INTERVAL_DAYS), daysRemaining };
}
