import fc from 'fast-check';

/** Checks `property` on generated inputs that are the same in every run. */
export function assertProperty(property, runCount = 100) {
  fc.assert(property, { seed: 1, numRuns: runCount });
}

/** Runs `assertion` for generated 32-bit seeds. */
export function forEachSeed(assertion: (seed: number) => void, runCount = 200) {
  const property = fc.property(fc.integer({ min: 0, max: 2 ** 32 - 1 }), (seed) => {
    assertion(seed);
  });
  assertProperty(property, runCount);
}
