import type { Session } from '../session';
import type { FocusLengthMin, FocusPlan } from './records';

const MAX_FREE_LENGTH_MIN = 25;
const DEFAULT_PLAN: FocusPlan = { taskName: '', plannedMin: 25, ambience: 'none' };

export function isLengthLocked(plannedMin: FocusLengthMin, hasPro: boolean): boolean {
  return plannedMin > MAX_FREE_LENGTH_MIN && !hasPro;
}

/** Returns `plannedMin`, or the longest free length when `plannedMin` is locked. */
export function getAvailableLength(plannedMin: FocusLengthMin, hasPro: boolean): FocusLengthMin {
  return isLengthLocked(plannedMin, hasPro) ? MAX_FREE_LENGTH_MIN : plannedMin;
}

/** Returns the plan of the latest focus session in `sessions`, or the default plan. */
export function getLatestPlan(sessions: readonly Session[]): FocusPlan {
  const latestSession = sessions.findLast((session) => session.kind === 'focus');
  const { taskName, plannedMin, ambience } = latestSession?.result ?? DEFAULT_PLAN;
  return { taskName, plannedMin, ambience };
}
