import { filterSessions } from '../historyFilters';

const KINDS = ['assessment', 'weekly', 'daily', 'practice_challenge', 'drill', 'circuit', 'focus'];

it.each([
  ['all', KINDS],
  ['assessments', ['assessment', 'weekly']],
  ['daily', ['daily']],
  ['practice', ['practice_challenge', 'drill', 'circuit']],
  ['focus', ['focus']],
])('the filter %s keeps %j', (filter, expectedKinds) => {
  const sessions = KINDS.map((kind) => ({ kind }));

  expect(filterSessions(sessions, filter).map(({ kind }) => kind)).toEqual(expectedKinds);
});
