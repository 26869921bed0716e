import type { Random } from '@/core/random';

import { applyBandPass, applyLowPass } from '../filters';
import { LOOP_DURATION_SEC, LOOP_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../format';
import {
  addGrain,
  applyGain,
  convertDbToGain,
  createSilence,
  createSine,
  createWhiteNoise,
  mapChannels,
  mixSignals,
  modulateLevel,
  normalizeRms,
  type StereoSignal,
} from '../signal';

type Range = [min: number, max: number];

interface DropLayer {
  dropsPerSec: number;
  frequencyHz: Range;
  /** Time constant of the exponential decay. */
  decayMs: Range;
  peakDb: Range;
  /** Relative rise in frequency per time constant, as of a bubble in water. */
  chirpRate: number;
}

/** No drop is much louder than the others, because a listener would recognise it on each loop. */
const DROP_LAYERS: Record<string, DropLayer> = {
  distant: {
    dropsPerSec: 700,
    frequencyHz: [1000, 6500],
    decayMs: [0.15, 0.6],
    peakDb: [-48, -25],
    chirpRate: 0,
  },
  near: {
    dropsPerSec: 55,
    frequencyHz: [700, 4200],
    decayMs: [0.25, 0.9],
    peakDb: [-28, -12],
    chirpRate: 0,
  },
  heavy: {
    dropsPerSec: 14,
    frequencyHz: [260, 800],
    decayMs: [1.2, 3],
    peakDb: [-33, -21],
    chirpRate: 0,
  },
  bubble: {
    dropsPerSec: 4,
    frequencyHz: [1100, 3200],
    decayMs: [4, 9],
    peakDb: [-42, -29],
    chirpRate: 0.08,
  },
};

/** A drop has decayed by 60 dB after this many time constants. */
const TIME_CONSTANT_COUNT = 7;
/** Softens the band around 4 kHz, where the ear is most sensitive. */
const DROP_CUTOFF_HZ = 3200;
const GUST_PERIODS_SEC = [45, 18, 13];
const GUST_DEPTH_DB = 0.5;

function createDrop(layer: DropLayer, random: Random): Float32Array {
  const radiansPerSample = (2 * Math.PI * random.drawFloat(...layer.frequencyHz)) / SAMPLE_RATE_HZ;
  const decaySampleCount = (random.drawFloat(...layer.decayMs) / 1000) * SAMPLE_RATE_HZ;
  const peak = convertDbToGain(random.drawFloat(...layer.peakDb));

  return new Float32Array(Math.ceil(decaySampleCount * TIME_CONSTANT_COUNT)).map((_, index) => {
    const decay = index / decaySampleCount;
    const phase = index * radiansPerSample * (1 + (layer.chirpRate * decay) / 2);
    return peak * Math.exp(-decay) * Math.sin(phase);
  });
}

function createDrops(random: Random): StereoSignal {
  const left = createSilence();
  const right = createSilence();

  for (const layer of Object.values(DROP_LAYERS)) {
    for (let dropIndex = 0; dropIndex < layer.dropsPerSec * LOOP_DURATION_SEC; dropIndex++) {
      const drop = createDrop(layer, random);
      const startIndex = random.drawInteger(0, LOOP_SAMPLE_COUNT - 1);
      const panAngle = random.drawFloat(0, Math.PI / 2);
      addGrain(left, applyGain(drop, Math.cos(panAngle)), startIndex);
      addGrain(right, applyGain(drop, Math.sin(panAngle)), startIndex);
    }
  }
  return [left, right];
}

/** Single drops over two bands of noise whose level drifts slowly. */
export function synthesizeRain(random: Random): StereoSignal {
  const gusts = mixSignals(GUST_PERIODS_SEC.map((periodSec) => createSine(1 / periodSec, random)));

  return mapChannels(createDrops(random), (drops) => {
    const noise = mixSignals([
      normalizeRms(applyBandPass(createWhiteNoise(random), 400, 2400), -39),
      normalizeRms(applyBandPass(createWhiteNoise(random), 70, 450), -40),
    ]);
    return mixSignals([
      applyLowPass(drops, DROP_CUTOFF_HZ),
      modulateLevel(noise, gusts, GUST_DEPTH_DB),
    ]);
  });
}
