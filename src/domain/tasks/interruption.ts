import type { TaskRecording } from './recording';
import { getWindowEndMs, LEAD_IN_MS, type ScheduledTrial } from './schedule';

export interface SchedulePosition {
  nextTrialIndex: number;
  elapsedMs: number;
}

/**
 * Returns the point that repeats the trial that was open and unanswered at `pausedAt`. An answered
 * trial stands. Either way, the next stimulus gets a full lead-in.
 */
export function rewindToUnansweredTrial(
  trials: readonly ScheduledTrial[],
  pausedAt: SchedulePosition,
  isAnswered: boolean,
): SchedulePosition {
  const currentTrial = trials[pausedAt.nextTrialIndex - 1];
  const isOpen = currentTrial !== undefined && pausedAt.elapsedMs < getWindowEndMs(currentTrial);
  const shouldRepeat = isOpen && !isAnswered;
  const nextTrialIndex = shouldRepeat ? pausedAt.nextTrialIndex - 1 : pausedAt.nextTrialIndex;
  const nextOnsetMs = trials[nextTrialIndex]?.onsetMs ?? Infinity;
  return { nextTrialIndex, elapsedMs: Math.min(pausedAt.elapsedMs, nextOnsetMs - LEAD_IN_MS) };
}

/** For a task that continues where it paused: whether a pause fell inside the window of `trial`. */
export function isTrialInterrupted(trial: ScheduledTrial, { resumes }: TaskRecording): boolean {
  return resumes.some(
    ({ elapsedMs }) => elapsedMs >= trial.onsetMs && elapsedMs < getWindowEndMs(trial),
  );
}
