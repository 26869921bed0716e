import type { Entitlement, ProductId } from '@/domain/entitlement';

export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

export const NO_SUBSCRIPTION: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

export interface Product {
  productId: ProductId;
  /** The price of one period, in the store account's currency and format. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  /** The payment awaits approval. Its completion is reported to the purchase listeners. */
  | { status: 'pending' };

/** The app store's billing. Every request rejects when the store is unreachable or refuses it. */
export interface Billing {
  /** Resolves to the products on sale, in the order of PRODUCT_IDS. */
  getProducts: () => Promise<Product[]>;
  /** Stays unsettled for as long as the user keeps the store's payment sheet open. */
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Stays unsettled for as long as the user keeps the store's sign-in prompt open. */
  restore: () => Promise<StoreEntitlement>;
  getEntitlement: () => Promise<StoreEntitlement>;
  /** Calls `listener` when the store reports a transaction, such as a renewal or an approval. */
  addPurchaseListener: (listener: () => void) => void;
  /** Opens the store's page for changing or cancelling the subscription `productId`. */
  openSubscriptionPage: (productId: string | null) => Promise<void>;
}
