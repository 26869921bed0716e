import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationId } from '@/services/notifier/notifier';
import { useServices } from '@/state/ServicesContext';

import { useIsTimedTaskOpen } from './useIsTimedTaskOpen';

const NOTIFICATION_ROUTES: Record<NotificationId, Href> = {
  dailyReminder: '/daily',
  weeklyReminder: '/assessment',
  focusEnd: '/focus',
};

/** Opens the screen of each pressed notification, unless that would interrupt a timed task. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  const isTimedTaskOpen = useIsTimedTaskOpen();
  const onPress = useEffectEvent((id: NotificationId) => {
    if (!isTimedTaskOpen) router.navigate(NOTIFICATION_ROUTES[id]);
  });

  useEffect(() => notifier.addPressListener((id) => onPress(id)), [notifier]);
}
