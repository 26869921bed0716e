import type { ReactNode } from 'react';

import { useStorageStore } from '@/state/StoresContext';

import { Notice } from './Notice';

/** Reports failed writes and corrupt values. Every Screen shows it above its content. */
export function StorageNotices(): ReactNode {
  const writeFailure = useStorageStore((state) => state.writeFailure);
  const hasCorruptValues = useStorageStore((state) => state.hasCorruptValues);
  const retryWrites = useStorageStore((state) => state.retryWrites);
  const acknowledgeCorruptValues = useStorageStore((state) => state.acknowledgeCorruptValues);

  return (
    <>
      {writeFailure === 'retryable' && (
        <Notice
          tone="error"
          title="Not saved yet"
          message="Your latest change couldn’t be stored. Free up some space, then try again before you close Fovea."
          action={{ label: 'Save again', onPress: () => void retryWrites() }}
        />
      )}
      {writeFailure === 'restartRequired' && (
        <Notice
          tone="error"
          title="Close and reopen Fovea"
          message="Your latest change wasn’t stored. Saving is on hold to protect your earlier results."
        />
      )}
      {hasCorruptValues && (
        <Notice
          title="Some saved data was damaged"
          message="Everything readable is still here, and a copy of the rest stays on this phone."
          action={{ label: 'Got it', onPress: () => void acknowledgeCorruptValues() }}
        />
      )}
    </>
  );
}
