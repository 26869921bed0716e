import { formatPercent } from '@/core/format';
import { getLevelOutcome, type LevelOutcome } from '@/domain/practice/outcome';
import { LEVEL_DOWN_ACCURACY, LEVEL_UP_ACCURACY } from '@/domain/practice/progress';
import type { DrillRun } from '@/domain/practice/records';

export const LEVEL_UP_PERCENT = formatPercent(LEVEL_UP_ACCURACY);
export const LEVEL_DOWN_PERCENT = formatPercent(LEVEL_DOWN_ACCURACY);

const LEVEL_REASONS: Record<LevelOutcome, string> = {
  levelUp: `Accuracy ≥${LEVEL_UP_PERCENT} twice → level up`,
  levelDown: `Accuracy under ${LEVEL_DOWN_PERCENT} twice → level down`,
  levelUpPending: `Reach ${LEVEL_UP_PERCENT} once more to level up`,
  levelDownPending: `Reach ${LEVEL_DOWN_PERCENT} next run to keep this level`,
  atMaxLevel: `Accuracy ≥${LEVEL_DOWN_PERCENT} keeps the highest level`,
  atMinLevel: `Under ${LEVEL_DOWN_PERCENT}, but there is no lower level`,
  stable: `${LEVEL_UP_PERCENT} twice in a row levels you up`,
};

/** Returns why `run` changed the level or left it unchanged. */
export function describeLevelReason(run: DrillRun): string {
  return LEVEL_REASONS[getLevelOutcome(run)];
}

/** Returns `before → after`, or the single value when both are equal. */
export function formatChange<Value extends string | number>(before: Value, after: Value): string {
  return before === after ? String(after) : `${before} → ${after}`;
}
