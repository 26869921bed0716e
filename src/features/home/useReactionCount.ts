import { useState } from 'react';

import { countFinishedSessions } from '@/domain/companion';
import { useSessionStore } from '@/state/StoresContext';

/** Returns the change in the number of finished sessions since the calling component mounted. */
export function useReactionCount(): number {
  const finishedCount = useSessionStore((state) => countFinishedSessions(state.sessions));
  const [initialCount] = useState(finishedCount);
  return finishedCount - initialCount;
}
