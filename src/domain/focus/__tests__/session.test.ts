import { MINUTE_MS } from '@/core/dates';
import { buildFocusSession, NOW } from '@test/builders';

import { pauseCountdown } from '../countdown';
import {
  createActiveFocus,
  endFocusSession,
  getFocusOutcome,
  recoverFocusSession,
} from '../session';

const getTimeMs = (minutes) => NOW.getTime() + minutes * MINUTE_MS;
const plan = { taskName: '  Write ', plannedMin: 25, ambience: 'rain' };
const running = createActiveFocus('focus-1', plan, getTimeMs(0));
const paused = { ...running, countdown: pauseCountdown(running.countdown, getTimeMs(3)) };

it('trims the task name', () => {
  expect(running.taskName).toBe('Write');
});

describe('endFocusSession', () => {
  it('counts the current pause as paused time', () => {
    expect(endFocusSession(paused, getTimeMs(60)).result).toEqual({
      taskName: 'Write',
      plannedMin: 25,
      ambience: 'rain',
      actualSec: 180,
      pausedSec: 3420,
    });
  });

  it('dates a finished session at the end time of its countdown', () => {
    expect(Date.parse(endFocusSession(running, getTimeMs(600)).endedAt)).toBe(getTimeMs(25));
  });

  it('never ends a session before its start', () => {
    expect(endFocusSession(running, getTimeMs(-60)).endedAt).toBe(running.startedAt);
  });
});

describe('recoverFocusSession', () => {
  it('credits at most the planned length', () => {
    expect(recoverFocusSession(running, getTimeMs(600))).toMatchObject({
      status: 'ended_early',
      result: { actualSec: 1500 },
    });
  });

  it('ends a paused session where its pause began', () => {
    expect(recoverFocusSession(paused, getTimeMs(600)).result).toMatchObject({
      actualSec: 180,
      pausedSec: 0,
    });
  });
});

it.each([
  ['completed', 1500, 'completed'],
  ['ended_early', 1499, 'endedEarly'],
  ['ended_early', 1500, 'recoveredInFull'],
])('classifies a %s session of %d seconds as %s', (status, actualSec, expectedOutcome) => {
  expect(getFocusOutcome(buildFocusSession({ status, actualSec }))).toBe(expectedOutcome);
});
