import { mean } from 'simple-statistics';

import type { Point } from '@/core/math';
import type { AssessmentSession } from '@/domain/session';

import type { Metric } from './metrics';

export const PLOT_HEIGHT = 144;
/** Keeps the marker of a point at any edge inside the plot. */
const PLOT_INSET = 12;
const MAX_SCORE = 100;

export interface ChartPoint extends Point {
  isV1: boolean;
}

/** The axis always spans 0 to 100, so that a small change looks small. */
export function getScoreY(score: number): number {
  return PLOT_INSET + (1 - score / MAX_SCORE) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

/** Positions `assessments` by start time across `plotWidth`. A single one is centred. */
export function createChartPoints(
  assessments: readonly AssessmentSession[],
  metric: Metric,
  plotWidth: number,
): ChartPoint[] {
  const startTimes = assessments.map(({ startedAt }) => Date.parse(startedAt));
  const firstMs = Math.min(...startTimes);
  const spanMs = Math.max(...startTimes) - firstMs;

  return assessments.map(({ startedAt, scaleVersion, result }) => {
    const timeRatio = spanMs === 0 ? 0.5 : (Date.parse(startedAt) - firstMs) / spanMs;
    return {
      x: PLOT_INSET + timeRatio * (plotWidth - 2 * PLOT_INSET),
      y: getScoreY(result[metric]),
      isV1: scaleVersion === 'v1',
    };
  });
}

export function findNearestPointIndex(points: readonly Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Returns a centred moving average over the odd `windowSize`, which is truncated at both ends. */
export function smoothPoints(points: readonly Point[], windowSize: number): Point[] {
  const radius = Math.floor(windowSize / 2);
  return points.map(({ x }, index) => {
    const windowPoints = points.slice(Math.max(0, index - radius), index + radius + 1);
    return { x, y: mean(windowPoints.map(({ y }) => y)) };
  });
}

/** Above this count, markers would touch and the line would be mostly noise. */
const MAX_SPARSE_POINT_COUNT = 26;
const POINTS_PER_WINDOW_RADIUS = 50;

/** Returns the window of the moving average for `pointCount` points, or null if none is drawn. */
export function getSmoothingWindowSize(pointCount: number): number | null {
  if (pointCount <= MAX_SPARSE_POINT_COUNT) return null;
  return 2 * Math.max(2, Math.round(pointCount / POINTS_PER_WINDOW_RADIUS)) + 1;
}
