import { formatAccuracy } from '../formatAccuracy';

it.each([
  [0, '0%'],
  [0.6, '60%'],
  [0.85, '85%'],
  [0.886, '89%'],
  [1, '100%'],
])('formats %d as %s', (accuracy, expectedText) => {
  expect(formatAccuracy(accuracy)).toBe(expectedText);
});

it.each([
  [0.5999, '59%'],
  [0.8452, '84%'],
  [0.996, '99%'],
])('formats %d as %s, not as the threshold that it missed', (accuracy, expectedText) => {
  expect(formatAccuracy(accuracy)).toBe(expectedText);
});
