import { getTaskNameError } from '../taskName';

it.each([
  ['an empty name', 'blank', ''],
  ['only whitespace', 'blank', ' \t\u00a0\u3000'],
  ['1 character', null, 'a'],
  ['80 characters between spaces', null, ` ${'a'.repeat(80)} `],
  ['80 emoji', null, '📚'.repeat(80)],
  ['81 characters', 'tooLong', 'a'.repeat(81)],
])('for %s returns %s', (_description, expectedError, taskName) => {
  expect(getTaskNameError(taskName)).toBe(expectedError);
});
