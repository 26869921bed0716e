import { createStore, type StoreApi } from 'zustand/vanilla';

interface RunState {
  /** The runs of timed tasks in progress, paused ones included. */
  runCount: number;
  /** Returns a function that unregisters the run. */
  registerRun: () => () => void;
}

export type RunStore = StoreApi<RunState>;

export function createRunStore(): RunStore {
  return createStore<RunState>((set, get) => ({
    runCount: 0,
    registerRun() {
      set({ runCount: get().runCount + 1 });
      return () => set({ runCount: get().runCount - 1 });
    },
  }));
}
