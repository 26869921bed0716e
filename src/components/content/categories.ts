import { COST_MS_PER_POINT, POINTS_PER_UNIT_VARIATION } from '@/domain/assessment/measures';
import type { Category } from '@/domain/category';

import type { IconName } from '../Icon';

interface CategoryContent {
  name: string;
  /** One line. */
  summary: string;
  explanation: string;
  formula: string;
  /** Defines the statistic that the formula names in plain words. */
  definition?: string;
  icon: IconName;
}

export const CATEGORY_CONTENT: Record<Category, CategoryContent> = {
  sustained: {
    name: 'Sustained Attention',
    summary: 'Catching signals from start to finish.',
    explanation: 'How many closed rings you caught, and whether you kept it up to the end.',
    formula:
      'Share caught in the last third\n÷ share caught in the first third\n× share caught overall × 100',
    icon: 'eye-outline',
  },
  responseControl: {
    name: 'Response Control',
    summary: 'Holding back when it’s a decoy.',
    explanation:
      'Most rings need a tap, so tapping becomes a habit. This is how often you held back when the ring had a gap.',
    formula: '(1 − share of decoys tapped) × 100',
    icon: 'hand-left-outline',
  },
  consistency: {
    name: 'Consistency',
    summary: 'How even your reaction times were.',
    explanation: 'How even your reaction times were. Steady counts here, not fast.',
    formula: `100 − (spread ÷ average time) × ${POINTS_PER_UNIT_VARIATION}`,
    definition:
      'Spread is the standard deviation of your correct reaction times. Signal Watch and Interference are measured separately, then averaged.',
    icon: 'pulse',
  },
  distractor: {
    name: 'Distractor Handling',
    summary: 'Ignoring arrows that point the wrong way.',
    explanation:
      'How little the outer arrows slowed you down when they pointed the other way, and how often you answered correctly.',
    formula: `(100 − slowdown in ms ÷ ${COST_MS_PER_POINT})\n× share of correct answers`,
    definition:
      'The slowdown compares your typical, or median, correct answers, so one stray tap barely moves it.',
    icon: 'swap-horizontal',
  },
  tracking: {
    name: 'Object Tracking',
    summary: 'Following several moving dots at once.',
    explanation:
      'How many of the marked dots you could still pick out once they had stopped moving.',
    formula: 'Share of marked dots found × 100',
    icon: 'locate',
  },
};
