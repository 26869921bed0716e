import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/core/format';
import type { BackupParseResult } from '@/data/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUserDataStore } from '@/state/StoresContext';

import { OperationCard } from './OperationCard';
import { RejectionNotice } from './RejectionNotice';
import { RestoreSheet } from './RestoreSheet';

type RestoreState =
  { status: 'idle' } | BackupParseResult | { status: 'restored'; addedCount: number };

function describeRestore(addedCount: number): string {
  if (addedCount === 0) return 'Its settings were applied. There were no new sessions to add.';
  return `Added ${formatCount(addedCount, 'session')} to History and applied its settings.`;
}

export function RestoreCard(): ReactNode {
  const activeOperation = useUserDataStore((state) => state.activeOperation);
  const selectBackup = useUserDataStore((state) => state.selectBackup);
  const [restoreState, setRestoreState] = useState<RestoreState>({ status: 'idle' });

  const fileSelection = useAsyncAction(async () => {
    setRestoreState({ status: 'idle' });
    const result = await selectBackup();
    if (result) setRestoreState(result);
  });

  function finishRestore(addedCount: number): void {
    playHaptic('success');
    setRestoreState({ status: 'restored', addedCount });
  }

  return (
    <OperationCard
      icon="duplicate"
      title="Restore"
      description="Add the sessions from a backup. Those already here stay as they are."
    >
      {fileSelection.hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t read that file"
          message="Check that it’s a Fovea backup and has finished downloading. Nothing was changed."
        />
      )}
      {restoreState.status === 'rejected' && <RejectionNotice rejection={restoreState} />}
      {restoreState.status === 'restored' && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title="Backup restored"
          message={describeRestore(restoreState.addedCount)}
        />
      )}
      <Button
        label="Choose a backup"
        variant="secondary"
        icon="folder-open-outline"
        isBusy={activeOperation === 'selectBackup'}
        isDisabled={activeOperation !== null}
        onPress={fileSelection.runAction}
      />
      {restoreState.status === 'valid' && (
        <RestoreSheet
          backup={restoreState.backup}
          onRestored={finishRestore}
          onClose={() => setRestoreState({ status: 'idle' })}
        />
      )}
    </OperationCard>
  );
}
