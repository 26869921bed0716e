import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

import { pauseCountdown, startCountdown } from '@/domain/focus/countdown';
import { NOW } from '@test/builders';

import { createOngoingNotificationCountdown } from '../ongoingNotification.device';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@test/notifeeModule.fake').loadNotifee(),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const running = startCountdown(25, NOW.getTime());

async function showCountdown(taskName, countdown) {
  await createOngoingNotificationCountdown().show(taskName, countdown);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW.getTime() + 60_000 });
  jest.spyOn(notifee, 'createChannel');
  jest.spyOn(notifee, 'displayNotification');
  jest.spyOn(notifee, 'cancelNotification');
});

it('posts an ongoing chronometer that times out at the end time', async () => {
  expect(await showCountdown('Write', running)).toMatchObject({
    id: 'focusCountdown',
    title: 'Write',
    body: 'Ends at 10:06',
    android: {
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: new Date(2027, 0, 9, 10, 6).getTime(),
      timeoutAfter: 1_440_000,
    },
  });
});

it('uses a silent channel that the lock screen shows', async () => {
  await showCountdown('Write', running);

  expect(notifee.createChannel).toHaveBeenLastCalledWith({
    id: 'focusCountdown',
    name: 'Focus countdown',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
    visibility: AndroidVisibility.PUBLIC,
  });
});

it('replaces the chronometer with static text while paused', async () => {
  const notification = await showCountdown('Write', pauseCountdown(running, Date.now()));

  expect(notification.body).toBe('Paused · 24:00 left');
  expect(notification.android.showChronometer).toBeUndefined();
});

it('keeps the timeout positive after the end time', async () => {
  jest.setSystemTime(running.endsAtMs);

  expect((await showCountdown('Write', running)).android.timeoutAfter).toBe(1);
});

it.each([
  ['<b>R&D</b>', '&lt;b&gt;R&amp;D&lt;/b&gt;'],
  ['&lt;', '&amp;lt;'],
  ['مراجعة التقرير 📚', 'مراجعة التقرير 📚'],
])('posts the task name %s as the HTML %s', async (taskName, expectedTitle) => {
  expect((await showCountdown(taskName, running)).title).toBe(expectedTitle);
});

it('cancels the notification of an earlier launch', async () => {
  await createOngoingNotificationCountdown().cancel();

  expect(notifee.cancelNotification).toHaveBeenLastCalledWith('focusCountdown');
});
