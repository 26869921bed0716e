import { mean } from 'simple-statistics';

import { createRange } from '@/core/array';
import { getDrillAccuracy } from '@/domain/practice/run';

const SEED_COUNT = 100;

export function buildTouch(timestamp: number, point = { x: 195, y: 340 }) {
  return { timestamp, ...point };
}

/** Returns a touch every `intervalMs` for the length of a drill. */
export function buildRepeatedTouches(intervalMs: number, point?) {
  const count = Math.floor(60_000 / intervalMs);
  return createRange(count).map((index) => buildTouch(index * intervalMs, point));
}

/** Returns a recording in which each trial appeared on time, so a timestamp equals schedule time. */
export function buildRecording(trials, touches = []) {
  const presentations = trials.map(({ onsetMs }, trialIndex) => ({
    trialIndex,
    timestamp: onsetMs,
    elapsedMs: onsetMs,
    activeMs: onsetMs,
  }));
  return { presentations, touches, resumes: [] };
}

/** Averages, over 100 seeds, the drill accuracy of the trial events that `playDrill` returns. */
export function getMeanAccuracy(playDrill: (seed: number) => unknown[]) {
  return mean(createRange(SEED_COUNT).map((seed) => getDrillAccuracy(playDrill(seed))));
}
