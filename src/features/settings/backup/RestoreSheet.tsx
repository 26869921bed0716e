import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Backup } from '@/data/backup';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUserDataStore } from '@/state/StoresContext';

import { RestoreSummary } from './RestoreSummary';

interface RestoreSheetProps {
  backup: Backup;
  onRestored: (addedCount: number) => void;
  onClose: () => void;
}

export function RestoreSheet({ backup, onRestored, onClose }: RestoreSheetProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const isRestoring = useUserDataStore((state) => state.activeOperation === 'mergeBackup');
  const mergeBackup = useUserDataStore((state) => state.mergeBackup);
  const restore = useAsyncAction(() => mergeBackup(backup).then(onRestored));

  function closeIfIdle(): void {
    if (!isRestoring) onClose();
  }

  return (
    <Sheet title="Restore this backup?" onClose={closeIfIdle}>
      <Text color="textSecondary">
        Made {formatDateTime(backup.createdAt)}. Your reminder and appearance settings will be
        replaced.
      </Text>
      <RestoreSummary backup={backup} />
      {restore.hasFailed && (
        <Notice
          tone="error"
          title="The restore didn’t finish"
          message="Nothing was lost. Free up some space, then try again to add the rest."
        />
      )}
      <Button
        label={restore.hasFailed ? 'Try again' : 'Restore'}
        isBusy={isRestoring}
        onPress={restore.runAction}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isRestoring} onPress={onClose} />
    </Sheet>
  );
}
