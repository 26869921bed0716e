import type { Random } from '@/core/random';

import { LOOP_DURATION_SEC, LOOP_SAMPLE_COUNT } from './format';

/** One period of a periodic waveform. Every function here keeps it periodic. */
export type Signal = Float32Array;
export type StereoSignal = [left: Signal, right: Signal];

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns the sample at `index`, which wraps around in both directions. */
export function getSample(signal: Signal, index: number): number {
  return signal[index] ?? signal.at(index % signal.length) ?? 0;
}

export function getRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);
}

export function createSilence(): Signal {
  return new Float32Array(LOOP_SAMPLE_COUNT);
}

export function createWhiteNoise(random: Random): Signal {
  return createSilence().map(() => random.drawFloat(-1, 1));
}

/** Creates a sine of random phase, with `frequencyHz` rounded to whole cycles per loop. */
export function createSine(frequencyHz: number, random: Random): Signal {
  const cycleCount = Math.round(frequencyHz * LOOP_DURATION_SEC);
  const radiansPerSample = (2 * Math.PI * cycleCount) / LOOP_SAMPLE_COUNT;
  const phase = random.drawFloat(0, 2 * Math.PI);
  return createSilence().map((_, index) => Math.sin(phase + index * radiansPerSample));
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

/** Scales `signal` to an RMS level of `levelDb`, relative to full scale. */
export function normalizeRms(signal: Signal, levelDb: number): Signal {
  return applyGain(signal, convertDbToGain(levelDb) / getRms(signal));
}

/** Varies the level of `signal` by ±`depthDb` as `modulator` moves between -1 and 1. */
export function modulateLevel(signal: Signal, modulator: Signal, depthDb: number): Signal {
  return signal.map(
    (sample, index) => sample * convertDbToGain(depthDb * getSample(modulator, index)),
  );
}

export function mixSignals(signals: readonly Signal[]): Signal {
  return signals.reduce((mix, signal) =>
    mix.map((sample, index) => sample + getSample(signal, index)),
  );
}

/** Adds `grain` to `target` in place. A grain that passes the end continues at the start. */
export function addGrain(target: Signal, grain: Float32Array, startIndex: number): void {
  grain.forEach((sample, offset) => {
    const index = (startIndex + offset) % target.length;
    target[index] = getSample(target, index) + sample;
  });
}

export function mapChannels(
  [left, right]: StereoSignal,
  transform: (channel: Signal) => Signal,
): StereoSignal {
  return [transform(left), transform(right)];
}
