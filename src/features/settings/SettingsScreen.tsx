import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { SubscriptionCard } from './subscription/SubscriptionCard';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <SubscriptionCard />
    </Screen>
  );
}
