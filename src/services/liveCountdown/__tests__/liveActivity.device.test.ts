import notifee from '@notifee/react-native';
import { createLiveActivity } from 'expo-widgets';

import { pauseCountdown, startCountdown } from '@/domain/focus/countdown';
import { NOW } from '@test/builders';

import { createLiveActivityCountdown } from '../liveActivity.device';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@test/notifeeModule.fake').loadNotifee(),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const END_TIME = new Date(2027, 0, 9, 10, 6);
const running = startCountdown(25, NOW.getTime());

function createActivity() {
  return { update: jest.fn(async () => undefined), end: jest.fn(async () => undefined) };
}

function createAdapter(activities = []) {
  const start = jest.fn();
  createLiveActivity.mockReturnValue({ start, getInstances: () => activities });
  return { liveCountdown: createLiveActivityCountdown(), start };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW.getTime() + 300_000 });
  jest.spyOn(notifee, 'displayNotification').mockClear();
  jest.spyOn(notifee, 'cancelNotification').mockClear();
});

it('starts an activity that links to the countdown and becomes stale at the end time', async () => {
  const { liveCountdown, start } = createAdapter();

  await liveCountdown.show('<b>R&D</b>', running);

  const expectedProps = {
    taskName: '<b>R&D</b>',
    statusText: 'Ends at 10:06',
    plannedMs: 1_500_000,
    endsAtMs: END_TIME.getTime(),
    isPaused: false,
    remainingText: '20:00',
    remainingRatio: 0.8,
  };
  expect(start.mock.calls).toEqual([[expectedProps, 'fovea://countdown', END_TIME]]);
});

it('updates the existing activity, without a stale date, at a pause', async () => {
  const activity = createActivity();
  const { liveCountdown, start } = createAdapter([activity]);

  await liveCountdown.show('Write', pauseCountdown(running, Date.now()));

  expect(activity.update.mock.calls).toMatchObject([
    [{ isPaused: true, statusText: 'Paused', remainingText: '20:00' }, undefined],
  ]);
  expect(start).not.toHaveBeenCalled();
});

it('posts the end time as a notification when activities are disabled', async () => {
  const { liveCountdown, start } = createAdapter();
  start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });

  await liveCountdown.show('<b>R&D</b>', running);

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: 'focusCountdown', title: '<b>R&D</b>', body: 'Ends at 10:06' }],
  ]);
});

it('removes the fallback notification once an activity starts', async () => {
  await createAdapter().liveCountdown.show('Write', running);

  expect(notifee.cancelNotification).toHaveBeenCalledWith('focusCountdown');
});

it('removes the fallback notification on cancel', async () => {
  await createAdapter().liveCountdown.cancel();

  expect(notifee.cancelNotification).toHaveBeenCalledWith('focusCountdown');
});

it('ends every leftover activity, even if one is already gone', async () => {
  const activities = [createActivity(), createActivity()];
  activities[0].end.mockRejectedValue(new Error('activity not found'));

  await createAdapter(activities).liveCountdown.cancel();

  expect(activities.map(({ end }) => end.mock.lastCall)).toEqual([['immediate'], ['immediate']]);
});
