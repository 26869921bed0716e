import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/state/StoresContext';

/** Returns whether a timed task is in progress, which no other screen may cover. */
export function useIsTimedTaskOpen(): boolean {
  return useStore(useStores().runStore, ({ runCount }) => runCount > 0);
}

/** Marks a timed task as in progress while the calling component is mounted. */
export function useRegisterTimedTask(): void {
  const { runStore } = useStores();
  useEffect(() => runStore.getState().registerRun(), [runStore]);
}
