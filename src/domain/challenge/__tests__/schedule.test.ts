import { forEachSeed } from '@test/property';

import { createChallengeSchedule, hashDateKey } from '../schedule';

const getDecoyIndexes = (trials) =>
  trials.flatMap((trial, index) => (trial.stimulusType === 'decoy' ? index : []));

it.each([
  ['', 0x811c9dc5],
  ['foobar', 0xbf9cf968],
  ['2027-01-09', 1297568336],
  ['2028-02-29', 3785314352],
])('hashes "%s" with 32-bit FNV-1a', (text, expectedHash) => {
  expect(hashDateKey(text)).toBe(expectedHash);
});

// Two releases must show the same pattern on a date, so these vectors never change.
it.each([
  [1297568336, [2, 8, 10, 15, 17, 19], [122, 88, 152, 135, 262, 321]],
  [3785314352, [1, 6, 9, 11, 15, 19], [341, 330, 132, 128, 236, 245]],
])('matches the test vector of seed %d', (seed, expectedIndexes, expectedRotations) => {
  const trials = createChallengeSchedule(seed);

  const decoyIndexes = getDecoyIndexes(trials);

  expect(decoyIndexes).toEqual(expectedIndexes);
  expect(decoyIndexes.map((index) => trials[index].rotationDegrees)).toEqual(expectedRotations);
});

it('has 6 decoys among 20 trials', () => {
  forEachSeed((seed) => {
    const trials = createChallengeSchedule(seed);
    expect([getDecoyIndexes(trials).length, trials.length]).toEqual([6, 20]);
  });
});

it('has at most one decoy in a cell', () => {
  forEachSeed((seed) => {
    const decoyIndexes = getDecoyIndexes(createChallengeSchedule(seed));
    expect(new Set(decoyIndexes.map((index) => Math.floor(index / 2))).size).toBe(6);
  });
});

it('narrows the gap from 90° in the first cell to 27° in the last', () => {
  const gapsByCell = [90, 83, 76, 69, 62, 55, 48, 41, 34, 27];
  forEachSeed((seed) => {
    const trials = createChallengeSchedule(seed);
    for (const index of getDecoyIndexes(trials)) {
      expect(trials[index].gapDegrees).toBe(gapsByCell[Math.floor(index / 2)]);
    }
  });
});

it('lasts 20 seconds from the first onset', () => {
  const trials = createChallengeSchedule(1);

  expect(trials[19].onsetMs + trials[19].windowMs - trials[0].onsetMs).toBe(20_000);
});
