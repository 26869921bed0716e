import fc from 'fast-check';
import * as v from 'valibot';

import { sessionSchema, startSession } from '@/domain/session';
import {
  buildAssessmentSession,
  buildAssessmentTrials,
  buildInvalidAssessmentSession,
  NOW,
} from '@test/builders';
import { assertProperty } from '@test/property';
import { anyTrialsArbitrary } from '@test/trialArbitraries';

import { createAssessmentSession } from '../session';

/** With the default recording, the index is 72. */
function createSession(sessions, overrides = {}) {
  const recording = { trials: buildAssessmentTrials(), responsePoints: [], pausedMs: 0 };
  const start = startSession('new', NOW);
  return createAssessmentSession(start, { ...recording, ...overrides }, sessions, NOW);
}

/** Returns one valid assessment a week, oldest first. */
const buildHistory = (indexes) =>
  indexes.map((index, week) =>
    buildAssessmentSession({ index, daysAgo: 7 * (indexes.length - week) }),
  );

describe('the first valid assessment', () => {
  it('holds its scores and no comparison', () => {
    expect(createSession([]).result).toEqual({
      index: 72,
      sustained: 88,
      responseControl: 59,
      consistency: 62,
      distractor: 80,
      tracking: 72,
      strongest: 'sustained',
      practiceFocus: 'responseControl',
      valid: true,
      invalidReasons: [],
      deltaVsPrev: null,
      deltaLabel: null,
      familiarityFlag: false,
      comparableIndex: 0,
    });
  });

  it('has the kind assessment after an invalid attempt', () => {
    expect(createSession([buildInvalidAssessmentSession()]).kind).toBe('assessment');
  });
});

describe('a later assessment', () => {
  it('has the kind weekly', () => {
    expect(createSession(buildHistory([70])).kind).toBe('weekly');
  });

  it('is compared with the latest valid one', () => {
    const sessions = [...buildHistory([50, 80]), buildInvalidAssessmentSession({ index: 20 })];

    expect(createSession(sessions).result).toMatchObject({ deltaVsPrev: -8, deltaLabel: 'down' });
  });

  it('is compared directly with a v1 result', () => {
    const sessions = [buildAssessmentSession({ index: 69, daysAgo: 9, scaleVersion: 'v1' })];

    expect(createSession(sessions).result.deltaVsPrev).toBe(3);
  });

  it('counts only valid assessments in comparableIndex', () => {
    const sessions = [...buildHistory([70, 70]), buildInvalidAssessmentSession()];

    expect(createSession(sessions).result.comparableIndex).toBe(2);
  });

  it('flags a gain at the third re-test', () => {
    expect(createSession(buildHistory([64, 64, 64])).result.familiarityFlag).toBe(true);
  });

  it('does not flag a gain at the fourth re-test', () => {
    expect(createSession(buildHistory([64, 64, 64, 64])).result.familiarityFlag).toBe(false);
  });
});

describe('an invalid assessment', () => {
  const { result } = createSession(buildHistory([60]), { pausedMs: 61_000 });

  it('keeps its index and its reasons', () => {
    expect(result).toMatchObject({
      index: 72,
      valid: false,
      invalidReasons: ['pause_limit_exceeded'],
    });
  });

  it('names no strongest category or practice focus', () => {
    expect(result).toMatchObject({ strongest: null, practiceFocus: null });
  });

  it('is not compared', () => {
    expect(result).toMatchObject({
      deltaVsPrev: null,
      deltaLabel: null,
      familiarityFlag: false,
      comparableIndex: null,
    });
  });
});

it('matches the session schema for any trial list', () => {
  assertProperty(
    fc.property(anyTrialsArbitrary, (trials) => {
      expect(v.is(sessionSchema, createSession(buildHistory([60]), { trials }))).toBe(true);
    }),
  );
});
