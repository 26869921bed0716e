import { extent } from 'simple-statistics';

import { AXIS_LABEL_HEIGHT } from '@/components/AxisLabel';

const TICK_STEP_MS = 100;

export const PLOT_HEIGHT = 132;
/** Room above and below the outer gridlines, for their labels and for a dot that lies on them. */
const PLOT_INSET = AXIS_LABEL_HEIGHT / 2;

export interface TimeAxis {
  /** Top to bottom, evenly spaced. */
  ticksMs: number[];
  /** Returns the distance in points from the top of the plot. */
  getY: (timeMs: number) => number;
}

/** Returns a vertical axis with round ends that covers `timesMs`, which must not be empty. */
export function createTimeAxis(timesMs: number[]): TimeAxis {
  const [shortestMs, longestMs] = extent(timesMs);
  const minMs = Math.floor(shortestMs / TICK_STEP_MS) * TICK_STEP_MS;
  const maxMs = Math.max(Math.ceil(longestMs / TICK_STEP_MS) * TICK_STEP_MS, minMs + TICK_STEP_MS);
  const pointsPerMs = (PLOT_HEIGHT - 2 * PLOT_INSET) / (maxMs - minMs);

  return {
    ticksMs: [maxMs, (minMs + maxMs) / 2, minMs],
    getY: (timeMs) => PLOT_INSET + (maxMs - timeMs) * pointsPerMs,
  };
}
