import type { ComponentType } from 'react';

import type { Category } from '@/domain/category';

import type { CategoryChartProps } from './chartProps';
import { ConsistencyChart } from './ConsistencyChart';
import { DistractorChart } from './DistractorChart';
import { ResponseControlChart } from './ResponseControlChart';
import { SustainedChart } from './SustainedChart';
import { TrackingChart } from './TrackingChart';

export const CATEGORY_CHARTS: Record<Category, ComponentType<CategoryChartProps>> = {
  sustained: SustainedChart,
  responseControl: ResponseControlChart,
  consistency: ConsistencyChart,
  distractor: DistractorChart,
  tracking: TrackingChart,
};
