import type { ReactNode } from 'react';

import { useBillingActions } from '@/hooks/useBillingActions';
import { useSubscriptionStatus } from '@/hooks/useSubscriptionStatus';

import { OfferView } from './OfferView';
import { PendingView } from './PendingView';
import { SubscribedView } from './SubscribedView';
import { UnconfirmedView } from './UnconfirmedView';

export function PaywallScreen(): ReactNode {
  const status = useSubscriptionStatus();
  const actions = useBillingActions();

  if (status === 'active') return <SubscribedView actions={actions} />;
  if (status === 'unconfirmed') return <UnconfirmedView actions={actions} />;
  if (actions.outcome === 'pending') return <PendingView />;
  return <OfferView actions={actions} />;
}
