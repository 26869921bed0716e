import { buildAssessmentSession } from '@test/builders';

import {
  createChartPoints,
  findNearestPointIndex,
  getSmoothingWindowSize,
  smoothPoints,
} from '../chartGeometry';

/** Leaves 100 pt between the 12 pt insets. */
const PLOT_WIDTH = 124;

describe('createChartPoints', () => {
  it('centres a single point', () => {
    expect(createChartPoints([buildAssessmentSession()], 'index', PLOT_WIDTH)[0].x).toBe(62);
  });

  it('spaces points by elapsed time', () => {
    const assessments = [28, 21, 0].map((daysAgo) => buildAssessmentSession({ daysAgo }));

    expect(createChartPoints(assessments, 'index', PLOT_WIDTH).map(({ x }) => x)).toEqual([
      12, 37, 112,
    ]);
  });

  it('plots the metric on an axis from 0 to 100', () => {
    const assessments = [0, 50, 75].map((tracking) => buildAssessmentSession({ tracking }));

    expect(createChartPoints(assessments, 'tracking', PLOT_WIDTH).map(({ y }) => y)).toEqual([
      132, 72, 42,
    ]);
  });
});

it.each([
  [-50, 0],
  [19, 0],
  [21, 1],
  [500, 2],
])('finds that x = %i is nearest to point %i', (x, expectedIndex) => {
  expect(findNearestPointIndex([{ x: 10 }, { x: 30 }, { x: 100 }], x)).toBe(expectedIndex);
});

it('averages each point with its neighbours', () => {
  const points = [0, 30, 60, 0].map((y, x) => ({ x, y }));

  expect(smoothPoints(points, 3).map(({ y }) => y)).toEqual([15, 30, 30, 30]);
});

it.each([
  [26, null],
  [27, 5],
  [500, 21],
])('gives %i points a smoothing window of %s', (pointCount, expected) => {
  expect(getSmoothingWindowSize(pointCount)).toBe(expected);
});
