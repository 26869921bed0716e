import { hasProAccess } from '@/domain/entitlement';
import { useEntitlementStore } from '@/state/StoresContext';

import { useCurrentDate } from './useCurrentDate';

export function useProAccess(): boolean {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const now = useCurrentDate();
  return entitlement !== null && hasProAccess(entitlement, now);
}
