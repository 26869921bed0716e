import { createStore, type StoreApi } from 'zustand/vanilla';

import { toDateKey, toTimestamp } from '@/core/dates';
import { formatBackup, readBackupFile, type Backup, type BackupParseResult } from '@/data/backup';
import { formatHistoryCsv } from '@/data/csv';
import { isAssessmentSession } from '@/domain/assessment/comparison';
import { hasEnabledReminder } from '@/domain/reminders';
import { findNewSessions } from '@/domain/sessionMerge';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import type { FocusStore } from './focusStore';
import type { ReminderStore } from './reminderStore';
import type { StoreDependencies } from './storeDependencies';

type Operation = 'shareCsv' | 'shareBackup' | 'selectBackup' | 'mergeBackup' | 'deleteAllData';

/** Operations on all of the user's data. Each rejects when it fails, and can then be run again. */
export interface UserDataState {
  /** While one operation runs, any other rejects. */
  activeOperation: Operation | null;
  shareCsv: () => Promise<void>;
  shareBackup: () => Promise<void>;
  /** Opens the file picker and validates the file, changing nothing. Null when the user cancels. */
  selectBackup: () => Promise<BackupParseResult | null>;
  /** Adds the new sessions of `backup` and applies its settings. Resolves to the number added. */
  mergeBackup: (backup: Backup) => Promise<number>;
  deleteAllData: () => Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

/** Lets the busy state reach the screen before synchronous work blocks the JS thread. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createUserDataStore(
  { services, repository, storageStore, sessionStore, settingsStore }: StoreDependencies,
  focusStore: FocusStore,
  reminderStore: ReminderStore,
): UserDataStore {
  const { sharing, filePicker } = services;

  async function shareCsv(): Promise<void> {
    await yieldToEventLoop();
    await sharing.shareFile({
      name: `fovea-history-${toDateKey(new Date())}.csv`,
      mimeType: 'text/csv',
      text: formatHistoryCsv(sessionStore.getState().sessions),
    });
  }

  async function createBackup(now: Date): Promise<Backup> {
    const { sessions, loadTrials } = sessionStore.getState();
    const { settings } = settingsStore.getState();
    const trials: Backup['trials'] = [];
    for (const { id } of sessions.filter(isAssessmentSession)) {
      trials.push({ sessionId: id, events: [...(await loadTrials(id))] });
    }
    return { createdAt: toTimestamp(now), settings, sessions: [...sessions], trials };
  }

  async function shareBackup(): Promise<void> {
    await yieldToEventLoop();
    const now = new Date();
    await sharing.shareFile({
      name: `fovea-backup-${toDateKey(now)}.json`,
      mimeType: 'application/json',
      text: formatBackup(await createBackup(now)),
    });
  }

  async function selectBackup(): Promise<BackupParseResult | null> {
    const file = await filePicker.pickFile();
    return file && readBackupFile(file);
  }

  async function mergeBackup(backup: Backup): Promise<number> {
    const { sessions, addSessions } = sessionStore.getState();
    const newSessions = findNewSessions(sessions, backup.sessions);
    const trials = new Map(backup.trials.map(({ sessionId, events }) => [sessionId, events]));
    await addSessions(newSessions, trials);

    const settings = { ...backup.settings, onboarded: true };
    const areSettingsStored = await settingsStore.getState().updateSettings(settings);
    if (!areSettingsStored) throw new Error('the write of backup.settings failed');
    // A new phone has not been asked for the permission yet.
    if (hasEnabledReminder(settings)) await reminderStore.getState().requestPermission();
    return newSessions.length;
  }

  async function deleteAllData(): Promise<void> {
    await focusStore.getState().discardFocus();
    storageStore.getState().discardPendingWrites();
    try {
      sharing.clearExportedFiles();
      await repository.deleteUserData();
    } finally {
      sessionStore.getState().resetToStoredSessions();
    }
    storageStore.setState({ hasCorruptValues: false });
    settingsStore.setState({ settings: DEFAULT_SETTINGS });
    await reminderStore.getState().syncReminders();
  }

  return createStore<UserDataState>((set, get) => {
    async function runOperation<Result>(
      operation: Operation,
      run: () => Promise<Result>,
    ): Promise<Result> {
      const { activeOperation } = get();
      if (activeOperation) throw new Error(`${operation} cannot start during ${activeOperation}`);
      set({ activeOperation: operation });
      try {
        return await run();
      } finally {
        set({ activeOperation: null });
      }
    }

    return {
      activeOperation: null,
      shareCsv: () => runOperation('shareCsv', shareCsv),
      shareBackup: () => runOperation('shareBackup', shareBackup),
      selectBackup: () => runOperation('selectBackup', selectBackup),
      mergeBackup: (backup) => runOperation('mergeBackup', () => mergeBackup(backup)),
      deleteAllData: () => runOperation('deleteAllData', deleteAllData),
    };
  });
}
