import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { ANDROID_NOTIFICATION_OPTIONS, escapeAndroidText } from './androidNotification';
import {
  NOTIFICATION_IDS,
  type NotificationId,
  type NotificationPermission,
  type Notifier,
} from './notifier';
import { createPressEmitter } from './pressEmitter';

/** Android can report the press that launched the app both as an event and as the initial one. */
const DUPLICATE_PRESS_WINDOW_MS = 5000;

const FOCUS_END_CHANNEL = { id: 'focusEnd', name: 'End of a focus session' };
const REMINDER_CHANNEL = { id: 'reminders', name: 'Reminders' };

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function createChannel(id: NotificationId): Promise<string> {
  return notifee.createChannel({
    ...(id === 'focusEnd' ? FOCUS_END_CHANNEL : REMINDER_CHANNEL),
    // A higher importance shows a banner, which could cover a timed task.
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

/** Without the exact-alarm permission, Notifee silently drops an exact alarm. */
async function getAlarmType(id: NotificationId): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return id === 'focusEnd' && android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function subscribeToPresses(listener: (id: NotificationId) => void): void {
  const pressTimesMs = new Map<NotificationId, number>();

  function handlePress(notification: Notification | undefined): void {
    const id = NOTIFICATION_IDS.find((knownId) => knownId === notification?.id);
    if (id === undefined) return;
    const elapsedMs = Date.now() - (pressTimesMs.get(id) ?? 0);
    if (Math.abs(elapsedMs) < DUPLICATE_PRESS_WINDOW_MS) return;
    pressTimesMs.set(id, Date.now());
    listener(id);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS delivers the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      (initial) => handlePress(initial?.notification),
      // Without the press, the app opens on Home as at any other launch.
      () => undefined,
    );
  }
}

/**
 * Call once, at the top level of the entry point: it registers Notifee's single background handler,
 * which must exist when Android starts the process without rendering the app.
 */
export function createDeviceNotifier(): Notifier {
  const { emitPress, addPressListener } = createPressEmitter();
  subscribeToPresses(emitPress);

  return {
    async schedule(id, time, repeat, text) {
      await notifee.createTriggerNotification(
        {
          id,
          ...(Platform.OS === 'android' ? escapeAndroidText(text) : text),
          android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId: await createChannel(id) },
          ios: { sound: 'default', foregroundPresentationOptions: { banner: false, list: true } },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          repeatFrequency: repeat === 'daily' ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
          alarmManager: { type: await getAlarmType(id) },
        },
      );
    },
    cancel: (id) => notifee.cancelNotification(id),
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    addPressListener,
  };
}
