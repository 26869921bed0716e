import { useSubscriptionStatus } from './useSubscriptionStatus';

export function useProAccess(): boolean {
  return useSubscriptionStatus() === 'active';
}
