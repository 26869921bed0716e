import { interleaveChannels, PCM_FORMAT_ARGUMENTS, runFfmpeg } from './ffmpeg';
import { LOOP_PACKET_COUNT, SAMPLE_RATE_HZ, SAMPLES_PER_AAC_PACKET } from './format';
import { type StereoSignal } from './signal';

export interface EncoderSettings {
  bitrateKbps: number;
  cutoffHz: number;
}

/** Encoded after the last period and discarded, together with the encoder's padding. */
const TRAILING_PACKET_COUNT = 8;
/** AAC packets overlap, so a decoder needs those before the first audible one. */
const PRE_ROLL_PACKET_COUNT = 2;

function splitAdtsPackets(stream: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  let offset = 0;
  while (offset < stream.length) {
    // Bits 30 to 42 of an ADTS header hold the packet's length.
    const byteCount = (stream.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    packets.push(stream.subarray(offset, offset + byteCount));
    offset += byteCount;
  }
  return packets;
}

/**
 * Encodes two periods and returns the second. The encoder's rate control takes about 30 s to settle,
 * so the first period starts with less treble than it ends with.
 */
function encodePeriod(signal: StereoSignal, { bitrateKbps, cutoffHz }: EncoderSettings): Buffer[] {
  const sampleCount = (2 * LOOP_PACKET_COUNT + TRAILING_PACKET_COUNT) * SAMPLES_PER_AAC_PACKET;
  const { stdout } = runFfmpeg(
    [
      ...[...PCM_FORMAT_ARGUMENTS, '-i', '-'],
      ...['-c:a', 'aac', '-b:a', `${bitrateKbps}k`, '-cutoff', `${cutoffHz}`],
      ...['-bitexact', '-f', 'adts', '-'],
    ],
    interleaveChannels(signal, sampleCount),
  );
  return splitAdtsPackets(stdout).slice(LOOP_PACKET_COUNT, 2 * LOOP_PACKET_COUNT);
}

/**
 * Writes `signal` as an M4A file whose decoded end continues into its decoded start: the last
 * packets are repeated as the pre-roll, in place of an encoder's silent priming.
 */
export function encodeLoop(
  signal: StereoSignal,
  settings: EncoderSettings,
  outputPath: string,
): void {
  const packets = encodePeriod(signal, settings);
  const preRollSec = (PRE_ROLL_PACKET_COUNT * SAMPLES_PER_AAC_PACKET) / SAMPLE_RATE_HZ;

  runFfmpeg(
    [
      // A negative start time becomes the edit list that tells players to skip the pre-roll.
      ...['-itsoffset', `${-preRollSec}`, '-f', 'aac', '-i', '-'],
      ...['-c', 'copy', '-bitexact', '-movflags', '+faststart', '-y', outputPath],
    ],
    Buffer.concat([...packets.slice(-PRE_ROLL_PACKET_COUNT), ...packets]),
  );
}
