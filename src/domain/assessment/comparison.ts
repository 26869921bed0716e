import type { AssessmentSession, Session } from '../session';
import type { DeltaLabel } from './records';

/** A smaller change of the index is labelled `about_same`. */
export const MIN_MEANINGFUL_DELTA = 5;
export const FAMILIARITY_RETEST_COUNT = 3;

export function isAssessmentSession(session: Session): session is AssessmentSession {
  return session.kind === 'assessment' || session.kind === 'weekly';
}

export function getValidAssessments(sessions: readonly Session[]): AssessmentSession[] {
  return sessions.filter(isAssessmentSession).filter((session) => session.result.valid);
}

/**
 * Returns the latest valid assessment. One dated after `now` is returned only when no other
 * exists, so that a result recorded under a wrong clock does not hide newer ones.
 */
export function findLatestValidAssessment(
  sessions: readonly Session[],
  now: Date,
): AssessmentSession | undefined {
  const assessments = getValidAssessments(sessions);
  return assessments.findLast(({ startedAt }) => new Date(startedAt) <= now) ?? assessments.at(-1);
}

/**
 * Returns the assessment from which the stored delta of `session` was computed. Returns undefined
 * when the preceding valid one does not match that delta, as after a restore merges two histories.
 */
export function findComparedAssessment(
  sessions: readonly Session[],
  session: AssessmentSession,
): AssessmentSession | undefined {
  const assessments = getValidAssessments(sessions);
  const previous = assessments[assessments.findIndex(({ id }) => id === session.id) - 1];
  const { index, deltaVsPrev } = session.result;
  return previous && index - previous.result.index === deltaVsPrev ? previous : undefined;
}

export function getDeltaLabel(delta: number): DeltaLabel {
  if (Math.abs(delta) < MIN_MEANINGFUL_DELTA) return 'about_same';
  return delta > 0 ? 'up' : 'down';
}

export function isFamiliarityGain(delta: number, comparableIndex: number): boolean {
  const isEarlyRetest = comparableIndex >= 1 && comparableIndex <= FAMILIARITY_RETEST_COUNT;
  return isEarlyRetest && getDeltaLabel(delta) === 'up';
}
