import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BillingNotice } from '@/components/subscription/BillingNotice';
import { useBillingActions } from '@/hooks/useBillingActions';
import { useSubscriptionStatus } from '@/hooks/useSubscriptionStatus';
import { useTheme } from '@/theme/ThemeContext';

import { SubscriptionStatusRow } from './SubscriptionStatusRow';

export function SubscriptionCard(): ReactNode {
  const { colors } = useTheme();
  const status = useSubscriptionStatus();
  const actions = useBillingActions();
  const spinner = <ActivityIndicator aria-hidden color={colors.primary} />;

  return (
    <>
      <ListCard>
        <SubscriptionStatusRow status={status} isRefreshing={actions.isRefreshing} />
        {status === 'unconfirmed' && (
          <ListRow
            leading={<Icon name="sync-outline" color="primary" />}
            title="Try again"
            trailing={actions.isRefreshing && spinner}
            isDisabled={actions.isRefreshing}
            onPress={actions.refreshEntitlement}
          />
        )}
        <ListRow
          leading={<Icon name="refresh-outline" color="primary" />}
          title={actions.isRestoring ? 'Restoring…' : 'Restore purchases'}
          trailing={actions.isRestoring && spinner}
          isDisabled={actions.isRestoring || actions.isPurchasing}
          onPress={actions.restorePurchases}
        />
        {status !== 'free' && (
          <ListRow
            leading={<Icon name="card-outline" color="primary" />}
            title="Manage subscription"
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={actions.openSubscriptionPage}
          />
        )}
      </ListCard>
      <BillingNotice outcome={actions.outcome} />
    </>
  );
}
