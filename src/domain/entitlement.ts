import * as v from 'valibot';

import { timestampSchema } from './fields';

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** A cached `pro` value holds until `expiresAt`. */
export function hasProAccess(entitlement: Entitlement, now: Date): boolean {
  const { pro, expiresAt } = entitlement;
  return pro && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}
