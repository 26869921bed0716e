import type { Category } from '@/domain/category';

import type { IconName } from '../Icon';

interface CategoryContent {
  name: string;
  summary: string;
  icon: IconName;
}

export const CATEGORY_CONTENT: Record<Category, CategoryContent> = {
  sustained: {
    name: 'Sustained Attention',
    summary: 'Catching signals from start to finish.',
    icon: 'eye-outline',
  },
  responseControl: {
    name: 'Response Control',
    summary: 'Holding back when it’s a decoy.',
    icon: 'hand-left-outline',
  },
  consistency: {
    name: 'Consistency',
    summary: 'How even your reaction times were.',
    icon: 'pulse',
  },
  distractor: {
    name: 'Distractor Handling',
    summary: 'Ignoring arrows that point the wrong way.',
    icon: 'swap-horizontal',
  },
  tracking: {
    name: 'Object Tracking',
    summary: 'Following several moving shapes at once.',
    icon: 'locate',
  },
};
