import { createSessionPlanner } from './sessionPlanner';
import { createAssessmentSimulator, createFocusSimulator } from './sessionSimulators';
import { simulateHistory, type SimulatedHistory } from './simulateHistory';

/** One valid assessment, a closed re-test and an unplayed daily challenge. */
export function createFirstResultHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    planSession('first', 3, '08:30', createAssessmentSimulator({ index: 70 })),
  ]);
}

/** Two valid assessments, an open re-test and a played daily challenge. */
export function createRetestOpenHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    planSession('first', 17, '08:30', createAssessmentSimulator({ index: 70 })),
    planSession('same', 9, '08:30', createAssessmentSimulator({ index: 72 })),
    ...[1, 2, 3, 4, 5, 8, 10, 11, 12, 15, 16].map((daysAgo) =>
      planSession(`focus-${daysAgo}`, daysAgo, '10:15', createFocusSimulator()),
    ),
  ]);
}
