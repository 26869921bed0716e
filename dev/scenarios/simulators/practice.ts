import { addMinutes } from 'date-fns/addMinutes';

import { createRange } from '@/core/array';
import { toDateKey } from '@/core/dates';
import { createCircuitSession, planCircuit, suggestCircuit } from '@/domain/practice/circuit';
import { applyDrillRun, deriveDrillProgress } from '@/domain/practice/progress';
import {
  DRILL_IDS,
  type CircuitLength,
  type DrillId,
  type DrillRun,
} from '@/domain/practice/records';
import { createDrillRun } from '@/domain/practice/run';
import { completeSession } from '@/domain/session';

import type { SessionSimulator, SimulationState } from '../simulateHistory';

const TRIAL_COUNT = 40;
const TRIAL_INTERVAL_MS = 1500;
const ACCURACY_LOSS_PER_LEVEL = 0.015;

/** Without `targetAccuracy`, the accuracy is random and falls as the level rises. */
function simulateDrillRun(
  drillId: DrillId,
  { random, progressByDrillId }: SimulationState,
  targetAccuracy?: number,
): DrillRun {
  const progress = progressByDrillId.get(drillId) ?? deriveDrillProgress([], drillId);
  const accuracy =
    targetAccuracy ?? random.drawFloat(0.78, 1) - progress.level * ACCURACY_LOSS_PER_LEVEL;
  // Metronome records a timing error, which is much smaller than a reaction time.
  const responseMs =
    drillId === 'metronome' ? random.drawInteger(30, 70) : random.drawInteger(340, 560);
  const trials = createRange(TRIAL_COUNT).map((index) => ({
    task: drillId,
    stimulusType: 'target',
    onsetMs: index * TRIAL_INTERVAL_MS,
    responseMs,
    correct: index < Math.round(accuracy * TRIAL_COUNT),
  }));

  const run = createDrillRun(progress, trials);
  progressByDrillId.set(drillId, applyDrillRun(progress, run.accuracy));
  return run;
}

export function createDrillSimulator({
  drillId,
  accuracy,
}: { drillId?: DrillId; accuracy?: number } = {}): SessionSimulator {
  return (start, state) => ({
    kind: 'drill',
    ...completeSession(start, addMinutes(start.startedAt, 1)),
    result: simulateDrillRun(drillId ?? state.random.drawItem(DRILL_IDS), state, accuracy),
  });
}

interface CircuitOptions {
  /** The suggested length by default. */
  length?: CircuitLength;
  /** Ends the circuit early, after this many drills. */
  finishedCount?: number;
}

export function createCircuitSimulator(options: CircuitOptions = {}): SessionSimulator {
  return (start, state) => {
    const startDate = new Date(start.startedAt);
    const { length: suggestedLength, targetCategory } = suggestCircuit(
      state.assessments,
      startDate,
    );
    const { length = suggestedLength, finishedCount } = options;
    const drillIds = planCircuit(length, targetCategory, toDateKey(startDate));
    const runs = drillIds
      .slice(0, finishedCount)
      .map((drillId) => simulateDrillRun(drillId, state));
    const plan = { length, drillIds, targetCategory };
    return createCircuitSession(start, plan, runs, addMinutes(startDate, runs.length));
  };
}
