import { useEffect, useState } from 'react';

import { RestartRequiredError } from '@/data/storageErrors';
import type { TrialEvent } from '@/domain/trial';
import { useSessionStore } from '@/state/StoresContext';

type TrialsQuery =
  | { status: 'loading' }
  | { status: 'failed'; isRetryable: boolean }
  | { status: 'loaded'; trials: readonly TrialEvent[] };

/** Reads the stored trials of a session. `retryQuery` reads them again. */
export function useTrials(sessionId: string): { query: TrialsQuery; retryQuery: () => void } {
  const loadTrials = useSessionStore((state) => state.loadTrials);
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; query: TrialsQuery }>();
  const requestKey = `${sessionId}:${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    function settleQuery(query: TrialsQuery): void {
      if (isCurrent) setResponse({ requestKey, query });
    }

    loadTrials(sessionId).then(
      (trials) => settleQuery({ status: 'loaded', trials }),
      (error) =>
        settleQuery({ status: 'failed', isRetryable: !(error instanceof RestartRequiredError) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadTrials, requestKey, sessionId]);

  return {
    query: response?.requestKey === requestKey ? response.query : { status: 'loading' },
    retryQuery: () => setRetryCount(retryCount + 1),
  };
}
