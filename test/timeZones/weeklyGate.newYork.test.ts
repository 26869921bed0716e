/**
 * @jest-environment ./test/setup/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { getDaysUntilRetest } from '@/domain/assessment/weeklyGate';

const getDaysRemaining = (lastWeeklyAt, now) =>
  getDaysUntilRetest(new Date(lastWeeklyAt), new Date(now));

describe('in the 167-hour week in which DST starts', () => {
  const lastWeeklyAt = '2027-03-10T09:00:00-05:00';

  it('is closed a minute before the same local time', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-03-17T08:59:00-04:00')).toBe(1);
  });

  it('opens at the same local time', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-03-17T09:00:00-04:00')).toBe(0);
  });

  it('counts the 23-hour day as a full day', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-03-14T09:00:00-04:00')).toBe(3);
  });
});

describe('in the 169-hour week in which DST ends', () => {
  const lastWeeklyAt = '2027-11-03T09:00:00-04:00';

  it('is still closed after 168 hours', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-11-10T08:00:00-05:00')).toBe(1);
  });

  it('opens at the same local time', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-11-10T09:00:00-05:00')).toBe(0);
  });
});

describe('when the opening time falls in the skipped hour', () => {
  const lastWeeklyAt = '2027-03-07T02:30:00-05:00';

  it('reports 1 day while it is closed', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-03-14T03:15:00-04:00')).toBe(1);
  });

  it('opens an hour later on the clock', () => {
    expect(getDaysRemaining(lastWeeklyAt, '2027-03-14T03:30:00-04:00')).toBe(0);
  });
});

it('reports 7 days just after an assessment in the repeated hour', () => {
  expect(getDaysRemaining('2027-11-07T01:50:00-04:00', '2027-11-07T01:05:00-05:00')).toBe(7);
});

it('counts from the instant of an assessment taken in another time zone', () => {
  expect(getDaysRemaining('2027-01-02T09:00:00+09:00', '2027-01-08T19:00:00-05:00')).toBe(0);
});
