import { formatFocusTime, formatShortFocusTime } from '../focus';

it.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [119, '1 minute'],
  [5400, '90 minutes'],
])('formats %d seconds for a sentence as "%s"', (totalSec, expectedText) => {
  expect(formatFocusTime(totalSec)).toBe(expectedText);
});

it.each([
  [40, '40 sec'],
  [3599, '59 min'],
  [3600, '1 h'],
  [4500, '1 h 15 min'],
])('formats %d seconds for a statistic as "%s"', (totalSec, expectedText) => {
  expect(formatShortFocusTime(totalSec)).toBe(expectedText);
});
