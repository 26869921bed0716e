import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/core/format';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSessionStore, useUserDataStore } from '@/state/StoresContext';

import { OperationCard } from './OperationCard';

export function CreateBackupCard(): ReactNode {
  const sessionCount = useSessionStore((state) => state.sessions.length);
  const activeOperation = useUserDataStore((state) => state.activeOperation);
  const backupExport = useAsyncAction(useUserDataStore((state) => state.shareBackup));
  const contents =
    sessionCount === 0 ? 'settings' : `${formatCount(sessionCount, 'session')} and settings`;

  return (
    <OperationCard
      icon="archive"
      title="Back up"
      description={`Save your ${contents} as one file to keep somewhere safe.`}
    >
      {backupExport.hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t create a backup"
          message="Check that this phone has free space, then try again. If it keeps failing, close and reopen Fovea."
        />
      )}
      <Button
        label="Create backup"
        icon="share-outline"
        isBusy={activeOperation === 'shareBackup'}
        isDisabled={activeOperation !== null}
        onPress={backupExport.runAction}
      />
    </OperationCard>
  );
}
