import {
  buildAssessmentSession,
  buildCircuitSession,
  buildDailySession,
  buildDrillRun,
  buildDrillSession,
  buildFocusSession,
  buildInvalidAssessmentSession,
  buildPracticeChallengeSession,
} from '@test/builders';

import { summarizeSession } from '../sessionSummary';

it.each([
  ['a first assessment', buildAssessmentSession(), ['Full test', 'Your first result', '70']],
  [
    'a lower re-test',
    buildAssessmentSession({ kind: 'weekly', deltaVsPrev: -9, deltaLabel: 'down' }),
    ['Weekly re-test', 'Down 9 points', '70'],
  ],
  [
    'a familiarity gain',
    buildAssessmentSession({
      kind: 'weekly',
      deltaVsPrev: 8,
      deltaLabel: 'up',
      familiarityFlag: true,
    }),
    ['Weekly re-test', 'Up 8 points · may be familiarity', '70'],
  ],
  [
    'an assessment with two invalid reasons',
    buildInvalidAssessmentSession({ invalidReasons: ['no_responses', 'pause_limit_exceeded'] }),
    ['Full test', 'No responses · Paused too long', '70'],
  ],
  ['a daily challenge', buildDailySession(), ['Daily challenge', '8:05 AM', '8/10']],
  [
    'an abandoned daily challenge',
    buildDailySession({ status: 'abandoned' }),
    ['Daily challenge', '8:05 AM · left early', '8/10'],
  ],
  [
    'a practice challenge',
    buildPracticeChallengeSession(),
    ['Practice challenge', '8:05 AM', '8/10'],
  ],
  ['a drill', buildDrillSession(), ['Signal Watch', 'Drill · level 1', '75%']],
  [
    'a drill that raised the level',
    buildDrillSession({ accuracy: 0.9, levelAfter: 2 }),
    ['Signal Watch', 'Drill · up to level 2', '90%'],
  ],
  [
    'a drill that lowered the level',
    buildDrillSession({ accuracy: 0.5, levelBefore: 2 }),
    ['Signal Watch', 'Drill · down to level 1', '50%'],
  ],
  [
    'a circuit by its mean accuracy',
    buildCircuitSession({ runs: [0.7, 0.9].map((accuracy) => buildDrillRun({ accuracy })) }),
    ['Quick circuit', '2 drills', '80%'],
  ],
  [
    'a circuit that ended early',
    buildCircuitSession({ status: 'ended_early', runs: [buildDrillRun()] }),
    ['Quick circuit', '1 of 2 drills · ended early', '75%'],
  ],
  ['a focus session', buildFocusSession(), ['Draft the summary', 'Focus · 8:05 AM', '25 min']],
  [
    'a focus session that ended early',
    buildFocusSession({ status: 'ended_early', actualSec: 299 }),
    ['Draft the summary', 'Focus · ended early', '4 min'],
  ],
  [
    'a focus session of less than a minute',
    buildFocusSession({ status: 'ended_early', actualSec: 40 }),
    ['Draft the summary', 'Focus · ended early', '40 sec'],
  ],
  [
    'a focus session that was credited in full after a kill',
    buildFocusSession({ status: 'ended_early' }),
    ['Draft the summary', '25 min · app was closed', '25 min'],
  ],
])('summarizes %s', (_description, session, expected) => {
  const { title, subtitle, value } = summarizeSession(session, '8:05 AM');

  expect([title, subtitle, value]).toEqual(expected);
});
