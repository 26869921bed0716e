/**
 * @jest-environment ./test/setup/timeZoneChangeEnvironment.js
 * @time-zone America/New_York
 */
import { refreshStores } from '@/state/lifecycle';

import { buildAssessmentSession } from '../builders';
import { flushPendingWork } from '../clock';
import { createFakeServices } from '../services.fake';
import { launchStores } from '../stores';

afterEach(() => setTimeZone('America/New_York'));

function launchWithReminders(dailyReminder, assessmentStartedAt = '2027-01-06T10:00:00-05:00') {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  const sessions = [buildAssessmentSession({ startedAt: assessmentStartedAt })];
  return launchStores({ sessions, settings: { dailyReminder, weeklyReminder: true } }, services);
}

/** Foregrounds `app` at `timestamp` and returns its scheduled notifications. */
async function foregroundApp(app, timestamp) {
  jest.setSystemTime(new Date(timestamp));
  refreshStores(app.stores);
  await flushPendingWork();
  return Object.fromEntries(app.services.notifier.scheduled);
}

describe('the daily reminder', () => {
  it.each([
    ['when DST starts', '08:00', '2027-03-13T12:00:00-05:00', '2027-03-14T08:00:00-04:00'],
    ['when DST ends', '08:00', '2027-11-06T12:00:00-04:00', '2027-11-07T08:00:00-05:00'],
    ['after a skipped hour', '02:30', '2027-03-14T12:00:00-04:00', '2027-03-15T02:30:00-04:00'],
  ])('keeps its local time %s', async (_description, timeOfDay, now, expected) => {
    const app = await launchWithReminders(timeOfDay);

    const { dailyReminder } = await foregroundApp(app, now);

    expect(dailyReminder.time).toEqual(new Date(expected));
  });

  it('returns to its local time after a time-zone change', async () => {
    const app = await launchWithReminders('08:00');
    setTimeZone('Asia/Tokyo');

    const { dailyReminder } = await foregroundApp(app, '2027-01-11T15:00:00+09:00');

    expect(dailyReminder.time).toEqual(new Date('2027-01-12T08:00:00+09:00'));
  });
});

describe('the weekly reminder', () => {
  it('keeps its local time when DST starts', async () => {
    const app = await launchWithReminders(null, '2027-03-10T10:00:00-05:00');

    const { weeklyReminder } = await foregroundApp(app, '2027-03-11T12:00:00-05:00');

    expect(weeklyReminder.time).toEqual(new Date('2027-03-17T10:00:00-04:00'));
  });

  it('waits for 09:00 when a time-zone change moves it to the night', async () => {
    const app = await launchWithReminders(null, '2027-01-06T10:00:00-05:00');
    setTimeZone('Asia/Tokyo');

    const { weeklyReminder } = await foregroundApp(app, '2027-01-11T15:00:00+09:00');

    expect(weeklyReminder.time).toEqual(new Date('2027-01-14T09:00:00+09:00'));
  });
});
