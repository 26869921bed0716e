import * as v from 'valibot';

/** In display order, which also resolves ties. */
export const CATEGORIES = [
  'sustained',
  'responseControl',
  'consistency',
  'distractor',
  'tracking',
] as const;

export const categorySchema = v.picklist(CATEGORIES);

export type Category = v.InferOutput<typeof categorySchema>;

export type CategoryScores = Record<Category, number>;
