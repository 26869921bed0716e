import * as v from 'valibot';

import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import { sessionSchema } from '@/domain/session';
import { NOW } from '@test/builders';

import {
  createFirstResultHistory,
  createInvalidOnlyHistory,
  createRetestOpenHistory,
} from '../firstWeeks';
import { generateHistory } from '../generateHistory';
import { createThreeMonthsHistory } from '../threeMonths';

const threeMonths = createThreeMonthsHistory(NOW).sessions;

it.each([
  ['invalid-only', 'noBaseline', createInvalidOnlyHistory],
  ['first-result', 'closed', createFirstResultHistory],
  ['retest-open', 'open', createRetestOpenHistory],
])('%s has a weekly gate with status %s', (_name, expected, createHistory) => {
  expect(getWeeklyGate(createHistory(NOW).sessions, NOW).status).toBe(expected);
});

describe.each([
  ['three-months', threeMonths],
  ['generateHistory', generateHistory(50, NOW).sessions],
])('%s', (_name, sessions) => {
  it('matches the stored schema', () => {
    expect(v.parse(v.array(sessionSchema), sessions)).toEqual(sessions);
  });

  it('holds all seven session kinds', () => {
    expect(new Set(sessions.map(({ kind }) => kind)).size).toBe(7);
  });

  it('has unique ids', () => {
    expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  });
});

it.each([
  ['first', { valid: true, deltaLabel: null }],
  ['familiarity', { familiarityFlag: true }],
  ['same', { deltaLabel: 'about_same' }],
  ['up', { deltaLabel: 'up', familiarityFlag: false }],
  ['down', { deltaLabel: 'down' }],
  ['invalid', { invalidReasons: ['no_responses'] }],
  ['invalid-paused', { invalidReasons: ['pause_limit_exceeded'] }],
])('three-months has the assessment "%s" in that state', (id, expected) => {
  expect(threeMonths.find((session) => session.id === id).result).toMatchObject(expected);
});

it('starts no session after a launch just past midnight', () => {
  const now = new Date(2027, 0, 9, 0, 1);

  const { sessions } = createRetestOpenHistory(now);

  expect(sessions.filter(({ startedAt }) => new Date(startedAt) > now)).toEqual([]);
});

it('generates exactly sessionCount sessions', () => {
  expect(generateHistory(33, NOW).sessions).toHaveLength(33);
});
