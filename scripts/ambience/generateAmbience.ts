import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { createRandom, type Random } from '@/core/random';
import type { AmbienceSound } from '@/services/ambiencePlayer/ambiencePlayer';

import { encodeLoop, type EncoderSettings } from './encodeLoop';
import { decodeFile, measureLoudness } from './ffmpeg';
import { LOOP_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './format';
import { measureLoopClickDb, measureLoopLevelDb, measureLoopTrebleStepDb } from './loopPoint';
import { applyGain, convertDbToGain, mapChannels, type StereoSignal } from './signal';
import { synthesizeBrownNoise } from './sounds/brownNoise';
import { synthesizeDeepField } from './sounds/deepField';
import { synthesizeRain } from './sounds/rain';

interface SoundDefinition extends EncoderSettings {
  synthesize: (random: Random) => StereoSignal;
  seed: number;
}

const SOUND_DEFINITIONS: Record<AmbienceSound, SoundDefinition> = {
  brown: { synthesize: synthesizeBrownNoise, seed: 1, bitrateKbps: 42, cutoffHz: 5000 },
  rain: { synthesize: synthesizeRain, seed: 2, bitrateKbps: 72, cutoffHz: 11_000 },
  deepfield: { synthesize: synthesizeDeepField, seed: 3, bitrateKbps: 32, cutoffHz: 2500 },
};

const TARGET_LOUDNESS_LUFS = -22;
const LOUDNESS_TOLERANCE_LU = 1;
const MAX_TRUE_PEAK_DB = -1;
const MAX_LOOP_CLICK_DB = 9;
const MIN_LOOP_LEVEL_DB = -2;
const MAX_TREBLE_STEP_DB = 1;

function generateFile(definition: SoundDefinition, outputPath: string): void {
  const signal = definition.synthesize(createRandom(definition.seed));
  const gain = convertDbToGain(TARGET_LOUDNESS_LUFS - measureLoudness(signal).integratedLufs);
  const normalizedSignal = mapChannels(signal, (channel) => applyGain(channel, gain));
  encodeLoop(normalizedSignal, definition, outputPath);
}

/** Prints the measurements of the decoded file, and throws if one is outside its limit. */
function verifyFile(path: string): void {
  const signal = decodeFile(path);
  const sampleCount = signal[0].length;
  const { integratedLufs, rangeLu, truePeakDb } = measureLoudness(signal);
  const loopClickDb = Math.max(...signal.map(measureLoopClickDb));
  const loopLevelDb = Math.min(...signal.map(measureLoopLevelDb));
  const trebleStepDb = Math.max(...signal.map(measureLoopTrebleStepDb).map(Math.abs));

  console.log(path, {
    byteCount: statSync(path).size,
    durationSec: sampleCount / SAMPLE_RATE_HZ,
    integratedLufs,
    rangeLu,
    truePeakDb,
    loopClickDb,
    loopLevelDb,
    trebleStepDb,
  });

  assert(sampleCount === LOOP_SAMPLE_COUNT, `sampleCount must be ${LOOP_SAMPLE_COUNT}`);
  assert(
    Math.abs(integratedLufs - TARGET_LOUDNESS_LUFS) <= LOUDNESS_TOLERANCE_LU,
    `integratedLufs must be ${TARGET_LOUDNESS_LUFS} ± ${LOUDNESS_TOLERANCE_LU}`,
  );
  assert(truePeakDb <= MAX_TRUE_PEAK_DB, `truePeakDb must be at most ${MAX_TRUE_PEAK_DB}`);
  assert(loopClickDb <= MAX_LOOP_CLICK_DB, `loopClickDb must be at most ${MAX_LOOP_CLICK_DB}`);
  assert(loopLevelDb >= MIN_LOOP_LEVEL_DB, `loopLevelDb must be at least ${MIN_LOOP_LEVEL_DB}`);
  assert(trebleStepDb <= MAX_TREBLE_STEP_DB, `trebleStepDb must be at most ${MAX_TREBLE_STEP_DB}`);
}

for (const [sound, definition] of Object.entries(SOUND_DEFINITIONS)) {
  const outputPath = `assets/ambience/${sound}.m4a`;
  generateFile(definition, outputPath);
  verifyFile(outputPath);
}
