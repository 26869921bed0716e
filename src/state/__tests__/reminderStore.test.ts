import { buildAssessmentSession, buildInvalidAssessmentSession } from '@test/builders';
import { flushPendingWork } from '@test/clock';
import { createFakeServices } from '@test/services.fake';
import { launchStores } from '@test/stores';

let services;
let notifier;

beforeEach(() => {
  services = createFakeServices();
  notifier = services.notifier;
  notifier.permission = 'granted';
});

function launchWithReminders() {
  const sessions = [buildAssessmentSession({ daysAgo: 3 })];
  const settings = { dailyReminder: '08:00', weeklyReminder: true };
  return launchStores({ sessions, settings }, services);
}

it('schedules a repeating daily reminder at launch', async () => {
  await launchWithReminders();

  expect(notifier.scheduled.get('dailyReminder')).toMatchObject({
    time: new Date('2027-01-10T08:00'),
    repeat: 'daily',
  });
});

it('schedules a one-shot weekly reminder at launch', async () => {
  await launchWithReminders();

  expect(notifier.scheduled.get('weeklyReminder')).toMatchObject({
    time: new Date('2027-01-13T09:41'),
    repeat: 'none',
  });
});

it('does not ask for the permission at launch', async () => {
  notifier.permission = 'undetermined';

  await launchWithReminders();

  expect(notifier.permission).toBe('undetermined');
});

it.each([
  ['dailyReminder', true, 'granted'],
  ['weeklyReminder', true, 'granted'],
  ['dailyReminder', false, 'undetermined'],
])('after setting %s to %s has the permission %s', async (id, isEnabled, expected) => {
  notifier.permission = 'undetermined';
  const app = await launchStores({}, services);

  app.getReminderState().setReminderEnabled(id, isEnabled);
  await flushPendingWork();

  expect(notifier.permission).toBe(expected);
});

it('schedules nothing without the permission', async () => {
  notifier.permission = 'denied';

  await launchWithReminders();

  expect(notifier.scheduled.size).toBe(0);
});

it.each([
  ['moves after a valid', buildAssessmentSession, '2027-01-16T09:41'],
  ['stays after an invalid', buildInvalidAssessmentSession, '2027-01-13T09:41'],
])('the weekly reminder %s assessment', async (_description, buildSession, expected) => {
  const app = await launchWithReminders();

  await app.getSessionState().saveSession(buildSession({ kind: 'weekly' }));
  await flushPendingWork();

  expect(notifier.scheduled.get('weeklyReminder').time).toEqual(new Date(expected));
});

it('cancels only the reminder that is turned off', async () => {
  const app = await launchWithReminders();

  await app.getSettingsState().updateSettings({ weeklyReminder: false });
  await flushPendingWork();

  expect([...notifier.scheduled.keys()]).toEqual(['dailyReminder']);
});

it('cancels a reminder that is turned off while it is being scheduled', async () => {
  const app = await launchStores({}, services);
  const { schedule } = notifier;
  notifier.schedule = (...args) =>
    new Promise((resolve) => setTimeout(() => resolve(schedule(...args)), 500));
  await app.getSettingsState().updateSettings({ dailyReminder: '08:00' });
  await flushPendingWork();

  await app.getSettingsState().updateSettings({ dailyReminder: null });
  await jest.advanceTimersByTimeAsync(1000);

  expect(notifier.scheduled.size).toBe(0);
});

it('reports a failure to read the permission', async () => {
  notifier.getPermission = () => Promise.reject(new Error('simulated failure'));

  const app = await launchWithReminders();

  expect(app.getReminderState().hasSyncFailed).toBe(true);
});
