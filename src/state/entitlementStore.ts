import { createStore, type StoreApi } from 'zustand/vanilla';

import { toTimestamp } from '@/core/dates';
import type { Entitlement, ProductId } from '@/domain/entitlement';
import type { Product, StoreEntitlement } from '@/services/billing/billing';
import { applyBillingTimeout } from '@/services/billing/billingTimeout';

import type { StoreDependencies } from './storeDependencies';

type BillingOperation = 'purchase' | 'restore';

export type BillingOutcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'refreshed'
  | 'refreshFailed'
  | 'pageOpened'
  | 'pageFailed';

/** An action that resolves to a BillingOutcome never rejects, and its failure changes nothing. */
export interface EntitlementState {
  /** Null until the store has answered once. */
  entitlement: Entitlement | null;
  activeOperation: BillingOperation | null;
  activeRefreshCount: number;
  refreshEntitlement: () => Promise<BillingOutcome>;
  /** Rejects when the store is unreachable or times out. */
  fetchProducts: () => Promise<Product[]>;
  /** Does nothing and resolves to null during another operation. */
  purchaseProduct: (productId: ProductId) => Promise<BillingOutcome | null>;
  /** Does nothing and resolves to null during another operation. */
  restorePurchases: () => Promise<BillingOutcome | null>;
  openSubscriptionPage: () => Promise<BillingOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  services: { billing },
  repository,
  storageStore,
}: StoreDependencies): EntitlementStore {
  // A reply never overwrites one with a higher id. A refresh takes its id when it starts. A purchase
  // or restore takes its id when it ends, so it supersedes every refresh that overlaps it.
  let lastRequestId = 0;
  let appliedRequestId = 0;

  const store = createStore<EntitlementState>((set, get) => {
    function applyReply(reply: StoreEntitlement, requestId: number): void {
      if (requestId < appliedRequestId) return;
      appliedRequestId = requestId;

      const wasPro = get().entitlement?.pro ?? false;
      const entitlement = { ...reply, lastCheckedAt: toTimestamp(new Date()) };
      set({ entitlement });
      // A user who stays on the free plan has nothing to cache.
      if (!wasPro && !entitlement.pro) return;
      void storageStore
        .getState()
        .runWrite('entitlement', () => repository.saveEntitlement(entitlement));
    }

    /**
     * On a network without internet access, a store can answer from an empty cache. A product query
     * needs the store's servers, so one must succeed before `reply` may revoke Pro.
     */
    async function verifyReply(reply: StoreEntitlement): Promise<StoreEntitlement> {
      if (get().entitlement?.pro && !reply.pro) await get().fetchProducts();
      return reply;
    }

    async function runOperation(
      operation: BillingOperation,
      run: () => Promise<BillingOutcome>,
    ): Promise<BillingOutcome | null> {
      if (get().activeOperation !== null) return null;
      set({ activeOperation: operation });
      try {
        return await run();
      } catch {
        return `${operation}Failed`;
      } finally {
        set({ activeOperation: null });
      }
    }

    return {
      entitlement: null,
      activeOperation: null,
      activeRefreshCount: 0,

      async refreshEntitlement() {
        const requestId = ++lastRequestId;
        set({ activeRefreshCount: get().activeRefreshCount + 1 });
        try {
          const reply = await applyBillingTimeout(billing.getEntitlement().then(verifyReply));
          applyReply(reply, requestId);
          return 'refreshed';
        } catch {
          return 'refreshFailed';
        } finally {
          set({ activeRefreshCount: get().activeRefreshCount - 1 });
        }
      },

      fetchProducts: () => applyBillingTimeout(billing.getProducts()),

      purchaseProduct: (productId) =>
        runOperation('purchase', async () => {
          const result = await billing.purchase(productId);
          if (result.status === 'purchased') applyReply(result.entitlement, ++lastRequestId);
          return result.status;
        }),

      restorePurchases: () =>
        runOperation('restore', async () => {
          const reply = await verifyReply(await billing.restore());
          applyReply(reply, ++lastRequestId);
          return reply.pro ? 'restored' : 'nothingToRestore';
        }),

      openSubscriptionPage: () =>
        billing.openSubscriptionPage(get().entitlement?.productId ?? null).then(
          () => 'pageOpened',
          () => 'pageFailed',
        ),
    };
  });

  billing.addPurchaseListener(() => {
    // An earlier transaction is covered by the refresh that follows loading.
    if (storageStore.getState().isLoaded) void store.getState().refreshEntitlement();
  });
  return store;
}
