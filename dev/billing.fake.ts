import { addDays } from 'date-fns/addDays';

import { toTimestamp } from '@/core/dates';
import { getNextRenewalDate, type ProductId } from '@/domain/entitlement';
import {
  NO_SUBSCRIPTION,
  type Billing,
  type Product,
  type StoreEntitlement,
} from '@/services/billing/billing';
import { applyBillingTimeout } from '@/services/billing/billingTimeout';

/** `cancel`, `pending` and `decline` affect only purchases. */
export const BILLING_MODES = [
  'succeed',
  'cancel',
  'pending',
  'decline',
  'timeout',
  'offline',
  'no-products',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  /** The product of every payment sheet that was shown, in order. */
  readonly requestedProductIds: readonly ProductId[];
  /** The product of every subscription page that was opened, in order. */
  readonly managedProductIds: readonly (string | null)[];
  getMode: () => BillingMode;
  setMode: (mode: BillingMode) => void;
  /** Sets how long the user stays in the payment sheet or the sign-in prompt. */
  setSheetDuration: (durationMs: number) => void;
  /** Gives the store account an active subscription. The app sees it at its next check. */
  activateSubscription: () => void;
  /** Ends the store account's subscription. The app sees it at its next check. */
  expireSubscription: () => void;
  /** Completes the pending purchase, if there is one, and notifies the purchase listeners. */
  approvePendingPurchase: () => void;
  notifyPurchaseListeners: () => void;
}

const PRODUCTS: Product[] = [
  { productId: 'fovea_pro_annual', displayPrice: '$29.99' },
  { productId: 'fovea_pro_monthly', displayPrice: '$4.99' },
];

export function createFakeBilling(): FakeBilling {
  const requestedProductIds: ProductId[] = [];
  const managedProductIds: (string | null)[] = [];
  const purchaseListeners: (() => void)[] = [];
  let mode: BillingMode = 'succeed';
  let sheetDurationMs = 0;
  let subscription: { productId: ProductId; expiryDate: Date } | null = null;
  let pendingProductId: ProductId | null = null;

  function connectToStore(): Promise<void> {
    if (mode === 'offline') return Promise.reject(new Error('simulated billing mode "offline"'));
    return mode === 'timeout' ? new Promise(() => undefined) : Promise.resolve();
  }

  async function waitForSheet(): Promise<void> {
    if (sheetDurationMs > 0) await new Promise((resolve) => setTimeout(resolve, sheetDurationMs));
  }

  function readEntitlement(): StoreEntitlement {
    if (!subscription || subscription.expiryDate <= new Date()) return NO_SUBSCRIPTION;
    const { productId, expiryDate } = subscription;
    return { pro: true, productId, expiresAt: toTimestamp(expiryDate) };
  }

  function startSubscription(productId: ProductId): void {
    const now = new Date();
    subscription = { productId, expiryDate: getNextRenewalDate(productId, now, now) };
    pendingProductId = null;
  }

  function notifyPurchaseListeners(): void {
    purchaseListeners.forEach((listener) => listener());
  }

  return {
    async getProducts() {
      await connectToStore();
      return mode === 'no-products' ? [] : PRODUCTS;
    },
    async purchase(productId) {
      await applyBillingTimeout(connectToStore());
      requestedProductIds.push(productId);
      await waitForSheet();
      if (mode === 'decline') throw new Error('simulated billing mode "decline"');
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode === 'pending') {
        pendingProductId = productId;
        return { status: 'pending' };
      }
      startSubscription(productId);
      return { status: 'purchased', entitlement: readEntitlement() };
    },
    async restore() {
      await applyBillingTimeout(connectToStore());
      await waitForSheet();
      return readEntitlement();
    },
    getEntitlement: () => connectToStore().then(readEntitlement),
    addPurchaseListener(listener) {
      purchaseListeners.push(listener);
    },
    async openSubscriptionPage(productId) {
      await applyBillingTimeout(connectToStore());
      managedProductIds.push(productId);
    },

    requestedProductIds,
    managedProductIds,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setSheetDuration(durationMs) {
      sheetDurationMs = durationMs;
    },
    activateSubscription() {
      subscription = { productId: 'fovea_pro_monthly', expiryDate: addDays(new Date(), 30) };
    },
    expireSubscription() {
      subscription = null;
    },
    approvePendingPurchase() {
      if (pendingProductId === null) return;
      startSubscription(pendingProductId);
      notifyPurchaseListeners();
    },
    notifyPurchaseListeners,
  };
}
