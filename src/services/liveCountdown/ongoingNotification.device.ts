import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';

import { MINUTE_MS } from '@/core/dates';
import { getRemainingMs, isCountdownPaused } from '@/domain/focus/countdown';
import type { Countdown } from '@/domain/focus/records';

import { describeCountdown } from './countdownText';
import type { LiveCountdown } from './liveCountdown';
import { ANDROID_NOTIFICATION_OPTIONS, escapeAndroidText } from '../notifier/androidNotification';
import type { NotificationId } from '../notifier/notifier';

const NOTIFICATION_ID: NotificationId = 'focusCountdown';

/** Replaces the timeout of the running countdown, and removes a pause that a killed process left. */
const PAUSED_TIMEOUT_MS = 12 * 60 * MINUTE_MS;

function getTimerOptions(countdown: Countdown): NotificationAndroid {
  if (isCountdownPaused(countdown)) return { timeoutAfter: PAUSED_TIMEOUT_MS };
  return {
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: countdown.endsAtMs,
    // Notifee rejects a timeoutAfter of 0.
    timeoutAfter: Math.max(1, getRemainingMs(countdown, Date.now())),
  };
}

/** The Android countdown: an ongoing notification with a system chronometer. */
export function createOngoingNotificationCountdown(): LiveCountdown {
  return {
    async show(taskName, countdown) {
      const channelId = await notifee.createChannel({
        id: NOTIFICATION_ID,
        name: 'Focus countdown',
        // The lock screen can hide a lower importance. A channel without `sound` is silent.
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        badge: false,
        visibility: AndroidVisibility.PUBLIC,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        ...escapeAndroidText({ title: taskName, body: describeCountdown(countdown) }),
        android: {
          ...ANDROID_NOTIFICATION_OPTIONS,
          ...getTimerOptions(countdown),
          channelId,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          visibility: AndroidVisibility.PUBLIC,
        },
      });
    },
    cancel: () => notifee.cancelNotification(NOTIFICATION_ID),
  };
}
