import * as v from 'valibot';

import { groupItems } from '@/core/array';
import { createSerialQueue } from '@/core/serialQueue';
import { entitlementSchema, type Entitlement } from '@/domain/entitlement';
import { activeFocusSchema, type ActiveFocus } from '@/domain/focus/records';
import { sessionSchema, sortSessions, type Session } from '@/domain/session';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { trialEventSchema, type TrialEvent } from '@/domain/trial';
import type { KeyValueStorage } from '@/services/storage/storage';

import { createGuardedStorage } from './guardedStorage';
import { createRecordStorage } from './recordStorage';
import { NewerSchemaError } from './storageErrors';
import {
  ACTIVE_FOCUS_KEY,
  ENTITLEMENT_KEY,
  getSessionsKey,
  getTrialsKey,
  KEY_PREFIX,
  SCHEMA_VERSION_KEY,
  SESSIONS_KEY_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';
import { createTypeGuard } from './typeGuard';

const SCHEMA_VERSION = 1;
const schemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const trialsSchema = v.array(trialEventSchema);
const isSession = createTypeGuard(sessionSchema);

export interface StoredData {
  /** Oldest first. */
  sessions: Session[];
  settings: Settings;
  entitlement: Entitlement | null;
  activeFocus: ActiveFocus | null;
}

export type TrialsBySessionId = ReadonlyMap<string, readonly TrialEvent[]>;

/** All stored records. Writes run one at a time, and reject until `loadData` has succeeded. */
export interface Repository {
  loadData: () => Promise<StoredData>;
  /** Returns the sessions that storage holds now, oldest first, without reading it. */
  getStoredSessions: () => Session[];
  /** Resolves to an empty list when the trials are absent or corrupt. */
  loadTrials: (sessionId: string) => Promise<TrialEvent[]>;
  /** Replaces by session id. Writes each month once, after the trials of its sessions. */
  saveSessions: (sessions: readonly Session[], trials: TrialsBySessionId) => Promise<void>;
  saveSettings: (settings: Settings) => Promise<void>;
  saveEntitlement: (entitlement: Entitlement) => Promise<void>;
  saveActiveFocus: (activeFocus: ActiveFocus) => Promise<void>;
  removeActiveFocus: () => Promise<void>;
  /** Removes every record except the entitlement. */
  deleteUserData: () => Promise<void>;
  hasCorruptValues: () => boolean;
  repairCorruptValues: () => Promise<void>;
}

export function createRepository(deviceStorage: KeyValueStorage): Repository {
  const storage = createGuardedStorage(deviceStorage);
  const records = createRecordStorage(storage);
  const enqueue = createSerialQueue();
  /** What each month's key holds in storage. */
  const sessionsByKey = new Map<string, Session[]>();
  let isLoaded = false;
  let isVersionStored = false;

  async function checkSchemaVersion(): Promise<void> {
    const storedVersion = await records.readRecord(SCHEMA_VERSION_KEY, schemaVersionSchema);
    if (storedVersion !== null && storedVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
    }
    isVersionStored = storedVersion !== null;
  }

  function getStoredSessions(): Session[] {
    const keys = [...sessionsByKey.keys()].sort();
    return sortSessions(keys.flatMap((key) => sessionsByKey.get(key) ?? []));
  }

  async function loadSessions(): Promise<Session[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(SESSIONS_KEY_PREFIX));
    await Promise.all(
      keys.map(async (key) => sessionsByKey.set(key, await records.readList(key, isSession))),
    );
    return getStoredSessions();
  }

  async function loadTrials(sessionId: string): Promise<TrialEvent[]> {
    // Measures from a subset of the trials would be wrong, so the list is valid only as a whole.
    return (await records.readRecord(getTrialsKey(sessionId), trialsSchema)) ?? [];
  }

  async function loadData(): Promise<StoredData> {
    await checkSchemaVersion();
    const [sessions, settings, entitlement, activeFocus] = await Promise.all([
      loadSessions(),
      records.readRecord(SETTINGS_KEY, settingsSchema),
      records.readRecord(ENTITLEMENT_KEY, entitlementSchema),
      records.readRecord(ACTIVE_FOCUS_KEY, activeFocusSchema),
    ]);
    isLoaded = true;
    return { sessions, settings: settings ?? DEFAULT_SETTINGS, entitlement, activeFocus };
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (!isLoaded) throw new Error('loadData must succeed before the first write');
      if (!isVersionStored) {
        await records.writeValue(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
        isVersionStored = true;
      }
      await write();
    });
  }

  async function writeSessions(
    sessions: readonly Session[],
    trialsBySessionId: TrialsBySessionId,
  ): Promise<void> {
    const months = groupItems(sessions, (session) => getSessionsKey(session.startedAt));
    for (const [key, newSessions] of months) {
      const newIds = new Set(newSessions.map((session) => session.id));
      for (const id of newIds) {
        const trials = trialsBySessionId.get(id) ?? [];
        if (trials.length > 0) await records.writeValue(getTrialsKey(id), trials);
      }
      const keptSessions = (sessionsByKey.get(key) ?? []).filter(({ id }) => !newIds.has(id));
      const monthSessions = [...keptSessions, ...newSessions];
      await records.writeValue(key, monthSessions);
      sessionsByKey.set(key, monthSessions);
    }
  }

  async function deleteUserData(): Promise<void> {
    // One month at a time and before the trials, so that a failure leaves only whole sessions.
    for (const key of [...sessionsByKey.keys()]) {
      await records.removeKeys([key]);
      sessionsByKey.delete(key);
    }
    const excludedKeys = [SCHEMA_VERSION_KEY, ENTITLEMENT_KEY, SETTINGS_KEY];
    const keys = await storage.getAllKeys();
    await records.removeKeys(
      keys.filter((key) => key.startsWith(KEY_PREFIX) && !excludedKeys.includes(key)),
    );
    // Settings go last, so that onboarding never shows while sessions remain.
    await records.removeKeys([SETTINGS_KEY]);
  }

  function saveRecord(key: string, record: unknown): Promise<void> {
    return enqueueWrite(() => records.writeValue(key, record));
  }

  return {
    loadData: () => enqueue(loadData),
    getStoredSessions,
    loadTrials: (sessionId) => enqueue(() => loadTrials(sessionId)),
    saveSessions: (sessions, trials) => enqueueWrite(() => writeSessions(sessions, trials)),
    saveSettings: (settings) => saveRecord(SETTINGS_KEY, settings),
    saveEntitlement: (entitlement) => saveRecord(ENTITLEMENT_KEY, entitlement),
    saveActiveFocus: (activeFocus) => saveRecord(ACTIVE_FOCUS_KEY, activeFocus),
    removeActiveFocus: () => enqueueWrite(() => records.removeValue(ACTIVE_FOCUS_KEY)),
    deleteUserData: () => enqueueWrite(deleteUserData),
    hasCorruptValues: records.hasCorruptValues,
    repairCorruptValues: () => enqueueWrite(records.repairCorruptValues),
  };
}
