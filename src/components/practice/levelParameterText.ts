import { SECOND_MS } from '@/core/dates';
import { formatPercent } from '@/core/format';
import { getLevelParameters, type LevelParameters } from '@/domain/practice/levels';
import type { DrillId } from '@/domain/practice/records';

interface ParameterText {
  label: string;
  value: string;
}

function formatMilliseconds(durationMs: number): string {
  if (durationMs < SECOND_MS) return `${durationMs} ms`;
  return `${Number((durationMs / SECOND_MS).toFixed(2))} s`;
}

const PARAMETER_FORMATTERS: {
  [Id in DrillId]: (parameters: LevelParameters<Id>) => ParameterText[];
} = {
  signal: ({ intervalMs, visibleMs, gapDegrees }) => [
    { label: 'A ring every', value: formatMilliseconds(intervalMs) },
    { label: 'Visible for', value: formatMilliseconds(visibleMs) },
    { label: 'Decoy gap', value: `${gapDegrees}°` },
  ],
  interference: ({ windowMs, offsetPt }) => [
    { label: 'Time to answer', value: formatMilliseconds(windowMs) },
    { label: 'Shift up or down', value: offsetPt === 0 ? 'None' : `${offsetPt} pt` },
  ],
  tracking: ({ targetCount, dotCount, speed }) => [
    { label: 'Dots to follow', value: String(targetCount) },
    { label: 'Dots in all', value: String(dotCount) },
    { label: 'A dot crosses in', value: formatMilliseconds(SECOND_MS / speed) },
  ],
  holdTheLine: ({ windowMs, breakWidthPt }) => [
    { label: 'Time to let go', value: formatMilliseconds(windowMs) },
    { label: 'Width of a break', value: `${breakWidthPt} pt` },
  ],
  drift: ({ driftPt, driftMs }) => [
    { label: 'Size of a drift', value: `${driftPt} pt` },
    { label: 'A drift lasts', value: formatMilliseconds(driftMs) },
  ],
  bait: ({ shapeCount, windowMs, distractorRate }) => [
    { label: 'Shapes', value: String(shapeCount) },
    { label: 'Time to tap', value: formatMilliseconds(windowMs) },
    { label: 'Rounds with bait', value: formatPercent(distractorRate) },
  ],
  wait: ({ maxWaitMs, windowMs }) => [
    { label: 'Longest wait', value: formatMilliseconds(maxWaitMs) },
    { label: 'Time to tap', value: formatMilliseconds(windowMs) },
  ],
  metronome: ({ darkBeatCount, toleranceMs }) => [
    { label: 'Dark beats', value: `${darkBeatCount} of 8` },
    { label: 'Allowed error', value: formatMilliseconds(toleranceMs) },
  ],
  sequence: ({ sequenceLength, stepMs }) => [
    { label: 'Tiles to repeat', value: String(sequenceLength) },
    { label: 'A tile every', value: formatMilliseconds(stepMs) },
  ],
  feed: ({ intervalMs, similarIconRate }) => [
    { label: 'A post every', value: formatMilliseconds(intervalMs) },
    {
      label: 'Look-alike icons',
      value: similarIconRate === 0 ? 'None' : formatPercent(similarIconRate),
    },
  ],
};

/** Returns the parameters of `drillId` at `level`, in the user's words. */
export function describeLevelParameters<Id extends DrillId>(
  drillId: Id,
  level: number,
): ParameterText[] {
  return PARAMETER_FORMATTERS[drillId](getLevelParameters(drillId, level));
}
