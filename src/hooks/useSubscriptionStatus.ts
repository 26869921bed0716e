import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { MINUTE_MS } from '@/core/dates';
import { getSubscriptionStatus, type SubscriptionStatus } from '@/domain/entitlement';
import type { EntitlementState } from '@/state/entitlementStore';
import { useEntitlementStore, useStores } from '@/state/StoresContext';

function selectStatus(state: EntitlementState): SubscriptionStatus {
  return getSubscriptionStatus(state.entitlement, new Date());
}

/**
 * Returns the current status, and asks the store for a renewal when `expiresAt` passes. It causes
 * a render only when the status changes, so a screen can keep it mounted during a timed task.
 */
export function useSubscriptionStatus(): SubscriptionStatus {
  const { entitlementStore } = useStores();
  const status = useEntitlementStore(selectStatus);

  useFocusEffect(
    useCallback(() => {
      if (status !== 'active') return;
      function refreshIfExpired(): void {
        const state = entitlementStore.getState();
        if (selectStatus(state) === 'unconfirmed') void state.refreshEntitlement();
      }

      refreshIfExpired();
      const timer = setInterval(refreshIfExpired, MINUTE_MS);
      return () => clearInterval(timer);
    }, [entitlementStore, status]),
  );

  return status;
}
