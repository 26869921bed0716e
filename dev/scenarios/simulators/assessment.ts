import { addSeconds } from 'date-fns/addSeconds';

import { SECOND_MS } from '@/core/dates';
import { createAssessmentSession } from '@/domain/assessment/session';
import type { Session } from '@/domain/session';

import type { SessionSimulator } from '../simulateHistory';
import { removeResponses, simulateRecording } from './recording';

const ASSESSMENT_DURATION_SEC = 310;

interface AssessmentOptions {
  index: number;
  scaleVersion?: Session['scaleVersion'];
  pausedSec?: number;
  hasResponses?: boolean;
}

export function createAssessmentSimulator(options: AssessmentOptions): SessionSimulator {
  const { index, scaleVersion = 'v2', pausedSec = 0, hasResponses = true } = options;
  return (start, { random, assessments, trialsBySessionId }) => {
    const fullRecording = { ...simulateRecording(index, random), pausedMs: pausedSec * SECOND_MS };
    const recording = hasResponses ? fullRecording : removeResponses(fullRecording);
    const endDate = addSeconds(start.startedAt, ASSESSMENT_DURATION_SEC + pausedSec);
    trialsBySessionId.set(start.id, recording.trials);
    return createAssessmentSession({ ...start, scaleVersion }, recording, assessments, endDate);
  };
}
