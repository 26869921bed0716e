import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/data/repository';
import { upsertSession, type Session } from '@/domain/session';
import type { TrialEvent } from '@/domain/trial';

import type { StorageStore } from './storageStore';

export interface SessionState {
  /** Oldest first. Includes a session whose write has failed and awaits a retry. */
  sessions: readonly Session[];
  /** Adds `session` to `sessions` at once, replacing by id. Resolves to whether it was stored. */
  saveSession: (session: Session, trials?: readonly TrialEvent[]) => Promise<boolean>;
  /** Rejects when the read fails. */
  loadTrials: (sessionId: string) => Promise<readonly TrialEvent[]>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  repository: Repository,
  storageStore: StorageStore,
): SessionStore {
  const unsavedTrials = new Map<string, readonly TrialEvent[]>();

  return createStore<SessionState>((set, get) => ({
    sessions: [],

    saveSession(session, trials = []) {
      unsavedTrials.set(session.id, trials);
      set({ sessions: upsertSession(get().sessions, session) });
      return storageStore.getState().runWrite(`session:${session.id}`, async () => {
        await repository.saveSessions([session], new Map([[session.id, trials]]));
        unsavedTrials.delete(session.id);
      });
    },

    async loadTrials(sessionId) {
      return unsavedTrials.get(sessionId) ?? (await repository.loadTrials(sessionId));
    },
  }));
}
