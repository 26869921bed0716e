import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { toDateKey } from '@/core/dates';

import type { SessionPlan, SessionSimulator } from './simulateHistory';

/** Plans a session at the local `time` (`HH:mm`) of the day that lies `daysAgo` days back. */
export type SessionPlanner = (
  id: string,
  daysAgo: number,
  time: string,
  simulateSession: SessionSimulator,
) => SessionPlan;

/** Today's sessions move back when their `time` has not come yet, so that none starts after `now`. */
export function createSessionPlanner(now: Date): SessionPlanner {
  const latestStartDate = max([startOfDay(now), subMinutes(now, 5)]);
  return (id, daysAgo, time, simulateSession) => {
    const plannedDate = new Date(`${toDateKey(subDays(now, daysAgo))}T${time}:00`);
    return { id, startDate: min([plannedDate, latestStartDate]), simulateSession };
  };
}
