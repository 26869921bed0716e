import type { InterferenceParameters } from '../tasks/interference';
import type { SignalWatchParameters } from '../tasks/signalWatch';
import type { TrackingParameters } from '../tasks/tracking';

export const ASSESSMENT_TASK_IDS = ['signal', 'interference', 'tracking'] as const;

export type AssessmentTaskId = (typeof ASSESSMENT_TASK_IDS)[number];

export interface AssessmentParameters {
  signal: SignalWatchParameters;
  interference: InterferenceParameters;
  tracking: TrackingParameters;
}

/** Results are comparable only while these stay the same. They give 90 and 56 timed trials. */
export const ASSESSMENT_PARAMETERS: AssessmentParameters = {
  signal: { durationMs: 100_000, intervalMs: 1100, jitterMs: 150, visibleMs: 300, gapDegrees: 60 },
  interference: { durationMs: 101_800, windowMs: 1400, offsetPt: 0 },
  tracking: {
    roundCount: 6,
    targetCount: 3,
    dotCount: 8,
    speed: 0.4,
    cueMs: 2500,
    motionMs: 8000,
    pickMs: 10_000,
    revealMs: 1500,
    hasFixedRoundLength: false,
  },
};

/** The same tasks, shortened for the unscored tutorial of each. */
export const TUTORIAL_PARAMETERS: AssessmentParameters = {
  signal: { ...ASSESSMENT_PARAMETERS.signal, durationMs: 12_000 },
  interference: { ...ASSESSMENT_PARAMETERS.interference, durationMs: 11_800 },
  tracking: { ...ASSESSMENT_PARAMETERS.tracking, roundCount: 1 },
};
