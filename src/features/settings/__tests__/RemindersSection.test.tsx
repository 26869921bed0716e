import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Linking } from 'react-native';

import { launchApp, pressButton, pressControl } from '@test/app';
import { buildAssessmentSession } from '@test/builders';
import { pressNotification, suspendApp } from '@test/device';

async function launchSettings(options = {}) {
  const { services, getPathname } = await launchApp({ url: '/settings', ...options });
  return { notifier: services.notifier, getPathname };
}

const toggleDailyReminder = () => pressControl('switch', 'Daily challenge reminder');
const toggleWeeklyReminder = () => pressControl('switch', 'Weekly re-test reminder');

describe('the daily reminder', () => {
  afterEach(() => useCalendars.mockReturnValue([{ uses24hourClock: false }]));

  it('is scheduled for 08:00 when turned on', async () => {
    const { notifier } = await launchSettings();

    await toggleDailyReminder();

    expect(notifier.scheduled.get('dailyReminder').time).toEqual(new Date('2027-01-10T08:00'));
  });

  it('is cancelled when turned off', async () => {
    const { notifier } = await launchSettings();
    await toggleDailyReminder();

    await toggleDailyReminder();

    expect(notifier.scheduled.size).toBe(0);
  });

  it.each([
    ['Save', '2027-01-10T08:55'],
    ['Cancel', '2027-01-10T08:00'],
  ])('after stepping to 08:55 and "%s" is due at %s', async (label, expected) => {
    const { notifier } = await launchSettings();
    await toggleDailyReminder();
    await pressButton(/^Reminder time/);

    await pressButton('1 hour later');
    await pressButton('5 minutes earlier');
    await pressButton(label);

    expect(notifier.scheduled.get('dailyReminder').time).toEqual(new Date(expected));
  });

  it.each([
    ['7:05 PM', false],
    ['19:05', true],
  ])('reads %s when uses24hourClock is %s', async (expected, uses24hourClock) => {
    useCalendars.mockReturnValue([{ uses24hourClock }]);

    await launchSettings({ settings: { dailyReminder: '19:05' } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the weekly reminder', () => {
  it('is scheduled for the opening of the re-test when turned on', async () => {
    const sessions = [buildAssessmentSession({ daysAgo: 3 })];
    const { notifier } = await launchSettings({ sessions });

    await toggleWeeklyReminder();

    expect(notifier.scheduled.get('weeklyReminder').time).toEqual(new Date('2027-01-13T09:41'));
  });

  it.each([
    ['After your first test', []],
    ['Jan 13 at 9:41 AM', [buildAssessmentSession({ daysAgo: 3 })]],
    ['Your re-test is open now', [buildAssessmentSession({ daysAgo: 9 })]],
  ])('shows its schedule as "%s"', async (expected, sessions) => {
    await launchSettings({ sessions, settings: { weeklyReminder: true } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('when the permission is refused', () => {
  async function refusePermission() {
    const { notifier } = await launchSettings();
    notifier.promptResult = 'denied';
    await toggleDailyReminder();
    return notifier;
  }

  it('says that notifications are off', async () => {
    await refusePermission();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();
    await refusePermission();

    await pressButton('Open system settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('gives directions if that link fails', async () => {
    jest.spyOn(Linking, 'openSettings').mockRejectedValueOnce(new Error('simulated failure'));
    await refusePermission();

    await pressButton('Open system settings');

    expect(screen.getByText(/System settings didn’t open/)).toBeOnTheScreen();
  });

  it('schedules the reminder once the system settings allow it', async () => {
    const notifier = await refusePermission();

    notifier.permission = 'granted';
    await suspendApp(5000);

    expect(notifier.scheduled.has('dailyReminder')).toBe(true);
  });
});

it('offers the system prompt when a reminder is on and the permission is undetermined', async () => {
  const { notifier } = await launchSettings({ settings: { dailyReminder: '08:00' } });

  await pressButton('Allow notifications');

  expect(notifier.scheduled.has('dailyReminder')).toBe(true);
});

it('offers a retry when scheduling fails', async () => {
  const { notifier } = await launchSettings();
  notifier.shouldFail = true;
  await toggleDailyReminder();
  notifier.shouldFail = false;

  await pressButton('Try again');

  expect(notifier.scheduled.has('dailyReminder')).toBe(true);
});

it.each([
  ['dailyReminder', '/daily'],
  ['weeklyReminder', '/assessment'],
])('a press on the notification %s opens %s', async (id, expectedPath) => {
  const sessions = [buildAssessmentSession({ daysAgo: 7 })];
  const { notifier, getPathname } = await launchSettings({ sessions });

  await pressNotification(notifier, id);

  expect(getPathname()).toBe(expectedPath);
});
