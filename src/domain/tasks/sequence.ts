import { createRange, getItemAt } from '@/core/array';
import { createRandom } from '@/core/random';

import type { FrameSample } from './recording';
import { LEAD_IN_MS } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';
import type { TrialEvent } from '../trial';

export const COLUMN_COUNT = 3;
const TILE_COUNT = COLUMN_COUNT ** 2;

const TAP_TIMEOUT_MS = 5000;
const REVEAL_MS = 800;

export type SequencePhase = 'cue' | 'recall' | 'reveal' | 'ended';

export type RoundResult = 'correct' | 'incorrect' | 'missed';

export type ClockPosition = Pick<FrameSample, 'elapsedMs' | 'activeMs'>;

interface TileTap {
  /** Tiles are indexed row by row from the top left. */
  tileIndex: number;
  elapsedMs: number;
}

export interface SequenceRound {
  tileIndexes: readonly number[];
  stepMs: number;
  start: ClockPosition;
  /** The taps that the round accepted. Only the last one can be incorrect. */
  taps: readonly TileTap[];
  nextSeed: number;
}

/** What has happened up to `elapsedMs`. Each round starts when the one before it ends. */
export interface SequenceRecording {
  finishedRounds: readonly SequenceRound[];
  round: SequenceRound;
  elapsedMs: number;
}

function createRound(
  seed: number,
  { sequenceLength, stepMs }: LevelParameters<'sequence'>,
  start: ClockPosition,
): SequenceRound {
  const random = createRandom(seed);
  const tileIndexes: number[] = [];
  while (tileIndexes.length < sequenceLength) {
    const candidates = createRange(TILE_COUNT).filter((index) => index !== tileIndexes.at(-1));
    tileIndexes.push(random.drawItem(candidates));
  }
  return { tileIndexes, stepMs, start, taps: [], nextSeed: random.drawSeed() };
}

export function startSequence(
  seed: number,
  parameters: LevelParameters<'sequence'>,
): SequenceRecording {
  const round = createRound(seed, parameters, { elapsedMs: 0, activeMs: 0 });
  return { finishedRounds: [], round, elapsedMs: 0 };
}

/** Returns the fractional number of cue steps shown by `elapsedMs`, negative during the lead-in. */
export function getCuePosition({ start, stepMs }: SequenceRound, elapsedMs: number): number {
  'worklet';
  return (elapsedMs - start.elapsedMs - LEAD_IN_MS) / stepMs;
}

/** Returns the result that `round` has if no further tap is made. */
export function getRoundResult({ tileIndexes, taps }: SequenceRound): RoundResult {
  'worklet';
  if (taps.some((tap, index) => tap.tileIndex !== tileIndexes[index])) return 'incorrect';
  return taps.length === tileIndexes.length ? 'correct' : 'missed';
}

/** Returns when each phase of `round` starts if no further tap is made. */
function getPhaseStarts(round: SequenceRound): Record<SequencePhase, number> {
  'worklet';
  const cue = round.start.elapsedMs;
  const recall = cue + LEAD_IN_MS + round.tileIndexes.length * round.stepMs;
  const lastInputMs = round.taps.at(-1)?.elapsedMs ?? recall;
  const reveal = lastInputMs + (getRoundResult(round) === 'missed' ? TAP_TIMEOUT_MS : 0);
  return { cue, recall, reveal, ended: reveal + REVEAL_MS };
}

export function getSequencePhase(round: SequenceRound, elapsedMs: number): SequencePhase {
  'worklet';
  const starts = getPhaseStarts(round);
  if (elapsedMs < starts.recall) return 'cue';
  if (elapsedMs < starts.reveal) return 'recall';
  return elapsedMs < starts.ended ? 'reveal' : 'ended';
}

/** Ignores a `tap` outside the recall phase. */
export function addTileTap(recording: SequenceRecording, tap: TileTap): SequenceRecording {
  const { round } = recording;
  if (getSequencePhase(round, tap.elapsedMs) !== 'recall') return recording;
  return {
    ...recording,
    round: { ...round, taps: [...round.taps, tap] },
    elapsedMs: tap.elapsedMs,
  };
}

/**
 * Ends the current round at `position`, after its reveal or at a pause. An undecided round is
 * discarded, and `elapsedMs` moves back to its start.
 */
export function startNextRound(
  { finishedRounds, round }: SequenceRecording,
  position: ClockPosition,
): SequenceRecording {
  const isDecided = position.elapsedMs >= getPhaseStarts(round).reveal;
  const { elapsedMs } = isDecided ? position : round.start;
  const parameters = { sequenceLength: round.tileIndexes.length, stepMs: round.stepMs };
  return {
    finishedRounds: isDecided ? [...finishedRounds, round] : finishedRounds,
    round: createRound(round.nextSeed, parameters, { ...position, elapsedMs }),
    elapsedMs,
  };
}

export function advanceSequence(
  recording: SequenceRecording,
  position: ClockPosition,
): SequenceRecording {
  return getSequencePhase(recording.round, position.elapsedMs) === 'ended'
    ? startNextRound(recording, position)
    : { ...recording, elapsedMs: position.elapsedMs };
}

/** Returns one event for each tile. Its onset is the previous tap, or the start of the recall. */
function gradeRound(round: SequenceRound): TrialEvent[] {
  const { tileIndexes, start, taps } = round;
  const onsetsMs = [getPhaseStarts(round).recall, ...taps.map((tap) => tap.elapsedMs)];

  return tileIndexes.map((tileIndex, stepIndex) => {
    const tap = taps[stepIndex];
    const onsetMs = getItemAt(onsetsMs, Math.min(stepIndex, taps.length));
    return {
      task: 'sequence',
      stimulusType: 'target',
      onsetMs: Math.round(start.activeMs + onsetMs - start.elapsedMs),
      responseMs: tap ? Math.round(tap.elapsedMs - onsetMs) : null,
      correct: tap?.tileIndex === tileIndex,
    };
  });
}

/** Omits a round that was still undecided at the end of the drill. */
export function gradeSequence({ finishedRounds, round }: SequenceRecording): TrialEvent[] {
  return [...finishedRounds, round]
    .filter((playedRound) => getPhaseStarts(playedRound).reveal <= DRILL_DURATION_MS)
    .flatMap(gradeRound);
}
