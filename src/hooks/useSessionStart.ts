import { useState } from 'react';

import { startSession, type SessionStart } from '@/domain/session';
import { useServices } from '@/state/ServicesContext';

/** Returns the session that this screen has started, if any, and a function that starts a new one. */
export function useSessionStart(): [SessionStart | null, () => void] {
  const { createId } = useServices();
  const [start, setStart] = useState<SessionStart | null>(null);
  return [start, () => setStart(startSession(createId(), new Date()))];
}
