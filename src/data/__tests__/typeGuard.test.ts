import * as v from 'valibot';

import { sessionSchema } from '@/domain/session';
import {
  buildAssessmentSession,
  buildCircuitSession,
  buildDailySession,
  buildDrillSession,
  buildFocusSession,
  buildPracticeChallengeSession,
} from '@test/builders';

import { createTypeGuard } from '../typeGuard';

const REPLACEMENTS = [undefined, null, true, -1, 0.5, 1, 101, '', 'signal', 'weekly', [], {}];

const isSession = createTypeGuard(sessionSchema);

/** Returns every copy of `value` in which one node, at any depth, is one of REPLACEMENTS. */
function createMutations(value) {
  if (typeof value !== 'object' || value === null) return REPLACEMENTS;
  const nestedMutations = Object.keys(value).flatMap((key) =>
    createMutations(value[key]).map((mutation) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutation }),
    ),
  );
  return [...REPLACEMENTS, ...nestedMutations];
}

describe.each([
  buildAssessmentSession(),
  buildCircuitSession(),
  buildDailySession(),
  buildDrillSession(),
  buildFocusSession(),
  buildPracticeChallengeSession(),
])('for a $kind session', (session) => {
  it('accepts the valid record', () => {
    expect(isSession(session)).toBe(true);
  });

  it('agrees with valibot on every mutation of one field', () => {
    const isDisagreement = (mutation) => isSession(mutation) !== v.is(sessionSchema, mutation);

    expect(createMutations(session).filter(isDisagreement)).toEqual([]);
  });
});
