import { createRange } from '@/core/array';
import type { DrillId } from '@/domain/practice/records';

import { createSessionPlanner, type SessionPlanner } from './sessionPlanner';
import { simulateHistory, type SessionPlan, type SimulatedHistory } from './simulateHistory';
import { createAssessmentSimulator } from './simulators/assessment';
import { createDailySimulator, simulatePracticeChallenge } from './simulators/challenge';
import { createFocusSimulator } from './simulators/focus';
import { createCircuitSimulator, createDrillSimulator } from './simulators/practice';

/** Each id names the state that its result screen shows. */
const ASSESSMENTS = [
  { id: 'first', daysAgo: 90, index: 58, scaleVersion: 'v1' },
  { id: 'v1', daysAgo: 82, index: 60, scaleVersion: 'v1' },
  { id: 'familiarity', daysAgo: 74, index: 68 },
  { id: 'weekly-3', daysAgo: 66, index: 66 },
  { id: 'weekly-4', daysAgo: 55, index: 69 },
  { id: 'weekly-5', daysAgo: 47, index: 70 },
  { id: 'down', daysAgo: 38, index: 61 },
  { id: 'weekly-7', daysAgo: 28, index: 64 },
  { id: 'up', daysAgo: 20, index: 73 },
  { id: 'invalid', daysAgo: 12, index: 70, hasResponses: false },
  { id: 'weekly-9', daysAgo: 11, index: 70 },
  { id: 'invalid-paused', daysAgo: 4, index: 54, pausedSec: 95 },
  { id: 'same', daysAgo: 3, index: 72 },
] as const;

function planAssessments(planSession: SessionPlanner): SessionPlan[] {
  return ASSESSMENTS.map(({ id, daysAgo, ...options }) =>
    planSession(id, daysAgo, '08:30', createAssessmentSimulator(options)),
  );
}

function planFocusStates(planSession: SessionPlanner): SessionPlan[] {
  const taskName = 'Draft the grant summary';
  const status = 'ended_early';
  return [
    planSession('focus', 1, '10:15', createFocusSimulator({ taskName, pausedSec: 75 })),
    planSession('focus-app-closed', 1, '14:00', createFocusSimulator({ status })),
    planSession(
      'focus-ended-early',
      0,
      '09:10',
      createFocusSimulator({ taskName, status, actualSec: 240 }),
    ),
  ];
}

function planChallengeStates(planSession: SessionPlanner): SessionPlan[] {
  return [
    planSession('practice-challenge', 1, '07:55', simulatePracticeChallenge),
    planSession('daily-abandoned', 1, '08:05', createDailySimulator({ playedTrialCount: 9 })),
    planSession('daily', 0, '08:05', createDailySimulator()),
  ];
}

/** Plans one run for each of `accuracies`, minutes apart. The last run gets `id`. */
function planDrillRuns(
  planSession: SessionPlanner,
  id: string,
  daysAgo: number,
  drillId: DrillId,
  accuracies: readonly number[],
): SessionPlan[] {
  return accuracies.map((accuracy, index) => {
    const runId = index === accuracies.length - 1 ? id : `${id}-${index}`;
    return planSession(
      runId,
      daysAgo,
      `18:0${index * 2}`,
      createDrillSimulator({ drillId, accuracy }),
    );
  });
}

function planPracticeStates(planSession: SessionPlanner): SessionPlan[] {
  return [
    ...planDrillRuns(planSession, 'drill-level-up', 4, 'signal', [0.75, 0.9, 0.925]),
    ...planDrillRuns(planSession, 'drill-level-down', 2, 'signal', [0.55, 0.5]),
    ...planDrillRuns(planSession, 'drill', 1, 'interference', [0.8]),
    planSession(
      'circuit-ended-early',
      2,
      '12:30',
      createCircuitSimulator({ length: 'standard', finishedCount: 2 }),
    ),
    planSession('circuit', 1, '12:30', createCircuitSimulator({ length: 'standard' })),
  ];
}

const ROUTINE = [
  { name: 'daily', intervalDays: 2, time: '08:05', simulateSession: createDailySimulator() },
  { name: 'focus', intervalDays: 3, time: '10:15', simulateSession: createFocusSimulator() },
  { name: 'circuit', intervalDays: 3, time: '12:30', simulateSession: createCircuitSimulator() },
  { name: 'drill', intervalDays: 2, time: '18:00', simulateSession: createDrillSimulator() },
];

function planRoutine(planSession: SessionPlanner): SessionPlan[] {
  // The last five days hold the sessions with named states.
  const routineDaysAgo = createRange(90).slice(5);
  return ROUTINE.flatMap(({ name, intervalDays, time, simulateSession }) =>
    routineDaysAgo
      .filter((daysAgo) => daysAgo % intervalDays === 0)
      .map((daysAgo) => planSession(`${name}-${daysAgo}`, daysAgo, time, simulateSession)),
  );
}

/** Three months of regular use, with every state of every session kind. */
export function createThreeMonthsHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    ...planAssessments(planSession),
    ...planChallengeStates(planSession),
    ...planPracticeStates(planSession),
    ...planFocusStates(planSession),
    ...planRoutine(planSession),
  ]);
}
