import type { AssessmentResult, InvalidReason } from '@/domain/assessment/records';
import type { AssessmentSession } from '@/domain/session';

export const ASSESSMENT_NAMES: Record<AssessmentSession['kind'], string> = {
  assessment: 'Full test',
  weekly: 'Weekly re-test',
};

export const INVALID_REASON_TITLES: Record<InvalidReason, string> = {
  no_responses: 'No responses',
  anticipatory_responses: 'Taps came too early',
  pause_limit_exceeded: 'Paused too long',
  same_position: 'Tapped in one spot',
};

/** Describes how the valid `result` compares with the one before it. */
export function describeDelta({ deltaVsPrev, deltaLabel }: AssessmentResult): string {
  if (deltaVsPrev === null) return 'Your first result';
  if (deltaLabel === 'about_same') return 'About the same';
  return `${deltaLabel === 'up' ? 'Up' : 'Down'} ${Math.abs(deltaVsPrev)} points`;
}
