import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository, StoredData } from '@/data/repository';
import { NewerSchemaError, RestartRequiredError } from '@/data/storageErrors';

export type StorageFailure = 'retryable' | 'restartRequired' | 'newerSchema';

type Write = () => Promise<void>;

/** The health of storage: loading, corrupt values and failed writes. */
export interface StorageState {
  isLoaded: boolean;
  loadFailure: StorageFailure | null;
  /** Set while any write awaits a retry. */
  writeFailure: StorageFailure | null;
  hasCorruptValues: boolean;
  /** Reads all records and passes them to `applyData` before `isLoaded` becomes true. */
  loadData: (applyData: (data: StoredData) => void) => Promise<void>;
  /**
   * Runs `write` and resolves to whether it succeeded. A failure is shown on screen with a retry,
   * unless a later write with the same `writeId` has replaced it.
   */
  runWrite: (writeId: string, write: Write) => Promise<boolean>;
  retryWrites: () => Promise<void>;
  discardPendingWrites: () => void;
  acknowledgeCorruptValues: () => Promise<void>;
}

export type StorageStore = StoreApi<StorageState>;

function classifyFailure(error: unknown): StorageFailure {
  if (error instanceof RestartRequiredError) return 'restartRequired';
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return 'retryable';
}

export function createStorageStore(repository: Repository): StorageStore {
  /** The latest write of each id, until it succeeds. */
  const pendingWrites = new Map<string, Write>();

  return createStore<StorageState>((set, get) => ({
    isLoaded: false,
    loadFailure: null,
    writeFailure: null,
    hasCorruptValues: false,

    async loadData(applyData) {
      try {
        applyData(await repository.loadData());
        set({ isLoaded: true, loadFailure: null, hasCorruptValues: repository.hasCorruptValues() });
      } catch (error) {
        set({ loadFailure: classifyFailure(error) });
      }
    },

    async runWrite(writeId, write) {
      pendingWrites.set(writeId, write);
      const isLatestWrite = (): boolean => pendingWrites.get(writeId) === write;
      try {
        await write();
      } catch (error) {
        if (isLatestWrite()) set({ writeFailure: classifyFailure(error) });
        return false;
      }
      if (isLatestWrite()) pendingWrites.delete(writeId);
      if (pendingWrites.size === 0) set({ writeFailure: null });
      return true;
    },

    async retryWrites() {
      await Promise.all([...pendingWrites].map(([id, write]) => get().runWrite(id, write)));
    },

    discardPendingWrites() {
      pendingWrites.clear();
      set({ writeFailure: null });
    },

    async acknowledgeCorruptValues() {
      set({ hasCorruptValues: false });
      await get().runWrite('repair', repository.repairCorruptValues);
    },
  }));
}
