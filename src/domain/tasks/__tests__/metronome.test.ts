import * as v from 'valibot';

import { countWhere, createRange } from '@/core/array';
import { createRandom } from '@/core/random';
import { getLevelParameters } from '@/domain/practice/levels';
import { trialEventSchema } from '@/domain/trial';
import { forEachSeed } from '@test/property';
import {
  buildRecording,
  buildRepeatedTouches,
  buildTouch,
  buildTouches,
  insertPause,
  measureMeanAccuracy,
} from '@test/recording';

import { getDrillAccuracy } from '../../practice/run';
import { createMetronomeSchedule, findClosedInterval, gradeMetronome } from '../metronome';

const createSchedule = (level) => createMetronomeSchedule(getLevelParameters('metronome', level));

const BEATS = createSchedule(10);
const ONSETS_MS = BEATS.map(({ onsetMs }) => onsetMs);
const TOLERANCE_MS = 60;

function recordTaps(timestamps) {
  const sortedTimestamps = timestamps.toSorted((first, second) => first - second);
  return buildRecording(BEATS, buildTouches(sortedTimestamps));
}

const getEvents = (recording) => gradeMetronome(BEATS, recording, TOLERANCE_MS);

function countResults(recording) {
  const events = getEvents(recording);
  return {
    correct: countWhere(events, (event) => event.correct),
    incorrect: countWhere(events, (event) => !event.correct && event.responseMs !== null),
    missed: countWhere(events, (event) => event.responseMs === null),
  };
}

describe('createMetronomeSchedule', () => {
  it('has a beat every 750 ms from 1.5 s until 60 s', () => {
    expect(ONSETS_MS).toEqual(createRange(78).map((index) => 1500 + index * 750));
  });

  it.each([
    [1, '●●●●●●○○●●●●●●○○'],
    [5, '●●●●○○○○●●●●○○○○'],
    [10, '●●○○○○○○●●○○○○○○'],
  ])('darkens the last beats of every eight at level %d', (level, expectedPattern) => {
    const beats = createSchedule(level).slice(0, 16);
    expect(beats.map(({ isDark }) => (isDark ? '○' : '●')).join('')).toBe(expectedPattern);
  });
});

describe('findClosedInterval', () => {
  const findLastInterval = (recording) =>
    findClosedInterval(recording, recording.touches.at(-1), TOLERANCE_MS);

  it.each([
    [689, -61, false],
    [690, -60, true],
    [810, 60, true],
    [811, 61, false],
  ])('measures an interval of %d ms as an error of %d ms', (lengthMs, errorMs, isInTolerance) => {
    const recording = recordTaps([3000, 3000 + lengthMs]);
    expect(findLastInterval(recording)).toMatchObject({ errorMs, isInTolerance });
  });

  it.each([
    ['the first tap', recordTaps([3000])],
    ['a tap after a skipped beat', recordTaps([3000, 4500])],
    ['a tap after a pause', insertPause(recordTaps([3000, 3750]), 3400)],
  ])('finds none for %s', (_, recording) => {
    expect(findLastInterval(recording)).toBeUndefined();
  });
});

describe('gradeMetronome', () => {
  it('stores the absolute timing error as responseMs', () => {
    expect(getEvents(recordTaps([1500, 2210, 3030])).slice(0, 2)).toEqual([
      { task: 'metronome', stimulusType: 'target', onsetMs: 2210, responseMs: 40, correct: true },
      { task: 'metronome', stimulusType: 'target', onsetMs: 3030, responseMs: 70, correct: false },
    ]);
  });

  it('gives uneven play the same result at any latency', () => {
    forEachSeed((seed) => {
      const random = createRandom(seed);
      const timestamps = random
        .shuffleItems(ONSETS_MS)
        .slice(5)
        .map((onsetMs) => onsetMs + random.drawInteger(-80, 80));
      const latencyMs = random.drawInteger(1, 500);
      const delayedTimestamps = timestamps.map((timestamp) => timestamp + latencyMs);

      expect(countResults(recordTaps(delayedTimestamps))).toEqual(
        countResults(recordTaps(timestamps)),
      );
    });
  });

  it('stores readable events for taps at arbitrary times', () => {
    forEachSeed((seed) => {
      const random = createRandom(seed);
      const recording = recordTaps(createRange(100).map(() => random.drawFloat(-50, 60_300)));
      const events = getEvents(insertPause(recording, random.drawFloat(0, 60_000)));
      expect(v.is(v.array(trialEventSchema), events)).toBe(true);
    });
  });

  it.each([
    ['a tap on every beat', ONSETS_MS, 77, 0, 0],
    ['a first tap on the third beat', ONSETS_MS.slice(2), 75, 0, 0],
    ['a first tap on the fourth beat', ONSETS_MS.slice(3), 74, 0, 1],
    ['no tap', [], 0, 0, 75],
    ['stopping halfway', ONSETS_MS.slice(2, 40), 37, 0, 38],
    ['a skipped beat', ONSETS_MS.slice(2).toSpliced(20, 1), 73, 0, 2],
    ['a double tap', [...ONSETS_MS, 15_040], 77, 1, 0],
    ['an extra tap between two beats', [...ONSETS_MS, 15_300], 76, 2, 0],
    ['more intervals than beats', createRange(85).map((index) => 1500 + index * 695), 78, 6, 0],
  ])('grades %s', (_, timestamps, correct, incorrect, missed) => {
    expect(countResults(recordTaps(timestamps))).toEqual({ correct, incorrect, missed });
  });

  it('leaves the interval across a pause ungraded', () => {
    const recording = insertPause(recordTaps(ONSETS_MS), 15_300);
    expect(countResults(recording)).toEqual({ correct: 76, incorrect: 0, missed: 0 });
  });

  it('expects no tap from the interrupted beat until the pulse has counted in again', () => {
    // Beat 18 is interrupted, and beats 24 and 25 are the next lit ones.
    const timestamps = [...ONSETS_MS.slice(2, 18), ...ONSETS_MS.slice(26)];
    const recording = insertPause(recordTaps(timestamps), ONSETS_MS[18] + 300);
    expect(countResults(recording)).toEqual({ correct: 66, incorrect: 0, missed: 0 });
  });

  it('keeps the errors that preceded a pause', () => {
    const recording = insertPause(recordTaps([...ONSETS_MS, 15_040]), 15_300);
    expect(countResults(recording).incorrect).toBe(1);
  });
});

describe.each([1, 5, 10])('accuracy at level %d', (level) => {
  const beats = createSchedule(level);
  const { toleranceMs } = getLevelParameters('metronome', level);
  const gradeTouches = (touches) =>
    gradeMetronome(beats, buildRecording(beats, touches), toleranceMs);
  const measureAccuracy = (drawTouches) =>
    measureMeanAccuracy((seed) => gradeTouches(drawTouches(createRandom(seed))));

  it('is at least 85% for play within 40 ms of the beat, with 120 ms of latency', () => {
    const tapBeats = (random) =>
      ONSETS_MS.slice(2).map((onsetMs) => buildTouch(onsetMs + 120 + random.drawFloat(-40, 40)));
    expect(measureAccuracy(tapBeats)).toBeGreaterThanOrEqual(0.85);
  });

  it('is 0% without a tap', () => {
    expect(getDrillAccuracy(gradeTouches([]))).toBe(0);
  });

  it.each([100, 250, 375, 500, 1000, 1500])('is under 60%% for a tap every %d ms', (intervalMs) => {
    expect(getDrillAccuracy(gradeTouches(buildRepeatedTouches(intervalMs)))).toBeLessThan(0.6);
  });

  it.each([80, 160, 320])('is under 60%% for %d taps at random times', (tapCount) => {
    const tapRandomly = (random) =>
      recordTaps(createRange(tapCount).map(() => random.drawFloat(0, 60_000))).touches;
    expect(measureAccuracy(tapRandomly)).toBeLessThan(0.6);
  });
});
