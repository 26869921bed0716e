import { getTimestampDateKey } from '@/core/dates';

import type { Session, SessionOfKind, SessionStart } from '../session';
import type { TrialEvent } from '../trial';
import { gradeChallenge } from './grid';
import { hashDateKey } from './schedule';

/** Returns the daily run with the `trials` played so far. It belongs to the date of `start`. */
export function createUnfinishedDaily(
  start: SessionStart,
  trials: readonly TrialEvent[],
): SessionOfKind<'daily'> {
  const dateKey = getTimestampDateKey(start.startedAt);
  const result = { dateKey, ...gradeChallenge(hashDateKey(dateKey), trials) };
  return { kind: 'daily', ...start, endedAt: null, status: 'abandoned', result };
}

/** Returns the daily run of `dateKey`. When a restore has added a second, the earlier one counts. */
export function findDailySession(
  sessions: readonly Session[],
  dateKey: string,
): SessionOfKind<'daily'> | undefined {
  return sessions.find(
    (session): session is SessionOfKind<'daily'> =>
      session.kind === 'daily' && session.result.dateKey === dateKey,
  );
}
