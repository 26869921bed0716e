import { sortSessions, type Session } from './session';

/** Returns the `candidates` whose ids are not in `sessions`. */
export function findNewSessions(
  sessions: readonly Session[],
  candidates: readonly Session[],
): Session[] {
  const existingIds = new Set(sessions.map(({ id }) => id));
  return candidates.filter(({ id }) => !existingIds.has(id));
}

/** Adds the new `candidates` to `sessions`, oldest first. An existing session is never replaced. */
export function mergeSessions(
  sessions: readonly Session[],
  candidates: readonly Session[],
): Session[] {
  return sortSessions([...sessions, ...findNewSessions(sessions, candidates)]);
}
