import {
  finishTransaction,
  getAvailablePurchases,
  type ProductSubscription,
  type PurchaseAndroid,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';

import { toTimestamp } from '@/core/dates';
import { getNextRenewalDate, isProductId } from '@/domain/entitlement';

import { NO_SUBSCRIPTION, type StoreEntitlement } from './billing';
import type { StoreAccount, StoreClient } from './storeClient';

/**
 * Google Play reports no expiry, and `transactionDate` does not change at a renewal. It lists a
 * purchase for as long as that grants access, so a listed purchase holds until its next renewal.
 */
function getPurchaseEntitlement({ productId, transactionDate }: PurchaseAndroid): StoreEntitlement {
  if (!isProductId(productId)) return NO_SUBSCRIPTION;
  const renewalDate = getNextRenewalDate(productId, new Date(transactionDate), new Date());
  return { pro: true, productId, expiresAt: toTimestamp(renewalDate) };
}

async function syncAccount(): Promise<StoreAccount> {
  const purchases: PurchaseAndroid[] = await getAvailablePurchases();
  const paidPurchases = purchases.filter((purchase) => purchase.purchaseState === 'purchased');

  // Google refunds a purchase that stays unacknowledged for three days. A failure must not
  // withhold the entitlement. The next sync retries.
  void Promise.allSettled(
    paidPurchases
      .filter((purchase) => !purchase.isAcknowledgedAndroid)
      .map((purchase) => finishTransaction({ purchase })),
  );

  return {
    entitlement:
      paidPurchases.map(getPurchaseEntitlement).find(({ pro }) => pro) ?? NO_SUBSCRIPTION,
    hasPendingPurchase: purchases.some((purchase) => purchase.purchaseState === 'pending'),
  };
}

/** Selects the base plan, whose price the paywall shows. A promotional offer has its own `id`. */
function createPurchaseRequest(product: ProductSubscription): RequestSubscriptionPropsByPlatforms {
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid,
  );
  const offerToken = basePlan?.offerTokenAndroid;
  if (!offerToken) throw new Error(`product "${product.id}" has no base plan offer`);
  return { google: { skus: [product.id], subscriptionOffers: [{ sku: product.id, offerToken }] } };
}

export const googlePlayClient: StoreClient = {
  syncAccount,
  createPurchaseRequest,
  getPurchaseEntitlement,
};
