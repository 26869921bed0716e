import { createRange } from '@/core/array';
import {
  buildAssessmentSession,
  buildCircuitSession,
  buildDailySession,
  buildDrillSession,
  buildFocusSession,
  buildInvalidAssessmentSession,
  buildPracticeChallengeSession,
} from '@test/builders';

import { deriveCompanion } from '../companion';

const getClarity = (sessions) => deriveCompanion(sessions).clarity;
const buildDailySessions = (count) =>
  createRange(count).map((daysAgo) => buildDailySession({ daysAgo }));

describe('clarity', () => {
  it('starts at 0', () => {
    expect(getClarity([])).toBe(0);
  });

  it.each([0, 50, 100])('is 15 after a first assessment with an index of %i', (index) => {
    expect(getClarity([buildAssessmentSession({ index })])).toBe(15);
  });

  it('rises by 5 for a re-test with a lower index', () => {
    const retest = buildAssessmentSession({ kind: 'weekly', index: 20 });

    expect(getClarity([buildAssessmentSession({ index: 90 }), retest])).toBe(20);
  });

  it('counts an invalid assessment', () => {
    expect(getClarity([buildInvalidAssessmentSession()])).toBe(15);
  });

  it.each([
    [599, 0],
    [600, 1],
    [1500, 2],
  ])('for %i focus seconds is %i', (actualSec, expected) => {
    expect(getClarity([buildFocusSession({ actualSec })])).toBe(expected);
  });

  it('sums the seconds of focus sessions that ended early before rounding', () => {
    const sessions = [330, 270].map((actualSec) =>
      buildFocusSession({ status: 'ended_early', actualSec }),
    );

    expect(getClarity(sessions)).toBe(1);
  });

  it('ignores drills, circuits and practice challenges', () => {
    expect(
      getClarity([buildDrillSession(), buildCircuitSession(), buildPracticeChallengeSession()]),
    ).toBe(0);
  });

  it('rises by 10 at the seventh daily challenge', () => {
    expect(getClarity(buildDailySessions(7))).toBe(10);
  });

  it('does not count an abandoned daily challenge as the seventh', () => {
    expect(getClarity([...buildDailySessions(6), buildDailySession({ status: 'abandoned' })])).toBe(
      0,
    );
  });

  it.each([
    [35_999, 59],
    [36_000, 70],
  ])('includes the milestone only from ten focus hours: %i s gives %i', (actualSec, expected) => {
    expect(getClarity([buildFocusSession({ actualSec })])).toBe(expected);
  });

  it('stops at 100', () => {
    expect(getClarity(createRange(30).map(() => buildAssessmentSession()))).toBe(100);
  });
});
