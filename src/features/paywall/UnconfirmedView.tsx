import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BillingNotice } from '@/components/subscription/BillingNotice';
import type { BillingActions } from '@/hooks/useBillingActions';

/** Offers no plan, because the subscription has probably renewed. */
export function UnconfirmedView({ actions }: { actions: BillingActions }): ReactNode {
  const { outcome, isRefreshing, refreshEntitlement } = actions;

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" />}
      footer={
        <>
          <BillingNotice outcome={outcome} />
          <Button
            label={isRefreshing ? 'Checking…' : 'Try again'}
            isBusy={isRefreshing}
            onPress={refreshEntitlement}
          />
        </>
      }
    >
      <Message
        icon="cloud-offline-outline"
        iconColor="warning"
        title={isRefreshing ? 'Checking your subscription' : 'Connect to confirm your subscription'}
        body="Fovea Pro returns once the store confirms it renewed. Your results, levels and stars are safe."
      />
    </Screen>
  );
}
