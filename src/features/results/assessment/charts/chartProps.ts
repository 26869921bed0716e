import type { TrialEvent } from '@/domain/trial';
import type { ColorName } from '@/theme/themes';

export interface CategoryChartProps {
  /** Every trial of one assessment. */
  trials: readonly TrialEvent[];
  color: ColorName;
}
