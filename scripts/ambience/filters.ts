import { SAMPLE_RATE_HZ } from './format';
import { applyGain, mixSignals, type Signal } from './signal';

/** Attenuates by 6 dB per octave above `cutoffHz`. */
export function applyLowPass(signal: Signal, cutoffHz: number): Signal {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;

  function filterSample(sample: number): number {
    output += coefficient * (sample - output);
    return output;
  }

  // The first pass leaves the filter in its end-of-period state, so the second pass is periodic.
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

/** Attenuates by 6 dB per octave below `cutoffHz`. */
function applyHighPass(signal: Signal, cutoffHz: number): Signal {
  return mixSignals([signal, applyGain(applyLowPass(signal, cutoffHz), -1)]);
}

/** Attenuates by 12 dB per octave below `lowCutoffHz` and above `highCutoffHz`. */
export function applyBandPass(signal: Signal, lowCutoffHz: number, highCutoffHz: number): Signal {
  const applyStage = (input: Signal): Signal =>
    applyLowPass(applyHighPass(input, lowCutoffHz), highCutoffHz);
  return applyStage(applyStage(signal));
}
