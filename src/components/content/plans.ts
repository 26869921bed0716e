import type { ProductId } from '@/domain/entitlement';

interface PlanContent {
  name: string;
  billingNote: string;
  /** Follows a price: "$4.99 a month". */
  priceSuffix: string;
}

export const PLAN_CONTENT: Record<ProductId, PlanContent> = {
  fovea_pro_annual: { name: 'Annual', billingNote: 'Billed once a year', priceSuffix: 'a year' },
  fovea_pro_monthly: { name: 'Monthly', billingNote: 'Billed every month', priceSuffix: 'a month' },
};

/** Returns the screen reader label of a control that needs Pro while `isLocked`. */
export function formatLockedLabel(label: string, isLocked: boolean): string {
  return isLocked ? `${label}, needs Fovea Pro` : label;
}
