import { getItemAt } from '@/core/array';

import type { TrialEvent } from '../trial';
import {
  hasPauseBetween,
  type Presentation,
  type TaskOutcome,
  type TaskRecording,
  type TouchSample,
} from './recording';
import { getWindowEndMs, type ScheduledTrial } from './schedule';

export interface TrialWindow<Trial> {
  trial: Trial;
  presentation: Presentation;
  /** The touch-downs that were made while the window was open. */
  touches: TouchSample[];
}

export interface GradedTrial<Trial = ScheduledTrial> {
  trial: Trial;
  presentation: Presentation;
  response: TouchSample | undefined;
  correct: boolean;
}

/** Assigns touches to the presented trials by timestamp, so that late delivery changes nothing. */
export function matchTouches<Trial extends ScheduledTrial>(
  trials: readonly Trial[],
  recording: TaskRecording,
): TrialWindow<Trial>[] {
  const { presentations, touches } = recording;

  function getEndTimestamp(trial: Trial, current: Presentation, next?: Presentation): number {
    // Where a window ends at the next onset, a late frame must leave neither a gap nor an overlap.
    const endsAtNextOnset =
      next !== undefined &&
      getItemAt(trials, next.trialIndex).onsetMs === getWindowEndMs(trial) &&
      !hasPauseBetween(recording, current.timestamp, next.timestamp);
    return endsAtNextOnset ? next.timestamp : current.timestamp + trial.windowMs;
  }

  return presentations.map((presentation, index) => {
    const trial = getItemAt(trials, presentation.trialIndex);
    const endTimestamp = getEndTimestamp(trial, presentation, presentations[index + 1]);
    const isInWindow = ({ timestamp }: TouchSample): boolean =>
      timestamp >= presentation.timestamp && timestamp < endTimestamp;
    return { trial, presentation, touches: touches.filter(isInWindow) };
  });
}

export function toTaskOutcome(
  task: TrialEvent['task'],
  gradedTrials: readonly GradedTrial<{ stimulusType: string }>[],
): TaskOutcome {
  return {
    trials: gradedTrials.map(({ trial, presentation, response, correct }) => ({
      task,
      stimulusType: trial.stimulusType,
      onsetMs: Math.round(presentation.activeMs),
      responseMs: response ? Math.round(response.timestamp - presentation.timestamp) : null,
      correct,
    })),
    responsePoints: gradedTrials.flatMap(({ response }) => response ?? []),
  };
}
