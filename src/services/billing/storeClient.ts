import type { ProductSubscription, Purchase, RequestSubscriptionPropsByPlatforms } from 'expo-iap';

import type { StoreEntitlement } from './billing';

export interface StoreAccount {
  entitlement: StoreEntitlement;
  hasPendingPurchase: boolean;
}

/** The operations that differ between the App Store and Google Play. */
export interface StoreClient {
  /** Reads the signed-in account and finishes its unfinished transactions in the background. */
  syncAccount: () => Promise<StoreAccount>;
  /** Downloads the account's transactions after a sign-in prompt, where `syncAccount` does not. */
  restorePurchases?: () => Promise<void>;
  createPurchaseRequest: (product: ProductSubscription) => RequestSubscriptionPropsByPlatforms;
  /** Returns the entitlement that the paid `purchase` grants. */
  getPurchaseEntitlement: (purchase: Purchase) => StoreEntitlement;
}
