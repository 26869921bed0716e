import { createSessionPlanner, type SessionPlanner } from './sessionPlanner';
import { createAssessmentSimulator, createFocusSimulator } from './sessionSimulators';
import { simulateHistory, type SessionPlan, type SimulatedHistory } from './simulateHistory';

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

/** Three months of regular use, with every state of every session kind. */
export function createThreeMonthsHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([...planAssessments(planSession), ...planFocusStates(planSession)]);
}
