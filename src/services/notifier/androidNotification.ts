import type { NotificationAndroid } from '@notifee/react-native';

import type { NotificationText } from './notifier';

/** The options that all of the app's Android notifications share. */
export const ANDROID_NOTIFICATION_OPTIONS: NotificationAndroid = {
  smallIcon: 'notification_icon',
  color: '#5450D6',
  // Without a pressAction, a press does not open the app.
  pressAction: { id: 'default' },
};

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('  ', ' &nbsp;');
}

/** Notifee on Android parses `title` and `body` as HTML, which also collapses repeated spaces. */
export function escapeAndroidText({ title, body }: NotificationText): NotificationText {
  return { title: escapeHtml(title), body: escapeHtml(body) };
}
