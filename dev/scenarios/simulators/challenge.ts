import { addSeconds } from 'date-fns/addSeconds';

import type { Random } from '@/core/random';
import { createUnfinishedDaily } from '@/domain/challenge/daily';
import { gradeChallenge } from '@/domain/challenge/grid';
import { createChallengeSchedule } from '@/domain/challenge/schedule';
import { completeSession, type Session, type SessionStart } from '@/domain/session';
import type { TrialEvent } from '@/domain/trial';

import type { SessionSimulator, SimulationState } from '../simulateHistory';
import { simulateSignalTrial } from './recording';

const CHALLENGE_DURATION_SEC = 21;
const ERROR_LEVEL = 0.3;

function simulateChallengeTrials(seed: number, random: Random): TrialEvent[] {
  return createChallengeSchedule(seed).map(({ stimulusType, onsetMs }) =>
    simulateSignalTrial(stimulusType, onsetMs, ERROR_LEVEL, random),
  );
}

export function simulatePracticeChallenge(
  start: SessionStart,
  { random, trialsBySessionId }: SimulationState,
): Session {
  const seed = random.drawSeed();
  const trials = simulateChallengeTrials(seed, random);
  trialsBySessionId.set(start.id, trials);
  return {
    kind: 'practice_challenge',
    ...completeSession(start, addSeconds(start.startedAt, CHALLENGE_DURATION_SEC)),
    result: gradeChallenge(seed, trials),
  };
}

/** With `playedTrialCount`, the run is abandoned after that many trials. */
export function createDailySimulator({
  playedTrialCount,
}: { playedTrialCount?: number } = {}): SessionSimulator {
  return (start, { random, trialsBySessionId }) => {
    const { seed } = createUnfinishedDaily(start, []).result;
    const trials = simulateChallengeTrials(seed, random).slice(0, playedTrialCount);
    trialsBySessionId.set(start.id, trials);
    const session = createUnfinishedDaily(start, trials);
    if (playedTrialCount !== undefined) return session;
    const endDate = addSeconds(start.startedAt, CHALLENGE_DURATION_SEC);
    return { ...session, ...completeSession(start, endDate) };
  };
}
