import fc from 'fast-check';

/** Runs `assertion` for generated 32-bit seeds, which are the same in every run. */
export function forEachSeed(assertion: (seed: number) => void, runCount = 200) {
  const property = fc.property(fc.integer({ min: 0, max: 2 ** 32 - 1 }), (seed) => {
    assertion(seed);
  });
  fc.assert(property, { seed: 1, numRuns: runCount });
}
