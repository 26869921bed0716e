import { isTrialInterrupted, rewindToUnansweredTrial } from '../interruption';

const TRIALS = [
  { onsetMs: 2000, windowMs: 1400 },
  { onsetMs: 3800, windowMs: 1400 },
];

describe('rewindToUnansweredTrial', () => {
  it('repeats an open, unanswered trial after a lead-in', () => {
    expect(rewindToUnansweredTrial(TRIALS, { nextTrialIndex: 1, elapsedMs: 2300 }, false)).toEqual({
      nextTrialIndex: 0,
      elapsedMs: 1000,
    });
  });

  it('does not repeat an answered trial', () => {
    expect(rewindToUnansweredTrial(TRIALS, { nextTrialIndex: 1, elapsedMs: 2600 }, true)).toEqual({
      nextTrialIndex: 1,
      elapsedMs: 2600,
    });
  });

  it('does not repeat a miss once its window has closed', () => {
    expect(rewindToUnansweredTrial(TRIALS, { nextTrialIndex: 1, elapsedMs: 3500 }, false)).toEqual({
      nextTrialIndex: 1,
      elapsedMs: 2800,
    });
  });
});

it.each([
  [1999, false],
  [2000, true],
  [3400, false],
])('reports a resume at %d ms as an interruption: %s', (elapsedMs, expected) => {
  expect(isTrialInterrupted(TRIALS[0], { resumes: [{ elapsedMs }] })).toBe(expected);
});
