import { mean } from 'simple-statistics';

import { createRange } from '@/core/array';
import { getDrillAccuracy } from '@/domain/practice/run';

const SEED_COUNT = 100;
const PAUSE_MS = 10_000;

export function buildTouch(timestamp: number, point = { x: 195, y: 340 }) {
  return { timestamp, ...point };
}

export function buildTouches(timestamps: number[]) {
  return timestamps.map((timestamp) => buildTouch(timestamp));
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

/** Delays each of `samples` that comes after a pause at `pausedAtMs`. */
export function shiftAfterPause(samples, pausedAtMs: number) {
  return samples.map((sample) =>
    sample.timestamp > pausedAtMs ? { ...sample, timestamp: sample.timestamp + PAUSE_MS } : sample,
  );
}

/** Adds a pause at `pausedAtMs` to a result of `buildRecording`. Play continues where it paused. */
export function insertPause({ presentations, touches }, pausedAtMs: number) {
  return {
    presentations: shiftAfterPause(presentations, pausedAtMs),
    touches: shiftAfterPause(touches, pausedAtMs),
    resumes: [{ timestamp: pausedAtMs + PAUSE_MS, elapsedMs: pausedAtMs, activeMs: pausedAtMs }],
  };
}

/** Averages, over 100 seeds, the drill accuracy of the trial events that `playDrill` returns. */
export function measureMeanAccuracy(playDrill: (seed: number) => unknown[]) {
  return mean(createRange(SEED_COUNT).map((seed) => getDrillAccuracy(playDrill(seed))));
}
