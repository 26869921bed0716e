import * as v from 'valibot';

import { countSchema, sessionIdSchema, timestampSchema } from '../fields';

export const FOCUS_LENGTHS_MIN = [10, 25, 45, 90] as const;
export const AMBIENCES = ['none', 'brown', 'rain', 'deepfield'] as const;
export const MAX_TASK_NAME_LENGTH = 80;

const focusPlanSchema = v.object({
  taskName: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((taskName) => Array.from(taskName).length <= MAX_TASK_NAME_LENGTH),
  ),
  plannedMin: v.picklist(FOCUS_LENGTHS_MIN),
  ambience: v.picklist(AMBIENCES),
});

export const focusResultSchema = v.object({
  ...focusPlanSchema.entries,
  actualSec: countSchema,
  pausedSec: countSchema,
});

/** The running session, stored so that the next launch can save it after the process is killed. */
export const activeFocusSchema = v.object({
  ...focusPlanSchema.entries,
  sessionId: sessionIdSchema,
  startedAt: timestampSchema,
});

export type Ambience = (typeof AMBIENCES)[number];
export type ActiveFocus = v.InferOutput<typeof activeFocusSchema>;
