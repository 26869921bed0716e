import type { ReactNode } from 'react';

import { INVALID_REASON_RULES, INVALID_REASON_TITLES } from '@/components/content/assessment';
import { Notice } from '@/components/Notice';
import { formatPercent } from '@/core/format';
import type { InvalidReason } from '@/domain/assessment/records';
import {
  getAnticipatoryRate,
  getNoResponseRate,
  MIN_REACTION_TIME_MS,
} from '@/domain/assessment/validity';
import type { AssessmentSession } from '@/domain/session';
import type { TrialEvent } from '@/domain/trial';

import { useTrials } from './useTrials';

/** Gives the measured rate where `trials` hold it, and the rule's limit otherwise. */
function describeReason(reason: InvalidReason, trials: readonly TrialEvent[]): string {
  if (trials.length > 0 && reason === 'no_responses') {
    return `Nothing was tapped in ${formatPercent(getNoResponseRate(trials))} of the trials that needed an answer.`;
  }
  if (trials.length > 0 && reason === 'anticipatory_responses') {
    return `${formatPercent(getAnticipatoryRate(trials))} of taps came in under ${MIN_REACTION_TIME_MS}\u00A0ms, too soon to be a reaction.`;
  }
  return INVALID_REASON_RULES[reason];
}

export function InvalidReasonNotices({ session }: { session: AssessmentSession }): ReactNode {
  const { query } = useTrials(session.id);
  const trials = query.status === 'loaded' ? query.trials : [];

  return session.result.invalidReasons.map((reason) => (
    <Notice
      key={reason}
      title={INVALID_REASON_TITLES[reason]}
      message={describeReason(reason, trials)}
    />
  ));
}
