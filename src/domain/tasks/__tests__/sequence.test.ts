import { getLevelParameters } from '@/domain/practice/levels';
import { forEachSeed } from '@test/property';
import { measureMeanAccuracy } from '@test/recording';

import {
  addTileTap,
  advanceSequence,
  getSequencePhase,
  gradeSequence,
  startNextRound,
  startSequence,
} from '../sequence';

const startSequenceAtLevel = (seed, level) =>
  startSequence(seed, getLevelParameters('sequence', level));
const drawTileIndexes = (seed, level = 10) => startSequenceAtLevel(seed, level).round.tileIndexes;

/** The round is 0, 4, 8, and its recall starts 3100 ms after `startMs`. */
function recordTaps(tileIndexByElapsedMs, startMs = 0) {
  const recording = startSequenceAtLevel(1, 1);
  const start = { elapsedMs: startMs, activeMs: startMs };
  return Object.entries(tileIndexByElapsedMs)
    .map(([elapsedMs, tileIndex]) => ({ tileIndex, elapsedMs: Number(elapsedMs) }))
    .reduce(addTileTap, {
      ...recording,
      round: { ...recording.round, start, tileIndexes: [0, 4, 8] },
    });
}

describe('startSequence', () => {
  it('is the same for one seed', () => {
    expect(drawTileIndexes(1)).toEqual(drawTileIndexes(1));
  });

  it('differs between seeds', () => {
    expect(drawTileIndexes(1)).not.toEqual(drawTileIndexes(2));
  });

  it.each([
    [1, 3],
    [10, 7],
  ])('at level %d lights %d tiles', (level, expectedLength) => {
    forEachSeed((seed) => expect(drawTileIndexes(seed, level)).toHaveLength(expectedLength));
  });

  it('never lights a tile twice running', () => {
    forEachSeed((seed) => {
      const indexes = drawTileIndexes(seed);
      expect(indexes.filter((tileIndex, step) => tileIndex === indexes[step - 1])).toEqual([]);
    });
  });

  it('uses all nine tiles', () => {
    const indexes = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((seed) => drawTileIndexes(seed));
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3, 4, 5, 6, 7, 8]));
  });
});

describe('getSequencePhase', () => {
  it.each([
    [{}, 3099, 'cue'],
    [{}, 3100, 'recall'],
    [{}, 8100, 'reveal'],
    [{ 4000: 0 }, 8999, 'recall'],
    [{ 4000: 0 }, 9000, 'reveal'],
    [{ 4000: 1 }, 4000, 'reveal'],
    [{ 4000: 0, 4500: 4, 5000: 8 }, 5000, 'reveal'],
    [{ 4000: 0, 4500: 4, 5000: 8 }, 5800, 'ended'],
  ])('after the taps %j is at %d ms in %s', (taps, elapsedMs, expectedPhase) => {
    expect(getSequencePhase(recordTaps(taps).round, elapsedMs)).toBe(expectedPhase);
  });
});

describe('gradeSequence', () => {
  it.each([
    ['a repeated sequence', { 3600: 0, 4000: 4, 4300: 8 }, [true, true, true]],
    ['no tap after a wrong one', { 3600: 0, 4000: 5, 4300: 8 }, [true, false, false]],
    ['no tap after 5 s without one', { 3600: 0, 8600: 4 }, [true, false, false]],
    ['no tap during the cue', { 3000: 7, 3600: 0 }, [true, false, false]],
    ['an unanswered round', {}, [false, false, false]],
  ])('grades %s', (_, taps, expectedFlags) => {
    expect(gradeSequence(recordTaps(taps)).map((trial) => trial.correct)).toEqual(expectedFlags);
  });

  it('times each tile from the previous tap, in whole milliseconds', () => {
    expect(gradeSequence(recordTaps({ 3600.4: 0, 4000.1: 5 }))).toMatchObject([
      { onsetMs: 3100, responseMs: 500 },
      { onsetMs: 3600, responseMs: 400 },
      { onsetMs: 4000, responseMs: null },
    ]);
  });

  it('omits a round that is cut off at 60 s', () => {
    expect(gradeSequence(recordTaps({ 59_500: 0, 59_900: 4 }, 56_000))).toEqual([]);
  });

  it('keeps a round whose reveal is cut off at 60 s', () => {
    expect(gradeSequence(recordTaps({ 59_900: 1 }, 56_000))).toHaveLength(3);
  });
});

describe('startNextRound at a pause', () => {
  const pausedAt = { elapsedMs: 14_200, activeMs: 14_200 };
  const pauseAfterTaps = (taps) => startNextRound(recordTaps(taps, 10_000), pausedAt);

  it('discards an undecided round and returns to its start', () => {
    expect(pauseAfterTaps({ 14_000: 0 })).toMatchObject({ finishedRounds: [], elapsedMs: 10_000 });
  });

  it('draws a new sequence', () => {
    const recording = startSequenceAtLevel(1, 10);
    const { round } = startNextRound(recording, { elapsedMs: 2000, activeMs: 2000 });
    expect(round.tileIndexes).not.toEqual(recording.round.tileIndexes);
  });

  it('counts the discarded time in later onsets', () => {
    expect(gradeSequence(pauseAfterTaps({}))[0].onsetMs).toBe(17_300);
  });

  it('keeps a round that a wrong tap has decided', () => {
    const [trial] = gradeSequence(pauseAfterTaps({ 14_000: 1 }));
    expect(trial).toMatchObject({ onsetMs: 13_100, responseMs: 900, correct: false });
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  /** Calls `chooseTile` every 400 ms. It returns undefined to withhold the tap. */
  const measureAccuracy = (chooseTile) =>
    measureMeanAccuracy((seed) => {
      let recording = startSequenceAtLevel(seed, level);
      for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 400) {
        recording = advanceSequence(recording, { elapsedMs, activeMs: elapsedMs });
        const tileIndex = chooseTile(recording);
        if (tileIndex !== undefined) recording = addTileTap(recording, { tileIndex, elapsedMs });
      }
      return gradeSequence(recording);
    });

  it('is 100% for accurate play', () => {
    expect(measureAccuracy(({ round }) => round.tileIndexes[round.taps.length])).toBe(1);
  });

  it('is 0% without a tap', () => {
    expect(measureAccuracy(() => undefined)).toBe(0);
  });

  it('is under 60% for tapping every tile in turn', () => {
    expect(measureAccuracy(({ elapsedMs }) => (elapsedMs / 400) % 9)).toBeLessThan(0.6);
  });
});
