import { buildDrillRun } from '@test/builders';

import { describeLevelReason } from '../levelText';

it.each([
  [3, 4, 0.85, 'Accuracy ≥85% twice → level up'],
  [4, 3, 0.59, 'Accuracy under 60% twice → level down'],
  [3, 3, 0.85, 'Reach 85% once more to level up'],
  [3, 3, 0.849, '85% twice in a row levels you up'],
  [3, 3, 0.6, '85% twice in a row levels you up'],
  [3, 3, 0.599, 'Reach 60% next run to keep this level'],
  [1, 1, 0.2, 'Under 60%, but there is no lower level'],
  [10, 10, 1, 'Accuracy ≥60% keeps the highest level'],
  [10, 10, 0.7, 'Accuracy ≥60% keeps the highest level'],
  [10, 10, 0.5, 'Reach 60% next run to keep this level'],
])(
  'explains level %i to %i at accuracy %d as "%s"',
  (levelBefore, levelAfter, accuracy, expectedText) => {
    expect(describeLevelReason(buildDrillRun({ levelBefore, levelAfter, accuracy }))).toBe(
      expectedText,
    );
  },
);
