import { addDays } from 'date-fns/addDays';

import { toTimestamp } from '@/core/dates';
import type { Billing, StoreEntitlement } from '@/services/billing/billing';

export interface FakeBilling extends Billing {
  /** Gives the store account an active subscription. */
  activateSubscription: () => void;
  expireSubscription: () => void;
}

const NO_SUBSCRIPTION: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

export function createFakeBilling(): FakeBilling {
  let entitlement = NO_SUBSCRIPTION;
  return {
    getEntitlement: () => Promise.resolve(entitlement),
    activateSubscription() {
      const expiresAt = toTimestamp(addDays(new Date(), 30));
      entitlement = { pro: true, productId: 'fovea_pro_monthly', expiresAt };
    },
    expireSubscription() {
      entitlement = NO_SUBSCRIPTION;
    },
  };
}
