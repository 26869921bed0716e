import type { Entitlement } from '@/domain/entitlement';

export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

export interface Billing {
  /** Rejects when the store is unreachable. */
  getEntitlement: () => Promise<StoreEntitlement>;
}
