import fc from 'fast-check';

/** Any list that the trial schema accepts, including combinations that no task produces. */
export const anyTrialsArbitrary = fc.array(
  fc.record({
    task: fc.constantFrom('signal', 'interference', 'tracking', 'bait'),
    stimulusType: fc.constantFrom('signal', 'decoy', 'congruent', 'incongruent', 'target', ''),
    onsetMs: fc.nat(),
    responseMs: fc.option(fc.oneof(fc.constant(0), fc.nat(1400), fc.maxSafeNat())),
    correct: fc.boolean(),
  }),
  { maxLength: 200, size: 'max' },
);

const TASKS = {
  signal: 'signal',
  decoy: 'signal',
  congruent: 'interference',
  incongruent: 'interference',
  target: 'tracking',
};

/** Trials of the three assessment tasks, with reaction times in the human range. */
export const assessmentTrialsArbitrary = fc.array(
  fc
    .record({
      stimulusType: fc.constantFrom(...Object.keys(TASKS)),
      responseMs: fc.option(fc.integer({ min: 200, max: 900 })),
      correct: fc.nat(4).map((draw) => draw > 0),
    })
    .map((trial) => ({ ...trial, task: TASKS[trial.stimulusType], onsetMs: 0 })),
  { maxLength: 164, size: 'max' },
);
