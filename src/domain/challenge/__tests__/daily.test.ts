import { buildDailySession } from '@test/builders';

import { createUnfinishedDaily, findDailySession } from '../daily';

it.each(['2027-01-09T23:59:50-11:00', '2027-01-09T00:00:05+14:00'])(
  'gives a run started at %s the seed of its local date',
  (startedAt) => {
    expect(createUnfinishedDaily({ id: 'daily', startedAt }, []).result).toMatchObject({
      dateKey: '2027-01-09',
      seed: 1297568336,
    });
  },
);

it('finds the earlier of two runs that share a date', () => {
  const sessions = [buildDailySession({ id: 'earlier' }), buildDailySession({ id: 'later' })];

  expect(findDailySession(sessions, '2027-01-09').id).toBe('earlier');
});
