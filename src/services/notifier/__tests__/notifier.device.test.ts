import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { NOW } from '@test/builders';
import { notifeeModule } from '@test/notifeeModule.fake';

import { createDeviceNotifier } from '../notifier.device';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@test/notifeeModule.fake').loadNotifee(),
);

const TIME = new Date(2027, 0, 9, 10, 6);
const TEXT = { title: 'Title', body: 'Body' };

async function scheduleNotification(id, repeat = 'none', text = TEXT) {
  await createDeviceNotifier().schedule(id, TIME, repeat, text);
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitEvent(registrationName, id, type = EventType.PRESS) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  handleEvent({ type, detail: { notification: { id } } });
}

function recordPresses(notifier) {
  const pressedIds = [];
  notifier.addPressListener((id) => pressedIds.push(id));
  return pressedIds;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');
  jest.spyOn(notifee, 'cancelNotification');
  notifeeModule.getNotificationSettings.mockResolvedValue({ android: {} });
});

it.each([
  ['none', RepeatFrequency.NONE],
  ['daily', RepeatFrequency.DAILY],
])('schedules a timestamp trigger with repeat "%s"', async (repeat, repeatFrequency) => {
  expect(await scheduleNotification('dailyReminder', repeat)).toMatchObject({
    notification: { id: 'dailyReminder', title: 'Title', body: 'Body' },
    trigger: { type: TriggerType.TIMESTAMP, timestamp: TIME.getTime(), repeatFrequency },
  });
});

it('escapes markup on Android only', async () => {
  const text = { title: '<b>R&D</b>', body: 'a  b' };

  const { notification } = await scheduleNotification('focusEnd', 'none', text);

  expect(notification).toMatchObject(
    Platform.select({
      ios: text,
      android: { title: '&lt;b&gt;R&amp;D&lt;/b&gt;', body: 'a &nbsp;b' },
    }),
  );
});

it('sets the options of its platform', async () => {
  const { notification } = await scheduleNotification('focusEnd');

  expect(notification[Platform.OS]).toMatchObject(
    Platform.select({
      ios: { sound: 'default', foregroundPresentationOptions: { banner: false, list: true } },
      android: {
        channelId: 'focusEnd',
        smallIcon: 'notification_icon',
        pressAction: { launchActivity: 'default' },
      },
    }),
  );
});

it.each([
  ['focusEnd', 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['focusEnd', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ['dailyReminder', 'ENABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('schedules %s, with exact alarms %s, as %s', async (id, settingName, expectedTypeName) => {
  const android = { alarm: AndroidNotificationSetting[settingName] };
  jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValueOnce({ android });

  const { trigger } = await scheduleNotification(id);

  expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedTypeName] });
});

it('cancels by id', async () => {
  await createDeviceNotifier().cancel('weeklyReminder');

  expect(notifee.cancelNotification).toHaveBeenLastCalledWith('weeklyReminder');
});

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (statusName, expectedPermission) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifeeModule.getNotificationSettings.mockResolvedValue(settings);
  notifeeModule.requestPermission.mockResolvedValue(settings);
  const notifier = createDeviceNotifier();

  expect(await notifier.getPermission()).toBe(expectedPermission);
  expect(await notifier.requestPermission()).toBe(expectedPermission);
});

describe('presses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('arrive from %s', (registrationName) => {
    const pressedIds = recordPresses(createDeviceNotifier());

    emitEvent(registrationName, 'dailyReminder');

    expect(pressedIds).toEqual(['dailyReminder']);
  });

  it('exclude other events and unknown ids', () => {
    const pressedIds = recordPresses(createDeviceNotifier());

    emitEvent('onBackgroundEvent', 'dailyReminder', EventType.DELIVERED);
    emitEvent('onForegroundEvent', 'unknown');

    expect(pressedIds).toEqual([]);
  });

  it('reach only the first listener that is added after them', () => {
    const notifier = createDeviceNotifier();
    emitEvent('onBackgroundEvent', 'weeklyReminder');

    expect(recordPresses(notifier)).toEqual(['weeklyReminder']);
    expect(recordPresses(notifier)).toEqual([]);
  });

  it('arrive again for a later notification with the same id', () => {
    const pressedIds = recordPresses(createDeviceNotifier());

    emitEvent('onBackgroundEvent', 'focusEnd');
    jest.advanceTimersByTime(5000);
    emitEvent('onBackgroundEvent', 'focusEnd');

    expect(pressedIds).toEqual(['focusEnd', 'focusEnd']);
  });
});

describe('the press that launched the app', () => {
  beforeEach(() => {
    notifeeModule.getInitialNotification.mockResolvedValue({ notification: { id: 'focusEnd' } });
  });
  afterEach(() => {
    notifeeModule.getInitialNotification.mockResolvedValue(null);
  });

  it('is read from the initial notification on Android only', async () => {
    const notifier = createDeviceNotifier();
    await jest.advanceTimersByTimeAsync(0);

    expect(recordPresses(notifier)).toEqual(Platform.select({ android: ['focusEnd'], ios: [] }));
  });

  it('arrives once when an event also reports it', async () => {
    const pressedIds = recordPresses(createDeviceNotifier());
    await jest.advanceTimersByTimeAsync(1000);

    emitEvent('onForegroundEvent', 'focusEnd');

    expect(pressedIds).toEqual(['focusEnd']);
  });
});
