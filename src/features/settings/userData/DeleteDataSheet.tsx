import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatCount } from '@/core/format';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSessionStore, useUserDataStore } from '@/state/StoresContext';

const CONFIRMATION_TEXT = 'DELETE';

function describeDeletedData(sessionCount: number): string {
  if (sessionCount === 0) return 'your settings and reminders';
  return `${formatCount(sessionCount, 'session')}, your drill levels, your light and your settings`;
}

export function DeleteDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sessionCount = useSessionStore((state) => state.sessions.length);
  const isDeleting = useUserDataStore((state) => state.activeOperation === 'deleteAllData');
  const deletion = useAsyncAction(useUserDataStore((state) => state.deleteAllData));
  const [typedText, setTypedText] = useState('');

  function closeIfIdle(): void {
    if (!isDeleting) onClose();
  }

  return (
    <Sheet title="Delete all data?" icon="trash" iconColor="error" onClose={closeIfIdle}>
      <Text color="textSecondary">
        This removes {describeDeletedData(sessionCount)} from this phone. It can’t be undone. Any
        subscription stays.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        accentColor="error"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {deletion.hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t delete everything"
          message="Some of your data is still on this phone. Try again, or close and reopen Fovea first."
        />
      )}
      <Button
        label="Delete everything"
        variant="destructive"
        isDisabled={typedText.trim() !== CONFIRMATION_TEXT}
        isBusy={isDeleting}
        onPress={deletion.runAction}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isDeleting} onPress={onClose} />
    </Sheet>
  );
}
