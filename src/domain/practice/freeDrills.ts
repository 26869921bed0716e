import { DRILL_DURATION_MS, getLevelParameters } from './levels';
import type { InterferenceParameters } from '../tasks/interference';
import type { SignalWatchParameters } from '../tasks/signalWatch';
import type { TrackingParameters } from '../tasks/tracking';

// The three free drills are the assessment tasks with the parameters of a level.

export function getSignalWatchDrillParameters(level: number): SignalWatchParameters {
  return { ...getLevelParameters('signal', level), durationMs: DRILL_DURATION_MS, jitterMs: 100 };
}

export function getInterferenceDrillParameters(level: number): InterferenceParameters {
  return { ...getLevelParameters('interference', level), durationMs: DRILL_DURATION_MS };
}

export function getTrackingDrillParameters(level: number): TrackingParameters {
  return {
    ...getLevelParameters('tracking', level),
    roundCount: 4,
    cueMs: 2000,
    motionMs: 7000,
    pickMs: 5000,
    revealMs: 1000,
    hasFixedRoundLength: true,
  };
}
