import type { Random } from '@/core/random';

import { applyBandPass, applyLowPass } from '../filters';
import {
  applyGain,
  createWhiteNoise,
  mixSignals,
  normalizeRms,
  type Signal,
  type StereoSignal,
} from '../signal';

/** The spectrum falls by 6 dB per octave above this frequency. */
const CORNER_FREQUENCY_HZ = 140;
/** Removes rumble that uses headroom and tires the ear on headphones. */
const LOW_CUTOFF_HZ = 35;
const HIGH_CUTOFF_HZ = 2400;
/** Gain of each channel's own noise relative to the shared noise; 0 is mono. */
const STEREO_WIDTH = 0.9;

export function synthesizeBrownNoise(random: Random): StereoSignal {
  const sharedNoise = createWhiteNoise(random);

  function createChannel(): Signal {
    const whiteNoise = mixSignals([sharedNoise, applyGain(createWhiteNoise(random), STEREO_WIDTH)]);
    const brownNoise = applyLowPass(whiteNoise, CORNER_FREQUENCY_HZ);
    return normalizeRms(applyBandPass(brownNoise, LOW_CUTOFF_HZ, HIGH_CUTOFF_HZ), -24);
  }

  return [createChannel(), createChannel()];
}
