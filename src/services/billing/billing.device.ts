import {
  deepLinkToSubscriptions,
  fetchProducts,
  initConnection,
  purchaseUpdatedListener,
  type ProductSubscription,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/core/dates';
import { PRODUCT_IDS } from '@/domain/entitlement';

import { appStoreClient } from './appStore.device';
import type { Billing, StoreEntitlement } from './billing';
import { applyBillingTimeout } from './billingTimeout';
import { googlePlayClient } from './googlePlay.device';
import { showPaymentSheet } from './paymentSheet.device';
import type { StoreAccount } from './storeClient';

/** How long a new purchase may take to appear in the store's list of purchases. */
const PURCHASE_PROPAGATION_MS = MINUTE_MS;

/** Precedes every request. `initConnection` is idempotent and reopens a dropped connection. */
async function connectToStore(): Promise<void> {
  // Offline, a store answers from its cache, where an empty list does not mean "not subscribed".
  const { isInternetReachable } = await getNetworkStateAsync();
  if (isInternetReachable === false) throw new Error('store unreachable: the device is offline');
  // iOS returns false when purchases are restricted on the device.
  if (!(await initConnection()))
    throw new Error('store unavailable: initConnection returned false');
}

async function fetchProductsOnSale(): Promise<Map<string, ProductSubscription>> {
  const products = await fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' });
  const productsById = new Map<string, ProductSubscription>();
  for (const product of products ?? []) {
    // Google Play returns a placeholder with an empty price for a product that it cannot sell.
    if (product.type === 'subs' && product.displayPrice !== '')
      productsById.set(product.id, product);
  }
  return productsById;
}

export function createDeviceBilling(): Billing {
  const client = Platform.OS === 'ios' ? appStoreClient : googlePlayClient;
  let lastPurchase: { entitlement: StoreEntitlement; completedAtMs: number } | null = null;

  async function loadAccount(): Promise<StoreAccount> {
    await connectToStore();
    const account = await client.syncAccount();
    if (account.entitlement.pro || !lastPurchase) return account;

    const isPropagating = Date.now() - lastPurchase.completedAtMs < PURCHASE_PROPAGATION_MS;
    return isPropagating ? { ...account, entitlement: lastPurchase.entitlement } : account;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const { entitlement } = await loadAccount();
    return entitlement;
  }

  return {
    getEntitlement,

    async getProducts() {
      await connectToStore();
      const productsById = await fetchProductsOnSale();
      return PRODUCT_IDS.flatMap((productId) => {
        const product = productsById.get(productId);
        return product ? [{ productId, displayPrice: product.displayPrice }] : [];
      });
    },

    async purchase(productId) {
      // Google Play would bill a second plan in addition to one that the account already has.
      const { entitlement, hasPendingPurchase } = await applyBillingTimeout(loadAccount());
      if (entitlement.pro) return { status: 'purchased', entitlement };
      if (hasPendingPurchase) return { status: 'pending' };

      const productsById = await applyBillingTimeout(fetchProductsOnSale());
      const product = productsById.get(productId);
      if (!product) throw new Error(`product "${productId}" is not on sale`);

      const result = await showPaymentSheet(client, product);
      if (result.status === 'purchased') {
        lastPurchase = { entitlement: result.entitlement, completedAtMs: Date.now() };
      }
      return result;
    },

    async restore() {
      await applyBillingTimeout(connectToStore());
      await client.restorePurchases?.();
      return applyBillingTimeout(getEntitlement());
    },

    addPurchaseListener(listener) {
      purchaseUpdatedListener(() => listener());
    },

    openSubscriptionPage: (productId) => deepLinkToSubscriptions({ skuAndroid: productId }),
  };
}
