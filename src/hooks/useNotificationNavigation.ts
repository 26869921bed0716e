import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationId } from '@/services/notifier/notifier';
import { useServices } from '@/state/ServicesContext';

import { useIsTimedTaskOpen } from './useIsTimedTaskOpen';

const NOTIFICATION_ROUTES: Record<NotificationId, Href | null> = {
  dailyReminder: '/daily',
  weeklyReminder: '/assessment',
  focusCountdown: '/countdown',
  // Opening the app already shows the finished session, which another route would cover.
  focusEnd: null,
};

/** Opens the screen of each pressed notification, unless that would interrupt a timed task. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  const isTimedTaskOpen = useIsTimedTaskOpen();
  const onPress = useEffectEvent((id: NotificationId) => {
    const route = NOTIFICATION_ROUTES[id];
    if (route !== null && !isTimedTaskOpen) router.navigate(route);
  });

  useEffect(() => notifier.addPressListener((id) => onPress(id)), [notifier]);
}
