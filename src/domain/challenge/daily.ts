import type { Session, SessionOfKind } from '../session';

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
