import { SAMPLE_RATE_HZ } from './format';
import { getRms, getSample, type Signal } from './signal';

/** 64 ms, short enough that one silent AAC packet lowers the level by 3 dB. */
const LEVEL_WINDOW_SAMPLE_COUNT = 2048;
/** 1 s. */
const REFERENCE_WINDOW_SAMPLE_COUNT = SAMPLE_RATE_HZ;
/** Covers every second difference that includes samples from both ends of the signal. */
const CLICK_WINDOW_SAMPLE_COUNT = 2;

/** Emphasises high frequencies by 12 dB per octave. */
function getSecondDifference(signal: Signal): Signal {
  return signal.map(
    (sample, index) => getSample(signal, index - 1) - 2 * sample + getSample(signal, index + 1),
  );
}

/** Returns the RMS of `sampleCount` samples centred on the loop point. */
function getLoopPointRms(signal: Signal, sampleCount: number): number {
  return getRms(
    new Float32Array(sampleCount).map((_, index) => getSample(signal, index - sampleCount / 2)),
  );
}

function getRelativeLevelDb(signal: Signal, sampleCount: number): number {
  const referenceRms = getLoopPointRms(signal, REFERENCE_WINDOW_SAMPLE_COUNT);
  return 20 * Math.log10(getLoopPointRms(signal, sampleCount) / referenceRms);
}

/** Returns the level at the loop point relative to the surrounding second. A dip is negative. */
export function measureLoopLevelDb(signal: Signal): number {
  return getRelativeLevelDb(signal, LEVEL_WINDOW_SAMPLE_COUNT);
}

/**
 * Returns the second difference at the loop point relative to the surrounding second. It is near or
 * below 0 dB for a continuous waveform, and far above for a click.
 */
export function measureLoopClickDb(signal: Signal): number {
  return getRelativeLevelDb(getSecondDifference(signal), CLICK_WINDOW_SAMPLE_COUNT);
}

/** Returns the treble level in the second after the loop point relative to the second before. */
export function measureLoopTrebleStepDb(signal: Signal): number {
  const treble = getSecondDifference(signal);
  const rmsAfter = getRms(treble.subarray(0, REFERENCE_WINDOW_SAMPLE_COUNT));
  const rmsBefore = getRms(treble.subarray(-REFERENCE_WINDOW_SAMPLE_COUNT));
  return 20 * Math.log10(rmsAfter / rmsBefore);
}
