/** `focusCountdown` is posted by LiveCountdown. The notifier only reports its presses. */
export const NOTIFICATION_IDS = [
  'dailyReminder',
  'weeklyReminder',
  'focusEnd',
  'focusCountdown',
] as const;

export type NotificationId = (typeof NOTIFICATION_IDS)[number];
export type NotificationRepeat = 'none' | 'daily';
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Plain text. An adapter escapes it where its platform parses markup. */
export interface NotificationText {
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifier {
  /** Schedules a notification for `time`, replacing any that has the same `id`. */
  schedule: (
    id: NotificationId,
    time: Date,
    repeat: NotificationRepeat,
    text: NotificationText,
  ) => Promise<void>;
  /** Removes the notification `id`, whether it is scheduled or displayed. */
  cancel: (id: NotificationId) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Reports each press, including the one that launched the app. Returns an unsubscribe function. */
  addPressListener: (listener: (id: NotificationId) => void) => () => void;
}
