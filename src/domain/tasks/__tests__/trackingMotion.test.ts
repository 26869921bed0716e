import { getDistance } from '@/core/math';
import { createRandom } from '@/core/random';
import { forEachSeed } from '@test/property';

import { ASSESSMENT_PARAMETERS } from '../../assessment/parameters';
import { getTrackingDrillParameters } from '../../practice/freeDrills';
import { createDotPaths, getDotPosition } from '../trackingMotion';

const RUN_COUNT = 15;

function getMinSeparation(paths) {
  const separations = paths.flatMap((path, index) =>
    paths
      .slice(0, index)
      .map((other) => Math.min(...path.map((point, step) => getDistance(point, other[step])))),
  );
  return Math.min(...separations);
}

describe.each([
  ['the assessment', ASSESSMENT_PARAMETERS.tracking, 0.4],
  ['drill level 1', getTrackingDrillParameters(1), 0.22],
  ['drill level 10', getTrackingDrillParameters(10), 0.58],
])('dots in %s', (_name, parameters, expectedSpeed) => {
  const pathsBySeed = new Map();

  /** Simulates each seed once for all tests. */
  function getPaths(seed) {
    if (!pathsBySeed.has(seed)) {
      pathsBySeed.set(seed, createDotPaths(createRandom(seed), parameters));
    }
    return pathsBySeed.get(seed);
  }

  it('stay inside the arena', () => {
    forEachSeed((seed) => {
      const coordinates = getPaths(seed).flatMap((path) => path.flatMap(({ x, y }) => [x, y]));
      expect(coordinates.filter((value) => value < 0.06 || value > 0.94)).toEqual([]);
    }, RUN_COUNT);
  });

  it('never overlap', () => {
    forEachSeed((seed) => {
      expect(getMinSeparation(getPaths(seed))).toBeGreaterThanOrEqual(0.12);
    }, RUN_COUNT);
  });

  it('pass within half a diameter of each other', () => {
    expect(getMinSeparation(getPaths(1))).toBeLessThan(0.18);
  });

  it(`move at ${expectedSpeed} arena widths a second`, () => {
    const [path] = getPaths(1);

    const speeds = path.slice(1).map((point, step) => getDistance(path[step], point) * 60);

    expect(new Set(speeds.map((speed) => Number(speed.toFixed(6))))).toEqual(
      new Set([expectedSpeed]),
    );
  });
});

describe('getDotPosition', () => {
  const path = [
    { x: 0, y: 0 },
    { x: 0.5, y: 1 },
  ];

  it('interpolates between steps', () => {
    expect(getDotPosition(path, 1000 / 120).x).toBeCloseTo(0.25);
  });

  it('rests at the last step', () => {
    expect(getDotPosition(path, 5000)).toEqual({ x: 0.5, y: 1 });
  });
});
