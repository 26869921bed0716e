export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns `numerator / denominator`, or 0 when `denominator` is 0. */
export function getRatio(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the index of the point nearest to `origin`, or null if none is within `maxDistance`. */
export function findNearestIndex(
  points: readonly Point[],
  origin: Point,
  maxDistance: number,
): number | null {
  const distances = points.map((point) => getDistance(point, origin));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : null;
}

/** Returns the value that lies `ratio` (0–1) of the way from `from` to `to`. */
export function interpolateLinear(from: number, to: number, ratio: number): number {
  'worklet';
  return from + (to - from) * ratio;
}
