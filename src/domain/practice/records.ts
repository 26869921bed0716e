import * as v from 'valibot';

import { categorySchema } from '../category';
import { countSchema, createIntegerSchema, ratioSchema } from '../fields';

export const DRILL_IDS = [
  'signal',
  'interference',
  'tracking',
  'holdTheLine',
  'drift',
  'bait',
  'wait',
  'metronome',
  'sequence',
  'feed',
] as const;

export const CIRCUIT_LENGTHS = ['quick', 'standard', 'extended'] as const;

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;

export const drillIdSchema = v.picklist(DRILL_IDS);
export const circuitLengthSchema = v.picklist(CIRCUIT_LENGTHS);

const levelSchema = createIntegerSchema(MIN_LEVEL, MAX_LEVEL);

export const drillRunSchema = v.object({
  drillId: drillIdSchema,
  accuracy: ratioSchema,
  /** Mean correct reaction time; for Metronome, mean timing error. Null without a response. */
  meanResponseMs: v.nullable(countSchema),
  /** Responses that were made and were incorrect. */
  errorCount: countSchema,
  levelBefore: levelSchema,
  levelAfter: levelSchema,
});

export const circuitSchema = v.object({
  length: circuitLengthSchema,
  /** The planned drills, in order. */
  drillIds: v.array(drillIdSchema),
  /** Null for a balanced circuit. */
  targetCategory: v.nullable(categorySchema),
  /** The drills finished so far. */
  runs: v.array(drillRunSchema),
});

export type DrillId = v.InferOutput<typeof drillIdSchema>;
export type DrillRun = v.InferOutput<typeof drillRunSchema>;
export type CircuitLength = v.InferOutput<typeof circuitLengthSchema>;
