import { createRange } from '@/core/array';
import { DRILL_IDS } from '@/domain/practice/records';

import { describeLevelParameters } from '../levelParameterText';

function formatParameters(drillId, level) {
  return describeLevelParameters(drillId, level)
    .map(({ label, value }) => `${label} ${value}`)
    .join('; ');
}

it.each([
  ['signal', 'A ring every 1 s; Visible for 300 ms; Decoy gap 62°'],
  ['interference', 'Time to answer 1.27 s; Shift up or down 40 pt'],
  ['tracking', 'Dots to follow 3; Dots in all 9; A dot crosses in 2.63 s'],
  ['holdTheLine', 'Time to let go 930 ms; Width of a break 48 pt'],
  ['drift', 'Size of a drift 22 pt; A drift lasts 960 ms'],
  ['bait', 'Shapes 6; Time to tap 1.6 s; Rounds with bait 70%'],
  ['wait', 'Longest wait 5 s; Time to tap 830 ms'],
  ['metronome', 'Dark beats 4 of 8; Allowed error 110 ms'],
  ['sequence', 'Tiles to repeat 5; A tile every 560 ms'],
  ['feed', 'A post every 920 ms; Look-alike icons 20%'],
])('describes level 5 of %s', (drillId, expectedText) => {
  expect(formatParameters(drillId, 5)).toBe(expectedText);
});

it.each(DRILL_IDS)('describes each level of %s differently', (drillId) => {
  const texts = createRange(10).map((index) => formatParameters(drillId, index + 1));

  expect(new Set(texts).size).toBe(10);
});
