import { buildTrial } from '@test/builders';

import { formatShareText, gradeChallenge } from '../grid';

const HIT = buildTrial();
const MISS = buildTrial({ responseMs: null, correct: false });
const REJECTION = buildTrial({ stimulusType: 'decoy', responseMs: null });
const FALSE_TAP = buildTrial({ stimulusType: 'decoy', correct: false });

it.each([
  ['two hits', [HIT, HIT], '■'],
  ['a hit and a rejection', [HIT, REJECTION], '■'],
  ['a miss', [HIT, MISS], '□'],
  ['a false tap', [HIT, FALSE_TAP], '✕'],
  ['a miss and a false tap', [MISS, FALSE_TAP], '✕'],
  ['one unplayed trial', [HIT], '□'],
])('grades a cell with %s', (_name, trials, expectedSymbol) => {
  expect(gradeChallenge(1, trials).grid[0]).toBe(expectedSymbol);
});

it('counts hits and false taps by cell', () => {
  expect(gradeChallenge(7, [HIT, HIT, HIT, FALSE_TAP, REJECTION, HIT])).toEqual({
    seed: 7,
    grid: '■✕■□□□□□□□',
    hits: 2,
    falseTaps: 1,
  });
});

it('formats the shared text', () => {
  expect(formatShareText('2027-01-09', { grid: '■■■■□■■■✕■', hits: 8 })).toBe(
    'Fovea daily 2027-01-09\n■■■■□■■■✕■ 8/10',
  );
});
