import {
  finishTransaction,
  getActiveSubscriptions,
  getPendingTransactionsIOS,
  restorePurchases,
  type ActiveSubscription,
} from 'expo-iap';

import { toTimestamp } from '@/core/dates';
import { PRODUCT_IDS } from '@/domain/entitlement';

import { NO_SUBSCRIPTION, type StoreEntitlement } from './billing';
import type { StoreAccount, StoreClient } from './storeClient';

type Transaction = Pick<ActiveSubscription, 'productId' | 'expirationDateIOS' | 'renewalInfoIOS'>;

/** Includes the billing grace period, which expo-iap's `isActive` ignores. */
function getExpiryMs({ expirationDateIOS, renewalInfoIOS }: Transaction): number {
  return Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

function getPurchaseEntitlement(transaction: Transaction): StoreEntitlement {
  const expiresAt = toTimestamp(new Date(getExpiryMs(transaction)));
  return { pro: true, productId: transaction.productId, expiresAt };
}

function selectEntitlement(subscriptions: readonly ActiveSubscription[]): StoreEntitlement {
  const unexpired = subscriptions.find((subscription) => getExpiryMs(subscription) > Date.now());
  if (unexpired) return getPurchaseEntitlement(unexpired);

  // `renewalInfoIOS` is absent when its own request failed, so a grace period may still apply.
  const incomplete = subscriptions.find((subscription) => !subscription.renewalInfoIOS);
  if (incomplete) throw new Error(`renewalInfoIOS is missing for "${incomplete.productId}"`);
  return NO_SUBSCRIPTION;
}

async function finishPendingTransactions(): Promise<void> {
  const purchases = await getPendingTransactionsIOS();
  await Promise.all(purchases.map((purchase) => finishTransaction({ purchase })));
}

async function syncAccount(): Promise<StoreAccount> {
  // A failure must not withhold the entitlement. The next sync retries.
  void Promise.allSettled([finishPendingTransactions()]);
  // Unlike `getAvailablePurchases`, this lists a subscription that is in its grace period.
  const subscriptions = await getActiveSubscriptions([...PRODUCT_IDS]);
  // StoreKit does not list purchases that await approval.
  return { entitlement: selectEntitlement(subscriptions), hasPendingPurchase: false };
}

export const appStoreClient: StoreClient = {
  syncAccount,
  restorePurchases,
  createPurchaseRequest: (product) => ({ apple: { sku: product.id } }),
  getPurchaseEntitlement,
};
