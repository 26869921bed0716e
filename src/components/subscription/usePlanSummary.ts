import { isProductId } from '@/domain/entitlement';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useEntitlementStore } from '@/state/StoresContext';

import { PLAN_CONTENT } from '../content/plans';

/** Describes the active subscription: "Annual · this period ends Jan 9, 2028". */
export function usePlanSummary(): string {
  const productId = useEntitlementStore((state) => state.entitlement?.productId ?? null);
  const expiresAt = useEntitlementStore((state) => state.entitlement?.expiresAt ?? null);
  const { formatDateWithYear } = useDateFormatter();

  const planName = isProductId(productId) ? PLAN_CONTENT[productId].name : 'Subscribed';
  if (expiresAt === null) return planName;
  return `${planName} · this period ends ${formatDateWithYear(new Date(expiresAt))}`;
}
