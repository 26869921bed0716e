import { SECOND_MS, toTimestamp } from '@/core/dates';

import type { SessionOfKind } from '../session';
import { getPausedMs, getRemainingSec, isCountdownFinished, startCountdown } from './countdown';
import type { ActiveFocus, FocusPlan } from './records';

export type FocusSession = SessionOfKind<'focus'>;
export type FocusOutcome = 'completed' | 'endedEarly' | 'recoveredInFull';

export function createActiveFocus(sessionId: string, plan: FocusPlan, nowMs: number): ActiveFocus {
  return {
    ...plan,
    taskName: plan.taskName.trim(),
    sessionId,
    startedAt: toTimestamp(new Date(nowMs)),
    countdown: startCountdown(plan.plannedMin, nowMs),
  };
}

/** Ends `activeFocus` at `nowMs`, or at the end time of its countdown if that has passed. */
export function endFocusSession(activeFocus: ActiveFocus, nowMs: number): FocusSession {
  const { sessionId, startedAt, countdown, ...plan } = activeFocus;
  const isFinished = isCountdownFinished(countdown, nowMs);
  // A clock that was set back must not put the end before the start.
  const endedAtMs = Math.max(isFinished ? countdown.endsAtMs : nowMs, Date.parse(startedAt));

  return {
    id: sessionId,
    kind: 'focus',
    startedAt,
    endedAt: toTimestamp(new Date(endedAtMs)),
    status: isFinished ? 'completed' : 'ended_early',
    scaleVersion: 'v2',
    result: {
      ...plan,
      actualSec: plan.plannedMin * 60 - getRemainingSec(countdown, nowMs),
      pausedSec: Math.round(getPausedMs(countdown, nowMs) / SECOND_MS),
    },
  };
}

/**
 * Ends the `activeFocus` of a killed process. A running countdown is credited up to `nowMs`, because
 * it kept running on the lock screen. A paused one ends where its pause began.
 */
export function recoverFocusSession(activeFocus: ActiveFocus, nowMs: number): FocusSession {
  const session = endFocusSession(activeFocus, activeFocus.countdown.pausedAtMs ?? nowMs);
  return { ...session, status: 'ended_early' };
}

/** Only `recoverFocusSession` credits the planned length to a session that is not `completed`. */
export function getFocusOutcome({ status, result }: FocusSession): FocusOutcome {
  if (status === 'completed') return 'completed';
  return result.actualSec >= result.plannedMin * 60 ? 'recoveredInFull' : 'endedEarly';
}
