import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { BackupContentsSection } from './BackupContentsSection';
import { CreateBackupCard } from './CreateBackupCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader action="back" title="Back up or restore" />}>
      <CreateBackupCard />
      <RestoreCard />
      <BackupContentsSection />
    </Screen>
  );
}
