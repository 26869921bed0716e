import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { ProductId } from '@/domain/entitlement';
import type { BillingOutcome, EntitlementState } from '@/state/entitlementStore';
import { useEntitlementStore, useStores } from '@/state/StoresContext';

export interface BillingActions {
  /** The outcome of the caller's latest action. Null before the first and while one runs. */
  outcome: BillingOutcome | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  isRefreshing: boolean;
  purchaseProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
  refreshEntitlement: () => void;
  openSubscriptionPage: () => void;
}

/** Binds the entitlement store's actions to one screen, which alone shows their outcome. */
export function useBillingActions(): BillingActions {
  const { entitlementStore } = useStores();
  const activeOperation = useEntitlementStore((state) => state.activeOperation);
  const isRefreshing = useEntitlementStore((state) => state.activeRefreshCount > 0);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  // An outcome is stale once the user has left the screen.
  useFocusEffect(useCallback(() => setOutcome(null), []));

  function runAction(action: (state: EntitlementState) => Promise<BillingOutcome | null>): void {
    setOutcome(null);
    void action(entitlementStore.getState()).then(setOutcome);
  }

  return {
    outcome,
    isPurchasing: activeOperation === 'purchase',
    isRestoring: activeOperation === 'restore',
    isRefreshing,
    purchaseProduct: (productId) => runAction((state) => state.purchaseProduct(productId)),
    restorePurchases: () => runAction((state) => state.restorePurchases()),
    refreshEntitlement: () => runAction((state) => state.refreshEntitlement()),
    openSubscriptionPage: () => runAction((state) => state.openSubscriptionPage()),
  };
}
