import { useState } from 'react';

interface AsyncAction {
  runAction: () => void;
  /** Whether the latest run has rejected. */
  hasFailed: boolean;
}

/** Adapts `action` to a press handler whose failure the component can show. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const [hasFailed, setHasFailed] = useState(false);

  function runAction(): void {
    setHasFailed(false);
    action().catch(() => setHasFailed(true));
  }

  return { runAction, hasFailed };
}
