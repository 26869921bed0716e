import { SECOND_MS } from '@/core/dates';
import { formatPercent } from '@/core/format';
import type { AssessmentResult, InvalidReason } from '@/domain/assessment/records';
import {
  MAX_ANTICIPATORY_RATE,
  MAX_NO_RESPONSE_RATE,
  MAX_PAUSED_MS,
  MAX_SAME_POSITION_RATE,
  MIN_REACTION_TIME_MS,
} from '@/domain/assessment/validity';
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

export const INVALID_REASON_RULES: Record<InvalidReason, string> = {
  no_responses: `Nothing was tapped in more than ${formatPercent(MAX_NO_RESPONSE_RATE)} of the trials that needed an answer.`,
  anticipatory_responses: `More than ${formatPercent(MAX_ANTICIPATORY_RATE)} of taps came in under ${MIN_REACTION_TIME_MS}\u00A0ms, too soon to be a reaction.`,
  pause_limit_exceeded: `Pauses added up to more than ${MAX_PAUSED_MS / SECOND_MS} seconds.`,
  same_position: `More than ${formatPercent(MAX_SAME_POSITION_RATE)} of taps landed in one spot, though the arrows need both sides.`,
};

/** Describes how the valid `result` compares with the one before it. */
export function describeDelta({ deltaVsPrev, deltaLabel }: AssessmentResult): string {
  if (deltaVsPrev === null) return 'Your first result';
  if (deltaLabel === 'about_same') return 'About the same';
  return `${deltaLabel === 'up' ? 'Up' : 'Down'} ${Math.abs(deltaVsPrev)} points`;
}
