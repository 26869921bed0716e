import { addSeconds } from 'date-fns/addSeconds';

import { SECOND_MS } from '@/core/dates';
import { createAssessmentSession } from '@/domain/assessment/session';
import { AMBIENCES } from '@/domain/focus/records';
import { completeSession, type Session, type SessionOfKind } from '@/domain/session';

import type { SessionSimulator } from './simulateHistory';
import { removeResponses, simulateRecording } from './simulateRecording';

const ASSESSMENT_DURATION_SEC = 310;
const TASK_NAMES = ['Read chapter four', 'Clear the inbox', 'Plan next week', 'Practise Spanish'];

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

interface FocusOptions extends Partial<SessionOfKind<'focus'>['result']> {
  status?: Session['status'];
}

export function createFocusSimulator(options: FocusOptions = {}): SessionSimulator {
  const { status = 'completed', plannedMin = 25, ...resultOverrides } = options;
  return (start, { random }) => {
    const result = {
      taskName: random.drawItem(TASK_NAMES),
      ambience: random.drawItem(AMBIENCES),
      plannedMin,
      actualSec: plannedMin * 60,
      pausedSec: 0,
      ...resultOverrides,
    };
    const endDate = addSeconds(start.startedAt, result.actualSec + result.pausedSec);
    return { kind: 'focus', ...completeSession(start, endDate), status, result };
  };
}
