import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sum } from 'simple-statistics';

import type { Session } from '../session';

/** Sums the focus time of the `sessions` that started in the week of `date`, Monday to Sunday. */
export function getWeeklyFocusSec(sessions: readonly Session[], date: Date): number {
  const weekStartMs = startOfISOWeek(date).getTime();
  const weekEndMs = addWeeks(weekStartMs, 1).getTime();
  const weekSessions = sessions
    .filter((session) => session.kind === 'focus')
    .filter(({ startedAt }) => {
      const startMs = Date.parse(startedAt);
      return startMs >= weekStartMs && startMs < weekEndMs;
    });
  return sum(weekSessions.map(({ result }) => result.actualSec));
}
