import type { Category } from '../category';
import type { DrillId } from './records';

/** The category that each drill mainly exercises. */
export const DRILL_CATEGORIES: Record<DrillId, Category> = {
  signal: 'sustained',
  interference: 'distractor',
  tracking: 'tracking',
  holdTheLine: 'responseControl',
  drift: 'sustained',
  bait: 'distractor',
  wait: 'responseControl',
  metronome: 'consistency',
  sequence: 'tracking',
  feed: 'distractor',
};

/** The drills suggested for each category, most relevant first. Each list has a free drill. */
export const CATEGORY_DRILLS: Record<Category, readonly DrillId[]> = {
  sustained: ['drift', 'signal'],
  responseControl: ['holdTheLine', 'wait', 'signal'],
  consistency: ['metronome', 'wait', 'signal'],
  distractor: ['bait', 'feed', 'interference'],
  tracking: ['tracking', 'sequence'],
};

/** The drills that have non-target trials. */
export const DECOY_DRILL_IDS: readonly DrillId[] = ['signal', 'holdTheLine', 'drift', 'feed'];

const FREE_DRILL_IDS: readonly DrillId[] = ['signal', 'interference', 'tracking'];

export function isProDrill(drillId: DrillId): boolean {
  return !FREE_DRILL_IDS.includes(drillId);
}

export function isDrillLocked(drillId: DrillId, hasPro: boolean): boolean {
  return isProDrill(drillId) && !hasPro;
}

/** Returns the most relevant drill for `category` that the user can play. */
export function findPlayableDrill(category: Category, hasPro: boolean): DrillId {
  const drillId = CATEGORY_DRILLS[category].find((id) => !isDrillLocked(id, hasPro));
  if (!drillId) throw new Error(`category "${category}" has no free drill`);
  return drillId;
}
