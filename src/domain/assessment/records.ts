import * as v from 'valibot';

import { categorySchema } from '../category';
import { countSchema, createIntegerSchema } from '../fields';

const scoreSchema = createIntegerSchema(0, 100);

export const INVALID_REASONS = [
  'no_responses',
  'anticipatory_responses',
  'pause_limit_exceeded',
  'same_position',
] as const;

const invalidReasonSchema = v.picklist(INVALID_REASONS);

const deltaLabelSchema = v.picklist(['up', 'down', 'about_same']);

/** In an invalid result, every nullable field is null. */
export const assessmentResultSchema = v.object({
  index: scoreSchema,
  sustained: scoreSchema,
  responseControl: scoreSchema,
  consistency: scoreSchema,
  distractor: scoreSchema,
  tracking: scoreSchema,
  strongest: v.nullable(categorySchema),
  practiceFocus: v.nullable(categorySchema),
  valid: v.boolean(),
  invalidReasons: v.array(invalidReasonSchema),
  deltaVsPrev: v.nullable(createIntegerSchema(-100, 100)),
  deltaLabel: v.nullable(deltaLabelSchema),
  familiarityFlag: v.boolean(),
  /** 0 for the first valid assessment, then 1, 2, 3… for valid weekly ones. */
  comparableIndex: v.nullable(countSchema),
});

export type AssessmentResult = v.InferOutput<typeof assessmentResultSchema>;
export type InvalidReason = v.InferOutput<typeof invalidReasonSchema>;
export type DeltaLabel = v.InferOutput<typeof deltaLabelSchema>;
