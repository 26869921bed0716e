import * as v from 'valibot';

import { countSchema } from './fields';
import { drillIdSchema } from './practice/records';

export const trialEventSchema = v.object({
  /** The three assessment tasks share their ids with the free drills. */
  task: drillIdSchema,
  stimulusType: v.string(),
  /** Unpaused time from the start of the task. */
  onsetMs: countSchema,
  /** Time from the onset, or null without a response. */
  responseMs: v.nullable(countSchema),
  correct: v.boolean(),
});

/** One graded trial. The id of its session is part of the storage key. */
export type TrialEvent = v.InferOutput<typeof trialEventSchema>;

export function getResponseTimes(trials: readonly TrialEvent[]): number[] {
  return trials.flatMap((trial) => trial.responseMs ?? []);
}

export function getCorrectResponseTimes(trials: readonly TrialEvent[]): number[] {
  return getResponseTimes(trials.filter((trial) => trial.correct));
}
