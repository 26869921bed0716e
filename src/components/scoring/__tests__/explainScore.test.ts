import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { scoreCategories } from '@/domain/assessment/scoring';
import { CATEGORIES } from '@/domain/category';
import {
  buildAssessmentTrials,
  buildInterferenceTrials,
  buildSignalHits,
  buildSignalWatchTrials,
  buildTrackingTrials,
} from '@test/builders';
import { assertProperty } from '@test/property';
import { assessmentTrialsArbitrary } from '@test/trialArbitraries';

import { explainIndex, explainScore } from '../explainScore';

const formatSteps = (steps) =>
  steps.map(({ label, expression, value }) =>
    expression ? `${label}: ${expression} = ${value}` : `${label}: ${value}`,
  );

/** Evaluates displayed text as a calculator would. */
function evaluateText(text) {
  const operators = { '−': '-', '×': '*', '÷': '/', ' ms': '' };
  return runInThisContext(text.replace(/[−×÷]| ms/g, (token) => operators[token]));
}

function assertForAnyTrials(assertion) {
  assertProperty(fc.property(assessmentTrialsArbitrary, assertion), 200);
}

describe.each(CATEGORIES)('the steps of %s, for any trials,', (category) => {
  it('end with the score', () => {
    assertForAnyTrials((trials) => {
      const score = scoreCategories(trials)[category];

      expect(explainScore(category, trials).at(-1).value).toBe(String(score));
    });
  });

  it('have expressions that evaluate to their values, to the last displayed digit', () => {
    assertForAnyTrials((trials) => {
      const equations = explainScore(category, trials).filter((step) => step.expression);
      for (const { expression, value } of equations) {
        const decimalCount = /\.(\d+)/.exec(value)?.[1].length ?? 0;
        const error = Math.abs(evaluateText(expression) - evaluateText(value));

        expect(error).toBeLessThan(0.5001 * 10 ** -decimalCount);
      }
    });
  });

  it('display an unrounded result that rounds to the score', () => {
    assertForAnyTrials((trials) => {
      const [resultStep, scoreStep] = explainScore(category, trials).slice(-2);
      fc.pre(scoreStep.label === 'Rounded');

      expect(String(Math.round(evaluateText(resultStep.value)))).toBe(scoreStep.value);
    });
  });
});

it('shows the clamping of a score above 100', () => {
  const steps = explainScore('sustained', buildSignalWatchTrials([18, 21, 21]));

  expect(formatSteps(steps).slice(-2)).toEqual([
    'Put together: (21/21) ÷ (18/21) × (60/63) × 100 = 111.1',
    'Scores stop at 100: 100',
  ]);
});

it('shows the clamping of a negative score', () => {
  expect(formatSteps(explainScore('consistency', buildSignalHits([200, 1000])))).toEqual([
    'Signal Watch: spread ÷ average: 566 ms ÷ 600 ms = 0.94',
    'Interference: too few correct taps: Left out',
    'Put together: 100 − 0.94 × 200 = −88',
    'Scores stop at 0: 0',
  ]);
});

it('shows the clamping of a negative penalty', () => {
  const trials = [
    ...buildInterferenceTrials('congruent', [450]),
    ...buildInterferenceTrials('incongruent', [440]),
  ];

  expect(formatSteps(explainScore('distractor', trials)).slice(2)).toEqual([
    'Slowdown: 440 − 450 = −10 ms',
    'Points off: −10 ÷ 4 = −2.5',
    'Points off stop at 0: 0',
    'Correct answers: 2 of 2',
    'Score: (100 − 0) × 2/2 = 100',
  ]);
});

it('shows the ratio of 1 that replaces a division by zero', () => {
  const steps = explainScore('sustained', buildSignalWatchTrials([0, 21, 21]));

  expect(formatSteps(steps)).toContain('Put together: 1 × (42/63) × 100 = 66.7');
});

it('adds a decimal when one would seem to round the other way', () => {
  expect(formatSteps(explainScore('tracking', buildTrackingTrials(22, 15))).slice(1)).toEqual([
    'Put together: 22/37 × 100 = 59.46',
    'Rounded: 59',
  ]);
});

it('adds a decimal to the variations when 0.21 and 0.18 would give 61 instead of 62', () => {
  expect(formatSteps(explainScore('consistency', buildAssessmentTrials()))).toEqual([
    'Signal Watch: spread ÷ average: 82.6 ms ÷ 398.4 ms = 0.207',
    'Interference: spread ÷ average: 87.9 ms ÷ 500 ms = 0.176',
    'Average of both: (0.207 + 0.176) ÷ 2 = 0.1915',
    'Put together: 100 − 0.1915 × 200 = 61.7',
    'Rounded: 62',
  ]);
});

it('shows the index as the rounded mean of the five scores', () => {
  expect(formatSteps(explainIndex(scoreCategories(buildAssessmentTrials())))).toEqual([
    'Put together: (88 + 59 + 62 + 80 + 72) ÷ 5 = 72.2',
    'Rounded: 72',
  ]);
});
