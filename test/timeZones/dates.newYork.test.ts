/**
 * @jest-environment ./test/setup/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { toDateKey, toTimestamp } from '@/core/dates';

describe('toDateKey', () => {
  it('keeps the local date after midnight in UTC', () => {
    expect(toDateKey(new Date('2027-01-10T04:59:59Z'))).toBe('2027-01-09');
  });

  it('changes at local midnight', () => {
    expect(toDateKey(new Date('2027-01-10T05:00:00Z'))).toBe('2027-01-10');
  });

  it('changes after 23 hours on the day that DST starts', () => {
    expect(toDateKey(new Date('2027-03-15T04:00:00Z'))).toBe('2027-03-15');
  });

  it('lasts 25 hours on the day that DST ends', () => {
    expect(toDateKey(new Date('2027-11-08T04:59:59Z'))).toBe('2027-11-07');
  });
});

describe('toTimestamp', () => {
  it.each([
    ['just before DST starts', '2027-03-14T06:59:59Z', '2027-03-14T01:59:59-05:00'],
    ['when DST starts', '2027-03-14T07:00:00Z', '2027-03-14T03:00:00-04:00'],
    ['in the first repeated hour', '2027-11-07T05:30:00Z', '2027-11-07T01:30:00-04:00'],
    ['in the second repeated hour', '2027-11-07T06:30:00Z', '2027-11-07T01:30:00-05:00'],
  ])('carries the offset in force %s', (_description, instant, expected) => {
    expect(toTimestamp(new Date(instant))).toBe(expected);
  });
});
