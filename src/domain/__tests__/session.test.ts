import * as v from 'valibot';

import {
  buildAssessmentSession,
  buildCircuitSession,
  buildDailySession,
  buildDrillSession,
  buildFocusSession,
  buildPracticeChallengeSession,
  NOW,
} from '@test/builders';
import { getSessionIds } from '@test/userData';

import {
  completeSession,
  sessionSchema,
  sortSessions,
  startSession,
  upsertSession,
} from '../session';

describe('sessionSchema', () => {
  it.each([
    buildAssessmentSession(),
    buildAssessmentSession({ kind: 'weekly', scaleVersion: 'v1' }),
    buildPracticeChallengeSession(),
    buildDailySession(),
    buildDrillSession(),
    buildCircuitSession(),
    buildFocusSession(),
  ])('accepts a session of kind $kind', (session) => {
    expect(v.parse(sessionSchema, session)).toEqual(session);
  });

  it.each([
    ['an unknown kind', { kind: 'quiz' }],
    ['the result of another kind', { kind: 'focus' }],
    ['an id with a path separator', { id: '../settings' }],
    ['a timestamp without a UTC offset', { startedAt: '2027-01-09T09:41:00' }],
    ['a timestamp in month 13', { startedAt: '2027-13-09T09:41:00Z' }],
    ['a score above 100', { tracking: 101 }],
    ['a fractional score', { tracking: 71.5 }],
    ['an unknown invalid reason', { invalidReasons: ['other'] }],
  ])('rejects %s', (_title, overrides) => {
    expect(v.is(sessionSchema, buildAssessmentSession(overrides))).toBe(false);
  });
});

describe('startSession', () => {
  it('uses the v2 scale', () => {
    expect(startSession('new', NOW).scaleVersion).toBe('v2');
  });

  it('starts at now', () => {
    expect(new Date(startSession('new', NOW).startedAt)).toEqual(NOW);
  });
});

describe('completeSession', () => {
  const start = startSession('new', NOW);
  const endDate = new Date(2027, 0, 9, 9, 46);

  it('keeps the start fields and sets the status', () => {
    expect(completeSession(start, endDate)).toMatchObject({ ...start, status: 'completed' });
  });

  it('ends at now', () => {
    expect(new Date(completeSession(start, endDate).endedAt)).toEqual(endDate);
  });
});

describe('sortSessions', () => {
  it('orders by instant, not by local time', () => {
    const sessions = Object.freeze([
      buildDrillSession({ id: 'later', startedAt: '2027-01-08T22:00:00-05:00' }),
      buildDrillSession({ id: 'earlier', startedAt: '2027-01-09T09:00:00+09:00' }),
    ]);

    expect(getSessionIds(sortSessions(sessions))).toEqual(['earlier', 'later']);
  });
});

describe('upsertSession', () => {
  const sessions = Object.freeze([
    buildDrillSession({ id: 'first', daysAgo: 4 }),
    buildDrillSession({ id: 'second', daysAgo: 2 }),
  ]);

  it.each([
    [5, ['new', 'first', 'second']],
    [4, ['first', 'new', 'second']],
    [0, ['first', 'second', 'new']],
  ])('inserts a session from %i days ago in order', (daysAgo, expected) => {
    const session = buildDrillSession({ id: 'new', daysAgo });

    expect(getSessionIds(upsertSession(sessions, session))).toEqual(expected);
  });

  it('replaces the session with the same id', () => {
    const updated = buildDrillSession({ id: 'first', daysAgo: 4, accuracy: 1 });

    expect(upsertSession(sessions, updated)).toEqual([updated, sessions[1]]);
  });
});
