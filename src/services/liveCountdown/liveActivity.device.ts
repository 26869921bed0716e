import notifee from '@notifee/react-native';
import { createLiveActivity } from 'expo-widgets';

import { getRemainingMs, isCountdownPaused } from '@/domain/focus/countdown';
import type { Countdown } from '@/domain/focus/records';

import { describeCountdown, formatRemainingTime } from './countdownText';
import { renderFocusActivity, type FocusActivityProps } from './liveActivityLayout.device';
import type { LiveCountdown } from './liveCountdown';
import type { NotificationId } from '../notifier/notifier';

const FALLBACK_NOTIFICATION_ID: NotificationId = 'focusCountdown';
const COUNTDOWN_URL = 'fovea://countdown';

function createActivityProps(taskName: string, countdown: Countdown): FocusActivityProps {
  const isPaused = isCountdownPaused(countdown);
  return {
    taskName,
    statusText: isPaused ? 'Paused' : describeCountdown(countdown),
    plannedMs: countdown.plannedMs,
    endsAtMs: countdown.endsAtMs,
    isPaused,
    remainingText: formatRemainingTime(countdown),
    remainingRatio: getRemainingMs(countdown, Date.now()) / countdown.plannedMs,
  };
}

async function showFallbackNotification(taskName: string, countdown: Countdown): Promise<void> {
  await notifee.displayNotification({
    id: FALLBACK_NOTIFICATION_ID,
    title: taskName,
    body: describeCountdown(countdown),
    ios: { foregroundPresentationOptions: { banner: false, list: true, sound: false } },
  });
}

/** The iOS countdown: a Live Activity, or a notification when the user has disabled activities. */
export function createLiveActivityCountdown(): LiveCountdown {
  const activityFactory = createLiveActivity('FocusCountdown', renderFocusActivity);

  async function showActivity(taskName: string, countdown: Countdown): Promise<void> {
    const props = createActivityProps(taskName, countdown);
    const staleDate = props.isPaused ? undefined : new Date(countdown.endsAtMs);
    const [activity] = activityFactory.getInstances();
    if (activity) {
      await activity.update(props, staleDate);
    } else {
      activityFactory.start(props, COUNTDOWN_URL, staleDate);
    }
  }

  return {
    async show(taskName, countdown) {
      try {
        await showActivity(taskName, countdown);
      } catch {
        // Starting an activity throws when the user has disabled Live Activities.
        return showFallbackNotification(taskName, countdown);
      }
      await notifee.cancelNotification(FALLBACK_NOTIFICATION_ID);
    },
    async cancel() {
      await notifee.cancelNotification(FALLBACK_NOTIFICATION_ID);
      // `end` rejects for an activity that is already gone.
      await Promise.allSettled(
        activityFactory.getInstances().map((activity) => activity.end('immediate')),
      );
    },
  };
}
