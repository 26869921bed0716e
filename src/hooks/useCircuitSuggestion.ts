import { toDateKey } from '@/core/dates';
import { suggestCircuit, type CircuitSuggestion } from '@/domain/practice/circuit';
import { useSessionStore } from '@/state/StoresContext';

import { useCurrentDate } from './useCurrentDate';

/** Returns the suggested circuit, with the `dateKey` that selects today's drills. */
export function useCircuitSuggestion(): CircuitSuggestion & { dateKey: string } {
  const sessions = useSessionStore((state) => state.sessions);
  const now = useCurrentDate();
  return { ...suggestCircuit(sessions, now), dateKey: toDateKey(now) };
}
