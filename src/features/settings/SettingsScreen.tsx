import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { AboutSection } from './AboutSection';
import { DisplaySection } from './display/DisplaySection';
import { RemindersSection } from './reminders/RemindersSection';
import { SubscriptionCard } from './subscription/SubscriptionCard';
import { UserDataSection } from './userData/UserDataSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <SubscriptionCard />
      <RemindersSection />
      <DisplaySection />
      <UserDataSection />
      <AboutSection />
    </Screen>
  );
}
