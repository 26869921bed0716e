import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository, TrialsBySessionId } from '@/data/repository';
import { upsertSession, type Session } from '@/domain/session';
import { mergeSessions } from '@/domain/sessionMerge';
import type { TrialEvent } from '@/domain/trial';

import type { StorageStore } from './storageStore';

export interface SessionState {
  /** Oldest first. Includes a session whose write has failed and awaits a retry. */
  sessions: readonly Session[];
  /** Saves since launch, except those of an abandoned run. The companion reacts when it rises. */
  savedResultCount: number;
  /** Adds `session` to `sessions` at once, replacing by id. Resolves to whether it was stored. */
  saveSession: (session: Session, trials?: readonly TrialEvent[]) => Promise<boolean>;
  /** Stores `newSessions`. Rejects when a write fails; those stored before it are still added. */
  addSessions: (newSessions: readonly Session[], trials: TrialsBySessionId) => Promise<void>;
  /** Rejects when the read fails. */
  loadTrials: (sessionId: string) => Promise<readonly TrialEvent[]>;
  /** Drops every session that is not in storage. */
  resetToStoredSessions: () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  repository: Repository,
  storageStore: StorageStore,
): SessionStore {
  const unsavedTrials = new Map<string, readonly TrialEvent[]>();

  return createStore<SessionState>((set, get) => ({
    sessions: [],
    savedResultCount: 0,

    saveSession(session, trials = []) {
      unsavedTrials.set(session.id, trials);
      set(({ sessions, savedResultCount }) => ({
        sessions: upsertSession(sessions, session),
        savedResultCount: savedResultCount + (session.status === 'abandoned' ? 0 : 1),
      }));
      return storageStore.getState().runWrite(`session:${session.id}`, async () => {
        await repository.saveSessions([session], new Map([[session.id, trials]]));
        // A later save of the same session may have replaced `trials` during the write.
        if (unsavedTrials.get(session.id) === trials) unsavedTrials.delete(session.id);
      });
    },

    async addSessions(newSessions, trials) {
      try {
        await repository.saveSessions(newSessions, trials);
      } finally {
        set({ sessions: mergeSessions(get().sessions, repository.getStoredSessions()) });
      }
    },

    async loadTrials(sessionId) {
      const trials = unsavedTrials.get(sessionId) ?? (await repository.loadTrials(sessionId));
      // Trials are not read at launch, so this is where their corruption is found.
      if (repository.hasCorruptValues()) storageStore.setState({ hasCorruptValues: true });
      return trials;
    },

    resetToStoredSessions() {
      unsavedTrials.clear();
      set({ sessions: repository.getStoredSessions(), savedResultCount: 0 });
    },
  }));
}
