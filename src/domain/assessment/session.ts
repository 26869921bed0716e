import {
  completeSession,
  type AssessmentSession,
  type Session,
  type SessionStart,
} from '../session';
import {
  findLatestValidAssessment,
  getDeltaLabel,
  getValidAssessments,
  isFamiliarityGain,
} from './comparison';
import type { AssessmentResult } from './records';
import { computeIndex, findHighestCategory, findLowestCategory, scoreCategories } from './scoring';
import { findInvalidReasons, type AssessmentRecording } from './validity';

type Comparison = Pick<
  AssessmentResult,
  'deltaVsPrev' | 'deltaLabel' | 'familiarityFlag' | 'comparableIndex'
>;

const NO_COMPARISON: Comparison = {
  deltaVsPrev: null,
  deltaLabel: null,
  familiarityFlag: false,
  comparableIndex: null,
};

function compareIndex(index: number, sessions: readonly Session[], now: Date): Comparison {
  const previousAssessment = findLatestValidAssessment(sessions, now);
  if (!previousAssessment) return { ...NO_COMPARISON, comparableIndex: 0 };

  const delta = index - previousAssessment.result.index;
  const comparableIndex = getValidAssessments(sessions).length;
  return {
    deltaVsPrev: delta,
    deltaLabel: getDeltaLabel(delta),
    familiarityFlag: isFamiliarityGain(delta, comparableIndex),
    comparableIndex,
  };
}

/** Scores `recording` and compares it with the stored `sessions`. */
export function createAssessmentSession(
  start: SessionStart,
  recording: AssessmentRecording,
  sessions: readonly Session[],
  now: Date,
): AssessmentSession {
  const scores = scoreCategories(recording.trials);
  const index = computeIndex(scores);
  const invalidReasons = findInvalidReasons(recording);
  const valid = invalidReasons.length === 0;

  return {
    kind: getValidAssessments(sessions).length === 0 ? 'assessment' : 'weekly',
    ...completeSession(start, now),
    result: {
      index,
      ...scores,
      strongest: valid ? findHighestCategory(scores) : null,
      practiceFocus: valid ? findLowestCategory(scores) : null,
      valid,
      invalidReasons,
      ...(valid ? compareIndex(index, sessions, now) : NO_COMPARISON),
    },
  };
}
