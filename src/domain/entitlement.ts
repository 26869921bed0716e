import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import * as v from 'valibot';

import { timestampSchema } from './fields';

/** The subscriptions' ids in both stores, in display order. */
export const PRODUCT_IDS = ['fovea_pro_annual', 'fovea_pro_monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

const PERIOD_MONTHS: Record<ProductId, number> = { fovea_pro_annual: 12, fovea_pro_monthly: 1 };

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** `unconfirmed`: `expiresAt` has passed, and the store has reported neither a renewal nor an end. */
export type SubscriptionStatus = 'free' | 'active' | 'unconfirmed';

export function isProductId(value: string | null): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}

/** A cached `pro` value holds until `expiresAt`. */
export function hasProAccess(entitlement: Entitlement, now: Date): boolean {
  const { pro, expiresAt } = entitlement;
  return pro && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  now: Date,
): SubscriptionStatus {
  if (!entitlement?.pro) return 'free';
  return hasProAccess(entitlement, now) ? 'active' : 'unconfirmed';
}

/** Returns the first renewal after `now` of a subscription that started at `purchasedAt`. */
export function getNextRenewalDate(productId: ProductId, purchasedAt: Date, now: Date): Date {
  const periodMonths = PERIOD_MONTHS[productId];
  const elapsedMonths = differenceInCalendarMonths(now, purchasedAt);
  const periodCount = Math.max(1, Math.floor(elapsedMonths / periodMonths));
  const renewalDate = addMonths(purchasedAt, periodCount * periodMonths);
  return renewalDate > now ? renewalDate : addMonths(purchasedAt, (periodCount + 1) * periodMonths);
}
