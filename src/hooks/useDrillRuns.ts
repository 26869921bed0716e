import { useMemo } from 'react';

import { getRunsInPlayOrder } from '@/domain/practice/progress';
import type { DrillRun } from '@/domain/practice/records';
import { useSessionStore } from '@/state/StoresContext';

/** Returns every drill run, alone or in a circuit, in the order that determines levels. */
export function useDrillRuns(): readonly DrillRun[] {
  const sessions = useSessionStore((state) => state.sessions);
  return useMemo(() => getRunsInPlayOrder(sessions, new Date()), [sessions]);
}
