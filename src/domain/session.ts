import * as v from 'valibot';

import { toTimestamp } from '@/core/dates';

import { assessmentResultSchema } from './assessment/records';
import { challengeResultSchema, dailyResultSchema } from './challenge/records';
import { sessionIdSchema, timestampSchema } from './fields';
import { focusResultSchema } from './focus/records';
import { circuitSchema, drillRunSchema } from './practice/records';

const sessionFields = {
  id: sessionIdSchema,
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  status: v.picklist(['completed', 'ended_early', 'abandoned']),
  scaleVersion: v.picklist(['v1', 'v2']),
};

export const sessionSchema = v.variant('kind', [
  v.object({ kind: v.literal('drill'), ...sessionFields, result: drillRunSchema }),
  v.object({ kind: v.literal('focus'), ...sessionFields, result: focusResultSchema }),
  v.object({ kind: v.literal('daily'), ...sessionFields, result: dailyResultSchema }),
  v.object({ kind: v.literal('circuit'), ...sessionFields, result: circuitSchema }),
  v.object({ kind: v.literal('weekly'), ...sessionFields, result: assessmentResultSchema }),
  v.object({ kind: v.literal('assessment'), ...sessionFields, result: assessmentResultSchema }),
  v.object({
    kind: v.literal('practice_challenge'),
    ...sessionFields,
    result: challengeResultSchema,
  }),
]);

export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionKind = Session['kind'];
export type SessionOfKind<Kind extends SessionKind> = Extract<Session, { kind: Kind }>;
export type AssessmentSession = SessionOfKind<'assessment' | 'weekly'>;
export type ChallengeSession = SessionOfKind<'daily' | 'practice_challenge'>;

/** The fields of a session that are known when it starts. */
export type SessionStart = Pick<Session, 'id' | 'startedAt' | 'scaleVersion'>;

export function startSession(id: string, now: Date): SessionStart {
  return { id, startedAt: toTimestamp(now), scaleVersion: 'v2' };
}

/** Returns the fields that all kinds share, for a session that ran from `start` to `now`. */
export function completeSession(start: SessionStart, now: Date): Omit<Session, 'kind' | 'result'> {
  return { ...start, endedAt: toTimestamp(now), status: 'completed' };
}

/** Sorts by start instant, oldest first. Every function that takes `sessions` expects this order. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  return sessions
    .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ session }) => session);
}

/** Returns `sessions` with `session` inserted in order, replacing any session with its id. */
export function upsertSession(sessions: readonly Session[], session: Session): Session[] {
  const updatedSessions = sessions.filter(({ id }) => id !== session.id);
  const startMs = Date.parse(session.startedAt);
  const previousIndex = updatedSessions.findLastIndex(
    ({ startedAt }) => Date.parse(startedAt) <= startMs,
  );
  updatedSessions.splice(previousIndex + 1, 0, session);
  return updatedSessions;
}
