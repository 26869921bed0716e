/**
 * @jest-environment ./test/setup/timeZoneEnvironment.js
 * @time-zone Asia/Kathmandu
 */
import { toDateKey, toTimestamp } from '@/core/dates';

it('changes the dateKey before midnight in UTC', () => {
  expect(toDateKey(new Date('2026-12-31T18:15:00Z'))).toBe('2027-01-01');
});

it('writes an offset that is not a whole hour', () => {
  expect(toTimestamp(new Date('2027-01-09T04:00:00Z'))).toBe('2027-01-09T09:45:00+05:45');
});
