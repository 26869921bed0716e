import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { SAMPLE_RATE_HZ } from './format';
import { getSample, type Signal, type StereoSignal } from './signal';

export const PCM_FORMAT_ARGUMENTS = ['-f', 'f32le', '-ac', '2', '-ar', `${SAMPLE_RATE_HZ}`];

interface Loudness {
  integratedLufs: number;
  rangeLu: number;
  truePeakDb: number;
}

export function runFfmpeg(
  args: string[],
  input?: NodeJS.ArrayBufferView,
): SpawnSyncReturns<Buffer> {
  const result = spawnSync('ffmpeg', ['-hide_banner', ...args], { input, maxBuffer: Infinity });
  if (result.status !== 0) {
    const reason = result.error?.message ?? result.stderr.toString();
    throw new Error(`"ffmpeg ${args.join(' ')}" failed: ${reason}`);
  }
  return result;
}

/** Returns `sampleCount` samples of each channel as interleaved PCM, repeating the loop to fit. */
export function interleaveChannels([left, right]: StereoSignal, sampleCount: number): Float32Array {
  return new Float32Array(sampleCount * 2).map((_, index) =>
    getSample(index % 2 === 0 ? left : right, Math.floor(index / 2)),
  );
}

export function decodeFile(inputPath: string): StereoSignal {
  const { stdout } = runFfmpeg(['-i', inputPath, ...PCM_FORMAT_ARGUMENTS, '-']);
  const pcm = new Float32Array(new Uint8Array(stdout).buffer);
  const extractChannel = (channelIndex: number): Signal =>
    pcm.filter((_, index) => index % 2 === channelIndex);
  return [extractChannel(0), extractChannel(1)];
}

/** Measures `signal` according to EBU R 128. */
export function measureLoudness(signal: StereoSignal): Loudness {
  const summary = runFfmpeg(
    [
      ...PCM_FORMAT_ARGUMENTS,
      '-i',
      '-',
      '-af',
      'ebur128=peak=true:framelog=verbose',
      '-f',
      'null',
      '-',
    ],
    interleaveChannels(signal, signal[0].length),
  ).stderr.toString();

  function parseValue(label: string): number {
    const match = new RegExp(` ${label}: +(-?[\\d.]+)`).exec(summary);
    if (!match) throw new Error(`ffmpeg's summary has no "${label}" value: ${summary}`);
    return Number(match[1]);
  }

  return {
    integratedLufs: parseValue('I'),
    rangeLu: parseValue('LRA'),
    truePeakDb: parseValue('Peak'),
  };
}
