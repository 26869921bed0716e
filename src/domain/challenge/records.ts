import * as v from 'valibot';

import { countSchema, createIntegerSchema, createPatternSchema } from '../fields';

export const CELL_COUNT = 10;

export const CELL_SYMBOLS = { hit: '■', miss: '□', falseTap: '✕' } as const;

export const challengeResultSchema = v.object({
  seed: countSchema,
  /** One of CELL_SYMBOLS for each cell. */
  grid: createPatternSchema(/^[■□✕]{10}$/, 'ten cell symbols'),
  hits: createIntegerSchema(0, CELL_COUNT),
  falseTaps: createIntegerSchema(0, CELL_COUNT),
});

export const dailyResultSchema = v.object({
  dateKey: createPatternSchema(v.ISO_DATE_REGEX, 'a date as YYYY-MM-DD'),
  ...challengeResultSchema.entries,
});

export type ChallengeResult = v.InferOutput<typeof challengeResultSchema>;
