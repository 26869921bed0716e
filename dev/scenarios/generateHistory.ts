import { createRange, getItemAt } from '@/core/array';
import type { Session, SessionStart } from '@/domain/session';

import { createSessionPlanner } from './sessionPlanner';
import { simulateHistory, type SimulatedHistory, type SimulationState } from './simulateHistory';
import { createAssessmentSimulator } from './simulators/assessment';
import { createDailySimulator, simulatePracticeChallenge } from './simulators/challenge';
import { createFocusSimulator } from './simulators/focus';
import { createCircuitSimulator, createDrillSimulator } from './simulators/practice';

/** The index drifts over the years, under week-to-week noise. */
function simulateAssessment(start: SessionStart, state: SimulationState): Session {
  const trendIndex = 69 - 7 * Math.cos(state.assessments.length / 55);
  const index = Math.round(trendIndex) + state.random.drawInteger(-5, 5);
  return createAssessmentSimulator({ index })(start, state);
}

const simulateDaily = createDailySimulator();
const simulateFocus = createFocusSimulator();
const simulateDrill = createDrillSimulator();
const simulateCircuit = createCircuitSimulator();

const START_TIMES = ['08:05', '12:30', '18:00'];

/** Twenty sessions in seven days, so 10,000 sessions span ten years and hold 500 assessments. */
const WEEKLY_SLOTS = [
  [simulateDaily, simulateFocus, simulateDrill],
  [simulateDaily, simulateFocus, simulateCircuit],
  [simulateDaily, simulateAssessment, simulateDrill],
  [simulateDaily, simulateFocus, simulateDrill],
  [simulateDaily, simulateFocus, simulateCircuit],
  [simulateDaily, simulatePracticeChallenge, simulateDrill],
  [simulateDaily, simulateDrill],
].flatMap((simulators, dayIndex) =>
  simulators.map((simulateSession, timeIndex) => ({
    dayIndex,
    time: getItemAt(START_TIMES, timeIndex),
    simulateSession,
  })),
);

/** Generates `sessionCount` sessions of all kinds, the latest on the day before `now`. */
export function generateHistory(sessionCount: number, now: Date): SimulatedHistory {
  const planSession = createSessionPlanner(now);
  const plans = createRange(sessionCount).map((index) => {
    const { dayIndex, time, simulateSession } = getItemAt(
      WEEKLY_SLOTS,
      index % WEEKLY_SLOTS.length,
    );
    const daysAgo = Math.floor(index / WEEKLY_SLOTS.length) * 7 + dayIndex + 1;
    return planSession(`sample-${index}`, daysAgo, time, simulateSession);
  });
  return simulateHistory(plans);
}
