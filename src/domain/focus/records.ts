import * as v from 'valibot';

import { countSchema, sessionIdSchema, timestampSchema } from '../fields';
import { getTaskNameError } from './taskName';

export const FOCUS_LENGTHS_MIN = [10, 25, 45, 90] as const;
export const AMBIENCES = ['none', 'brown', 'rain', 'deepfield'] as const;

const focusPlanSchema = v.object({
  taskName: v.custom<string>(
    (value) => typeof value === 'string' && getTaskNameError(value) === null,
  ),
  plannedMin: v.picklist(FOCUS_LENGTHS_MIN),
  ambience: v.picklist(AMBIENCES),
});

export const focusResultSchema = v.object({
  ...focusPlanSchema.entries,
  actualSec: countSchema,
  pausedSec: countSchema,
});

const countdownSchema = v.object({
  plannedMs: countSchema,
  /** The epoch time at which the countdown reaches 0. Resuming moves it by the pause. */
  endsAtMs: countSchema,
  /** The epoch time at which the current pause began, or null while running. */
  pausedAtMs: v.nullable(countSchema),
  /** The total duration of the pauses that have ended. */
  pausedMs: countSchema,
});

/** The running session, stored so that the next launch can save it after the process is killed. */
export const activeFocusSchema = v.object({
  ...focusPlanSchema.entries,
  sessionId: sessionIdSchema,
  startedAt: timestampSchema,
  countdown: countdownSchema,
});

export type Ambience = (typeof AMBIENCES)[number];
export type FocusLengthMin = (typeof FOCUS_LENGTHS_MIN)[number];
export type FocusPlan = v.InferOutput<typeof focusPlanSchema>;
export type Countdown = v.InferOutput<typeof countdownSchema>;
export type ActiveFocus = v.InferOutput<typeof activeFocusSchema>;
