import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/core/serialQueue';
import { findLatestValidAssessment } from '@/domain/assessment/comparison';
import {
  DEFAULT_DAILY_REMINDER,
  getDailyReminderTime,
  getWeeklyReminderTime,
} from '@/domain/reminders';
import type { NotificationPermission } from '@/services/notifier/notifier';

import type { StoreDependencies } from './storeDependencies';

const REMINDERS = {
  dailyReminder: {
    repeat: 'daily',
    text: { title: 'Daily challenge', body: '20 seconds, and a new pattern each day.' },
  },
  weeklyReminder: {
    repeat: 'none',
    text: {
      title: 'Your weekly re-test is open',
      body: 'Five minutes, on any day that suits you.',
    },
  },
} as const;

type ReminderId = keyof typeof REMINDERS;

export interface ReminderState {
  /** Null until the system has answered once. */
  permission: NotificationPermission | null;
  hasSyncFailed: boolean;
  /** Schedules or cancels each reminder to match the settings. Never rejects. */
  syncReminders: () => Promise<void>;
  /** Asks for the notification permission, then syncs the reminders. Never rejects. */
  requestPermission: () => Promise<void>;
  /** Saves the setting. Enabling also asks for the notification permission. */
  setReminderEnabled: (id: ReminderId, isEnabled: boolean) => void;
}

export type ReminderStore = StoreApi<ReminderState>;

/** The store also syncs after each change of a reminder setting or of the latest valid assessment. */
export function createReminderStore({
  services: { notifier },
  sessionStore,
  settingsStore,
  storageStore,
}: StoreDependencies): ReminderStore {
  // Overlapping syncs could leave an outdated reminder scheduled.
  const enqueue = createSerialQueue();

  const store = createStore<ReminderState>((_set, get) => ({
    permission: null,
    hasSyncFailed: false,
    syncReminders: () => enqueue(syncReminders),
    async requestPermission() {
      // After a failed request the sync reads the unchanged permission, which Settings reports.
      await Promise.allSettled([notifier.requestPermission()]);
      await enqueue(syncReminders);
    },

    setReminderEnabled(id, isEnabled) {
      const changes =
        id === 'dailyReminder'
          ? { dailyReminder: isEnabled ? DEFAULT_DAILY_REMINDER : null }
          : { weeklyReminder: isEnabled };
      void settingsStore.getState().updateSettings(changes);
      if (isEnabled) void get().requestPermission();
    },
  }));

  async function refreshPermission(): Promise<void> {
    store.setState({ permission: await notifier.getPermission() });
  }

  function syncReminder(id: ReminderId, time: Date | null): Promise<void> {
    if (time === null || store.getState().permission !== 'granted') return notifier.cancel(id);
    return notifier.schedule(id, time, REMINDERS[id].repeat, REMINDERS[id].text);
  }

  async function syncReminders(): Promise<void> {
    const permissionResults = await Promise.allSettled([refreshPermission()]);

    const { dailyReminder, weeklyReminder } = settingsStore.getState().settings;
    const { sessions } = sessionStore.getState();
    const now = new Date();
    const dailyTime = dailyReminder === null ? null : getDailyReminderTime(dailyReminder, now);
    const weeklyTime = weeklyReminder ? getWeeklyReminderTime(sessions, now) : null;
    const reminderResults = await Promise.allSettled([
      syncReminder('dailyReminder', dailyTime),
      syncReminder('weeklyReminder', weeklyTime),
    ]);

    const results = [...permissionResults, ...reminderResults];
    store.setState({ hasSyncFailed: results.some(({ status }) => status === 'rejected') });
  }

  function syncIfLoaded(): void {
    if (storageStore.getState().isLoaded) void enqueue(syncReminders);
  }

  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasChanged =
      settings.dailyReminder !== previousSettings.dailyReminder ||
      settings.weeklyReminder !== previousSettings.weeklyReminder;
    if (hasChanged) syncIfLoaded();
  });

  sessionStore.subscribe(({ sessions }, { sessions: previousSessions }) => {
    if (!settingsStore.getState().settings.weeklyReminder) return;
    const now = new Date();
    const hasChanged =
      findLatestValidAssessment(sessions, now) !== findLatestValidAssessment(previousSessions, now);
    if (hasChanged) syncIfLoaded();
  });

  return store;
}
