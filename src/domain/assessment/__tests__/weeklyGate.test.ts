import { buildAssessmentSession, buildInvalidAssessmentSession, NOW } from '@test/builders';

import { getDaysUntilRetest, getWeeklyGate } from '../weeklyGate';

// Daylight-saving cases are in test/timeZones/.

describe('getDaysUntilRetest after an assessment on 2 January at 09:00', () => {
  const lastWeeklyAt = new Date('2027-01-02T09:00:00');

  it.each([
    ['2027-01-02T09:00:00', 7],
    ['2027-01-03T08:59:59', 7],
    ['2027-01-03T09:00:00', 6],
    ['2027-01-05T09:00:00', 4],
    ['2027-01-09T08:59:59.999', 1],
    ['2027-01-09T09:00:00', 0],
    ['2027-01-11T09:00:00', 0],
    ['2029-01-02T09:00:00', 0],
  ])('at %s returns %i', (now, expected) => {
    expect(getDaysUntilRetest(lastWeeklyAt, new Date(now))).toBe(expected);
  });

  it('returns 0 when the clock is earlier than the assessment', () => {
    expect(getDaysUntilRetest(lastWeeklyAt, new Date('2026-06-01T09:00:00'))).toBe(0);
  });
});

describe('getWeeklyGate', () => {
  it('has no baseline until an assessment is valid', () => {
    expect(getWeeklyGate([buildInvalidAssessmentSession()], NOW)).toEqual({ status: 'noBaseline' });
  });

  it('closes for seven days from the start of the latest valid assessment', () => {
    const sessions = [12, 3].map((daysAgo) => buildAssessmentSession({ daysAgo }));

    expect(getWeeklyGate(sessions, NOW)).toEqual({
      status: 'closed',
      opensAt: new Date(2027, 0, 13, 9, 41),
      daysRemaining: 4,
    });
  });

  it('stays open after an invalid attempt', () => {
    const sessions = [buildAssessmentSession({ daysAgo: 9 }), buildInvalidAssessmentSession()];

    expect(getWeeklyGate(sessions, NOW)).toEqual({ status: 'open' });
  });

  it('is not closed by an assessment dated after now', () => {
    const sessions = [buildAssessmentSession({ daysAgo: -300 })];

    expect(getWeeklyGate(sessions, NOW)).toEqual({ status: 'open' });
  });

  it('is not held open by an assessment dated after now', () => {
    const sessions = [3, -300].map((daysAgo) => buildAssessmentSession({ daysAgo }));

    expect(getWeeklyGate(sessions, NOW)).toMatchObject({ status: 'closed', daysRemaining: 4 });
  });
});
