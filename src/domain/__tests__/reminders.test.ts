import { toTimestamp } from '@/core/dates';
import { buildAssessmentSession, buildInvalidAssessmentSession, NOW } from '@test/builders';

import { getDailyReminderTime, getWeeklyReminderTime, shiftTimeOfDay } from '../reminders';

const buildAssessmentAt = (localTime) =>
  buildAssessmentSession({ startedAt: toTimestamp(new Date(localTime)) });

describe('shiftTimeOfDay', () => {
  it.each([
    ['08:00', 60, '09:00'],
    ['08:55', 5, '09:00'],
    ['23:30', 60, '00:30'],
    ['00:00', -5, '23:55'],
  ])('shifts %s by %d minutes to %s', (timeOfDay, offsetMin, expected) => {
    expect(shiftTimeOfDay(timeOfDay, offsetMin)).toBe(expected);
  });
});

describe('getDailyReminderTime', () => {
  it.each([
    ['today for a later time', '18:30', '2027-01-09T18:30'],
    ['tomorrow for an earlier time', '08:00', '2027-01-10T08:00'],
    ['tomorrow for the current time', '09:41', '2027-01-10T09:41'],
  ])('returns %s', (_description, timeOfDay, expected) => {
    expect(getDailyReminderTime(timeOfDay, NOW)).toEqual(new Date(expected));
  });
});

describe('getWeeklyReminderTime', () => {
  it.each([
    ['09:00', '2027-01-13T09:00'],
    ['20:59', '2027-01-13T20:59'],
    ['21:00', '2027-01-14T09:00'],
    ['00:10', '2027-01-13T09:00'],
    ['08:59', '2027-01-13T09:00'],
  ])('follows an assessment on January 6 at %s with %s', (timeOfDay, expected) => {
    const sessions = [buildAssessmentAt(`2027-01-06T${timeOfDay}`)];

    expect(getWeeklyReminderTime(sessions, NOW)).toEqual(new Date(expected));
  });

  it('keeps a deferred reminder after the gate has opened', () => {
    const sessions = [buildAssessmentAt('2027-01-02T22:00')];

    const time = getWeeklyReminderTime(sessions, new Date('2027-01-09T23:00'));

    expect(time).toEqual(new Date('2027-01-10T09:00'));
  });

  it.each([
    ['no assessment', []],
    ['only an invalid assessment', [buildInvalidAssessmentSession({ daysAgo: 1 })]],
    ['a re-test that opened two days ago', [buildAssessmentSession({ daysAgo: 9 })]],
    ['an assessment dated in the future', [buildAssessmentSession({ daysAgo: -30 })]],
  ])('returns null for %s', (_description, sessions) => {
    expect(getWeeklyReminderTime(sessions, NOW)).toBeNull();
  });
});
