import { useMemo } from 'react';

import { deriveCompanion, type CompanionProgress } from '@/domain/companion';
import { useSessionStore } from '@/state/StoresContext';

export function useCompanionProgress(): CompanionProgress {
  const sessions = useSessionStore((state) => state.sessions);
  return useMemo(() => deriveCompanion(sessions), [sessions]);
}
