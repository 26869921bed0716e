import { useLocalSearchParams } from 'expo-router';

import type { Session } from '@/domain/session';
import { useSessionStore } from '@/state/StoresContext';

/** Returns the session that the route's `id` parameter names. */
export function useRouteSession(): Session | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSessionStore((state) => state.sessions.findLast((session) => session.id === id));
}
