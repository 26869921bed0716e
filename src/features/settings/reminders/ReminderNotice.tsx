import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReminderStore } from '@/state/StoresContext';

/** Explains why an enabled reminder cannot arrive. It renders nothing when reminders work. */
export function ReminderNotice(): ReactNode {
  const permission = useReminderStore((state) => state.permission);
  const hasSyncFailed = useReminderStore((state) => state.hasSyncFailed);
  const requestPermission = useReminderStore((state) => state.requestPermission);
  const syncReminders = useReminderStore((state) => state.syncReminders);
  const settingsLink = useAsyncAction(() => Linking.openSettings());

  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off-outline"
        title="Notifications are off"
        message={
          settingsLink.hasFailed
            ? 'System settings didn’t open. Open them from your home screen and allow notifications for Fovea.'
            : 'Reminders can’t arrive until you allow notifications for Fovea. Everything else works without them.'
        }
        action={{ label: 'Open system settings', onPress: settingsLink.runAction }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        tone="primary"
        icon="notifications-outline"
        title="Reminders need your permission"
        message="They are scheduled on this phone, and nothing is sent anywhere."
        action={{ label: 'Allow notifications', onPress: () => void requestPermission() }}
      />
    );
  }
  if (!hasSyncFailed) return null;
  return (
    <Notice
      tone="error"
      title="Couldn’t set your reminders"
      message="Your choices are saved, but this phone didn’t accept the schedule."
      action={{ label: 'Try again', onPress: () => void syncReminders() }}
    />
  );
}
