import { createSerialQueue } from '@/core/serialQueue';
import { isCountdownPaused } from '@/domain/focus/countdown';
import type { ActiveFocus } from '@/domain/focus/records';
import type { Services } from '@/services/services';

export interface FocusNotificationState {
  /** Whether the last attempt to post the lock-screen countdown failed. */
  hasLiveCountdownFailed: boolean;
  /** Why no alert will mark the end of the running session. */
  alertFailure: 'permissionDenied' | 'scheduleFailed' | null;
}

/** Makes the system's notifications match the running session. No method rejects. */
interface FocusNotifications {
  syncLiveCountdown: () => Promise<void>;
  syncAlert: () => Promise<void>;
  /** Asks for the notification permission if it is missing, then syncs both notifications. */
  enableNotifications: () => Promise<void>;
}

export function createFocusNotifications(
  { liveCountdown, notifier }: Services,
  getActiveFocus: () => ActiveFocus | null,
  setState: (changes: Partial<FocusNotificationState>) => void,
): FocusNotifications {
  // Each update reads the session when its turn comes, so a slow post cannot outlive a cancel.
  const enqueueCountdownUpdate = createSerialQueue();
  const enqueueAlertUpdate = createSerialQueue();

  async function updateLiveCountdown(): Promise<void> {
    const focus = getActiveFocus();
    try {
      await (focus ? liveCountdown.show(focus.taskName, focus.countdown) : liveCountdown.cancel());
      setState({ hasLiveCountdownFailed: false });
    } catch {
      setState({ hasLiveCountdownFailed: true });
    }
  }

  async function updateAlert(): Promise<void> {
    const focus = getActiveFocus();
    let alertFailure: FocusNotificationState['alertFailure'] = null;
    try {
      if (focus && (await notifier.getPermission()) !== 'granted')
        alertFailure = 'permissionDenied';
      if (!focus || alertFailure || isCountdownPaused(focus.countdown)) {
        await notifier.cancel('focusEnd');
      } else {
        await notifier.schedule('focusEnd', new Date(focus.countdown.endsAtMs), 'none', {
          title: focus.taskName,
          body: `${focus.plannedMin} minutes of focus, done.`,
        });
      }
    } catch {
      alertFailure = 'scheduleFailed';
    }
    setState({ alertFailure });
  }

  const syncLiveCountdown = (): Promise<void> => enqueueCountdownUpdate(updateLiveCountdown);
  const syncAlert = (): Promise<void> => enqueueAlertUpdate(updateAlert);

  async function enableNotifications(): Promise<void> {
    try {
      // Android reports `denied` before its first prompt, so that value also leads to a request.
      if ((await notifier.getPermission()) !== 'granted') await notifier.requestPermission();
      await Promise.all([syncLiveCountdown(), syncAlert()]);
    } catch {
      setState({ alertFailure: 'scheduleFailed' });
    }
  }

  return { syncLiveCountdown, syncAlert, enableNotifications };
}
