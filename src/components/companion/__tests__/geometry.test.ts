import { getCompanionGeometry } from '../geometry';

it.each([
  [24, []],
  [25, [52]],
  [50, [52, 66]],
  [75, [52, 66, 80]],
])('at clarity %i has rings of radius %j', (clarity, expected) => {
  expect(getCompanionGeometry(clarity, 0).rings.map(({ radius }) => radius)).toEqual(expected);
});

it.each([
  [0, 62, 26],
  [100, 48, 12],
])(
  'at clarity %i has lobes of radius %i, %i off centre',
  (clarity, expectedRadius, expectedOffset) => {
    const [, lobe] = getCompanionGeometry(clarity, 0).glows;

    expect(lobe.radius).toBe(expectedRadius);
    expect(Math.hypot(lobe.x, lobe.y)).toBeCloseTo(expectedOffset);
  },
);

it.each([
  [0, 5],
  [3, 8],
])('with %i milestones has %i glows', (milestoneCount, expected) => {
  expect(getCompanionGeometry(100, milestoneCount).glows).toHaveLength(expected);
});
