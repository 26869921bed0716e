import {
  ErrorCode,
  finishTransaction,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';

import type { PurchaseResult } from './billing';
import type { StoreClient } from './storeClient';

function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/**
 * Settles with the first of the event and the reply, because either can be missing: iOS emits no
 * event for a transaction that it has emitted before, and Android sends no reply for a purchase
 * dated before the request, as happens when the device clock is ahead.
 */
function waitForPurchase(client: StoreClient, product: ProductSubscription): Promise<Purchase> {
  const eventSubscriptions: { remove: () => void }[] = [];

  return new Promise<Purchase>((resolve, reject) => {
    eventSubscriptions.push(
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === product.id) resolve(purchase);
      }),
      purchaseErrorListener((error) => {
        if (error.productId === product.id) reject(error);
      }),
    );
    requestPurchase({ type: 'subs', request: client.createPurchaseRequest(product) }).then(
      (reply) => {
        const [purchase] = [reply].flat();
        if (purchase) resolve(purchase);
      },
      reject,
    );
  }).finally(() => eventSubscriptions.forEach((subscription) => subscription.remove()));
}

/** Shows the store's payment sheet for `product`, with no timeout. */
export async function showPaymentSheet(
  client: StoreClient,
  product: ProductSubscription,
): Promise<PurchaseResult> {
  try {
    const purchase = await waitForPurchase(client, product);
    if (purchase.purchaseState !== 'purchased') return { status: 'pending' };

    // The user has paid, so a failure must not fail the purchase. The next sync retries.
    void Promise.allSettled([finishTransaction({ purchase })]);
    return { status: 'purchased', entitlement: client.getPurchaseEntitlement(purchase) };
  } catch (error) {
    if (hasErrorCode(error, ErrorCode.UserCancelled)) return { status: 'cancelled' };
    if (hasErrorCode(error, ErrorCode.DeferredPayment)) return { status: 'pending' };
    throw error;
  }
}
