import type { Random } from '@/core/random';

import { applyBandPass, applyLowPass } from '../filters';
import {
  applyGain,
  createSine,
  createWhiteNoise,
  mapChannels,
  mixSignals,
  modulateLevel,
  normalizeRms,
  type Signal,
  type StereoSignal,
} from '../signal';

interface Tone {
  /** Frequency relative to the root. Just intervals do not beat against one another. */
  ratio: number;
  levelDb: number;
  modulationDepthDb: number;
  modulationPeriodSec: number;
}

/** D2. */
const ROOT_FREQUENCY_HZ = 73.42;

/** Steady low fifths, under tones of a major ninth chord that fade in and out at different rates. */
const TONES: Tone[] = [
  { ratio: 1, levelDb: -31, modulationDepthDb: 1, modulationPeriodSec: 30 },
  { ratio: 1.5, levelDb: -35, modulationDepthDb: 2, modulationPeriodSec: 45 },
  { ratio: 2, levelDb: -32, modulationDepthDb: 2, modulationPeriodSec: 22 },
  { ratio: 3, levelDb: -34, modulationDepthDb: 3, modulationPeriodSec: 30 },
  { ratio: 4, levelDb: -39, modulationDepthDb: 5, modulationPeriodSec: 18 },
  { ratio: 5, levelDb: -45, modulationDepthDb: 9, modulationPeriodSec: 45 },
  { ratio: 6, levelDb: -44, modulationDepthDb: 7, modulationPeriodSec: 22 },
  { ratio: 7.5, levelDb: -56, modulationDepthDb: 13, modulationPeriodSec: 90 },
  { ratio: 9, levelDb: -54, modulationDepthDb: 11, modulationPeriodSec: 30 },
  { ratio: 12, levelDb: -60, modulationDepthDb: 11, modulationPeriodSec: 18 },
  { ratio: 16, levelDb: -67, modulationDepthDb: 12, modulationPeriodSec: 13 },
  { ratio: 20, levelDb: -71, modulationDepthDb: 12, modulationPeriodSec: 45 },
];

/** Two quieter voices, detuned by less than 0.3 Hz, move a tone slowly between the channels. */
function createDetunedVoices(frequencyHz: number, random: Random): Signal[] {
  return [-1, 1].map((direction) =>
    applyGain(createSine(frequencyHz + direction * random.drawFloat(0.05, 0.3), random), 0.22),
  );
}

function addTone(mix: StereoSignal, tone: Tone, random: Random): StereoSignal {
  const frequencyHz = ROOT_FREQUENCY_HZ * tone.ratio;
  // In phase on both channels, so that it does not cancel on a mono speaker.
  const mainVoice = createSine(frequencyHz, random);
  const modulator = createSine(1 / tone.modulationPeriodSec, random);

  return mapChannels(mix, (channel) => {
    const voices = [mainVoice, ...createDetunedVoices(frequencyHz, random)];
    const chorus = normalizeRms(mixSignals(voices), tone.levelDb);
    return mixSignals([channel, modulateLevel(chorus, modulator, tone.modulationDepthDb)]);
  });
}

function createBackgroundNoise(random: Random): Signal {
  const noise = applyLowPass(applyBandPass(createWhiteNoise(random), 60, 500), 500);
  return modulateLevel(normalizeRms(noise, -40), createSine(1 / 22, random), 2.5);
}

/** A slowly changing drone with no melody or pulse. */
export function synthesizeDeepField(random: Random): StereoSignal {
  const background: StereoSignal = [createBackgroundNoise(random), createBackgroundNoise(random)];
  return TONES.reduce((mix, tone) => addTone(mix, tone, random), background);
}
