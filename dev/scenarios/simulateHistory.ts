import { createRandom, type Random } from '@/core/random';
import type { TrialsBySessionId } from '@/data/repository';
import { isAssessmentSession } from '@/domain/assessment/comparison';
import type { DrillProgress } from '@/domain/practice/progress';
import type { DrillId } from '@/domain/practice/records';
import {
  startSession,
  type AssessmentSession,
  type Session,
  type SessionStart,
} from '@/domain/session';
import type { TrialEvent } from '@/domain/trial';

/** Fixed, so that a scenario shows the same results at every launch. */
const SEED = 1;

/** What earlier sessions of the simulation have left for later ones. */
export interface SimulationState {
  random: Random;
  assessments: AssessmentSession[];
  progressByDrillId: Map<DrillId, DrillProgress>;
  trialsBySessionId: Map<string, readonly TrialEvent[]>;
}

export type SessionSimulator = (start: SessionStart, state: SimulationState) => Session;

export interface SessionPlan {
  id: string;
  startDate: Date;
  simulateSession: SessionSimulator;
}

export interface SimulatedHistory {
  sessions: Session[];
  trialsBySessionId: TrialsBySessionId;
}

/** Plays `plans` in order of their start. */
export function simulateHistory(plans: readonly SessionPlan[]): SimulatedHistory {
  const state: SimulationState = {
    random: createRandom(SEED),
    assessments: [],
    progressByDrillId: new Map(),
    trialsBySessionId: new Map(),
  };
  const sessions = [...plans]
    .sort((first, second) => first.startDate.getTime() - second.startDate.getTime())
    .map(({ id, startDate, simulateSession }) => {
      const session = simulateSession(startSession(id, startDate), state);
      if (isAssessmentSession(session)) state.assessments.push(session);
      return session;
    });
  return { sessions, trialsBySessionId: state.trialsBySessionId };
}
