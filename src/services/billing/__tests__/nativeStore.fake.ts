import { EventEmitter } from 'node:events';

import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { NOW } from '@test/builders';

const nativeEvents = new EventEmitter();
let transactionCount = 0;

/** The replies of an online store whose account owns nothing and whose payment sheet stays open. */
const DEFAULT_METHODS = {
  addListener(eventName, listener) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  },
  initConnection: async () => true,
  fetchProducts: async () => [
    buildProduct('fovea_pro_monthly', '4,99 €'),
    buildProduct('fovea_pro_annual', '29,99 €'),
  ],
  requestPurchase: () => new Promise(() => undefined),
  getAvailableItems: async () => [],
  getActiveSubscriptions: async () => [],
  getPendingTransactionsIOS: async () => [],
  finishTransaction: async () => true,
  syncIOS: async () => true,
  acknowledgePurchaseAndroid: async () => ({ responseCode: 0 }),
  deepLinkToSubscriptionsAndroid: async () => null,
};

/** Stands in for expo-iap's native module, so that the library's real JavaScript runs. */
export const nativeStore = Object.fromEntries(
  Object.keys(DEFAULT_METHODS).map((methodName) => [methodName, jest.fn()]),
);

export function buildProduct(id, displayPrice, overrides = {}) {
  const basePlan = { id: 'base', basePlanIdAndroid: 'base', offerTokenAndroid: `${id}-base-token` };
  const subscriptionOffers = Platform.OS === 'android' ? [basePlan] : [];
  return {
    id,
    displayPrice,
    type: 'subs',
    platform: Platform.OS,
    subscriptionOffers,
    ...overrides,
  };
}

/** A paid monthly purchase made at NOW, in the shape of the current platform. */
export function buildPurchase(overrides = {}) {
  const id = String((transactionCount += 1));
  const platformFields =
    Platform.OS === 'ios'
      ? {
          store: 'apple',
          expirationDateIOS: new Date(2027, 1, 9, 9, 41).getTime(),
          renewalInfoIOS: { willAutoRenew: true },
        }
      : { store: 'google', isAcknowledgedAndroid: false };
  return {
    id,
    transactionId: id,
    productId: 'fovea_pro_monthly',
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    transactionDate: NOW.getTime(),
    quantity: 1,
    isAutoRenewing: true,
    ...platformFields,
    ...overrides,
  };
}

/** Both native modules put the details of a store error in the rejection's message. */
export function buildNativeError(code) {
  const envelope = JSON.stringify({ code, message: code, platform: Platform.OS });
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${envelope}`), { code });
}

export function emitPurchase(purchase) {
  nativeEvents.emit('purchase-updated', purchase);
}

export function emitPurchaseError(error) {
  nativeEvents.emit('purchase-error', error);
}

export function countEventListeners() {
  return (
    nativeEvents.listenerCount('purchase-updated') + nativeEvents.listenerCount('purchase-error')
  );
}

export function setOwnedPurchases(purchases) {
  nativeStore.getAvailableItems.mockResolvedValue(purchases);
  nativeStore.getActiveSubscriptions.mockResolvedValue(purchases);
}

/** Both platforms emit the purchase and also reply with it. */
export function setSheetPurchase(purchase) {
  nativeStore.requestPurchase.mockImplementation(async () => {
    emitPurchase(purchase);
    return Platform.OS === 'ios' ? purchase : [purchase];
  });
}

/** Both platforms emit the error and also reject with it. */
export function setSheetError(code) {
  nativeStore.requestPurchase.mockImplementation(async () => {
    emitPurchaseError({ code, message: code, productId: 'fovea_pro_monthly' });
    throw buildNativeError(code);
  });
}

export function setInternetReachable(isInternetReachable) {
  getNetworkStateAsync.mockResolvedValue({ isConnected: isInternetReachable, isInternetReachable });
}

/** Installs the stand-in as the store of `platform`, with its default replies. */
export function installNativeStore(platform) {
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', platform);
  setInternetReachable(true);
  nativeEvents.removeAllListeners();

  for (const [methodName, method] of Object.entries(DEFAULT_METHODS)) {
    nativeStore[methodName].mockReset().mockImplementation(method);
  }
  globalThis.expo.modules.ExpoIap = nativeStore;
}
