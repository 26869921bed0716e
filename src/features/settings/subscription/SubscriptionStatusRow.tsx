import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openPaywall } from '@/components/paywallNavigation';
import { usePlanSummary } from '@/components/subscription/usePlanSummary';
import type { SubscriptionStatus } from '@/domain/entitlement';

interface SubscriptionStatusRowProps {
  status: SubscriptionStatus;
  isRefreshing: boolean;
}

export function SubscriptionStatusRow({
  status,
  isRefreshing,
}: SubscriptionStatusRowProps): ReactNode {
  const planSummary = usePlanSummary();

  if (status === 'unconfirmed') {
    return (
      <ListRow
        leading={<IconTile icon="cloud-offline-outline" color="warning" />}
        title={isRefreshing ? 'Checking your subscription' : 'Connect to confirm your subscription'}
        subtitle="Pro returns once it is confirmed."
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="sparkles" />}
      title={status === 'active' ? 'Fovea Pro' : 'Free plan'}
      subtitle={status === 'active' ? planSummary : 'See what Fovea Pro adds'}
      hasChevron
      onPress={openPaywall}
    />
  );
}
