import { createSessionPlanner } from './sessionPlanner';
import { simulateHistory, type SimulatedHistory } from './simulateHistory';
import { createAssessmentSimulator } from './simulators/assessment';
import { createDailySimulator, simulatePracticeChallenge } from './simulators/challenge';
import { createFocusSimulator } from './simulators/focus';

/** An invalid assessment and an abandoned daily challenge, both from today. */
export function createInvalidOnlyHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    planSession('daily-abandoned', 0, '08:05', createDailySimulator({ playedTrialCount: 9 })),
    planSession(
      'invalid',
      0,
      '08:30',
      createAssessmentSimulator({ index: 70, hasResponses: false }),
    ),
  ]);
}

/** One valid assessment, a closed re-test and an unplayed daily challenge. */
export function createFirstResultHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    planSession('practice-challenge', 3, '08:25', simulatePracticeChallenge),
    planSession('first', 3, '08:30', createAssessmentSimulator({ index: 70 })),
  ]);
}

/** Two valid assessments, an open re-test and a played daily challenge. */
export function createRetestOpenHistory(now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  return simulateHistory([
    planSession('first', 17, '08:30', createAssessmentSimulator({ index: 70 })),
    planSession('same', 9, '08:30', createAssessmentSimulator({ index: 72 })),
    planSession('daily', 0, '08:05', createDailySimulator()),
    ...[1, 2, 3, 4, 5, 8, 10, 11, 12, 15, 16].flatMap((daysAgo) => [
      planSession(`daily-${daysAgo}`, daysAgo, '08:05', createDailySimulator()),
      planSession(`focus-${daysAgo}`, daysAgo, '10:15', createFocusSimulator()),
    ]),
  ]);
}
