import { CATEGORY_CONTENT } from '@/components/content/categories';
import type { IconName } from '@/components/Icon';
import { CATEGORIES } from '@/domain/category';
import type { ColorName } from '@/theme/themes';

/** The fields of an assessment result that the chart can plot. */
export const METRICS = ['index', ...CATEGORIES] as const;

export type Metric = (typeof METRICS)[number];

interface MetricContent {
  name: string;
  icon: IconName;
  color: ColorName;
}

export function getMetricContent(metric: Metric): MetricContent {
  if (metric === 'index') return { name: 'Attention Index', icon: 'analytics', color: 'primary' };
  return { ...CATEGORY_CONTENT[metric], color: metric };
}
