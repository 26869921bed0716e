import { countWhere } from '@/core/array';
import { getLevelParameters } from '@/domain/practice/levels';
import { forEachSeed } from '@test/property';
import {
  buildRecording,
  buildRepeatedTouches,
  buildTouches,
  insertPause,
  measureMeanAccuracy,
  shiftAfterPause,
} from '@test/recording';

import { createHoldTheLineSchedule, gradeHoldTheLine } from '../holdTheLine';
import { toTaskOutcome } from '../matching';
import { getWindowEndMs } from '../schedule';

const createSchedule = (seed, level = 1) =>
  createHoldTheLineSchedule(seed, getLevelParameters('holdTheLine', level));
const isTarget = (trial) => trial.stimulusType === 'target';

/** Grades `trials` for presses, releases and an optional pause that are given in schedule time. */
function getEvents(trials, { pressesMs = [], releasesMs = [], pausedAtMs = Infinity }) {
  const recording = buildRecording(trials, buildTouches(releasesMs));
  const gradedTrials = gradeHoldTheLine(
    trials,
    pausedAtMs === Infinity ? recording : insertPause(recording, pausedAtMs),
    shiftAfterPause(buildTouches(pressesMs), pausedAtMs),
  );
  return toTaskOutcome('holdTheLine', gradedTrials).trials;
}

describe('createHoldTheLineSchedule', () => {
  it('is the same for one seed', () => {
    expect(createSchedule(1)).toEqual(createSchedule(1));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1)).not.toEqual(createSchedule(2));
  });

  it('breaks the line in 8 of 20 trials', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      expect([countWhere(trials, isTarget), trials.length]).toEqual([8, 20]);
    });
  });

  it('keeps onsets between 2000 and 3500 ms apart', () => {
    forEachSeed((seed) => {
      const onsetsMs = createSchedule(seed).map(({ onsetMs }) => onsetMs);
      const intervalsMs = onsetsMs.slice(1).map((onsetMs, index) => onsetMs - onsetsMs[index]);
      expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(2000);
      expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(3500);
    });
  });

  it('leaves over 3 s to press the pad', () => {
    forEachSeed((seed) => expect(createSchedule(seed)[0].onsetMs).toBeGreaterThan(3000));
  });

  it('ends within 60 s', () => {
    forEachSeed((seed) => expect(getWindowEndMs(createSchedule(seed).at(-1))).toBeLessThan(60_000));
  });

  it('uses the window of the level', () => {
    expect(new Set(createSchedule(1, 10).map(({ windowMs }) => windowMs))).toEqual(new Set([630]));
  });
});

describe('gradeHoldTheLine', () => {
  const target = { stimulusType: 'target', onsetMs: 4000, windowMs: 1000 };
  const decoy = { ...target, stimulusType: 'decoy' };

  it.each([
    ['a release at a break as a hit', target, [0], [4350], 350, true],
    ['a release after the window as a miss', target, [0], [5000], null, false],
    ['holding through a break as a miss', target, [0], [], null, false],
    ['a hit after an earlier release as a hit', target, [0, 3000], [2000, 4350], 350, true],
    ['holding through a bend as correct', decoy, [0], [], null, true],
    ['a brief release at a bend as an error', decoy, [0, 4400], [4350], 350, false],
    ['a break met off the pad as an error', target, [0], [3999], null, false],
    ['a tap during a break as an error', target, [4200], [4350], null, false],
    ['a bend met off the pad as an error', decoy, [4200], [], null, false],
  ])('grades %s', (_, trial, pressesMs, releasesMs, responseMs, correct) => {
    expect(getEvents([trial], { pressesMs, releasesMs })).toMatchObject([{ responseMs, correct }]);
  });

  it('omits a break that a pause interrupted', () => {
    expect(getEvents([target], { pressesMs: [0], pausedAtMs: 4200 })).toEqual([]);
  });

  it('omits a bend during which the finger left the pad to pause', () => {
    const padInput = { pressesMs: [0], releasesMs: [4100], pausedAtMs: 4700 };
    expect(getEvents([decoy], padInput)).toEqual([]);
  });

  it('omits a trial met off the pad under 1500 ms after a pause', () => {
    expect(getEvents([decoy], { pausedAtMs: 2501 })).toEqual([]);
  });

  it('counts a trial met off the pad 1500 ms after a pause', () => {
    expect(getEvents([decoy], { pausedAtMs: 2500 })).toMatchObject([{ correct: false }]);
  });

  it('grades a trial met on the pad just after a pause', () => {
    const padInput = { pausedAtMs: 3000, pressesMs: [3500], releasesMs: [4350] };
    expect(getEvents([target], padInput)).toMatchObject([{ responseMs: 350, correct: true }]);
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  const measureAccuracy = (getPadInput) =>
    measureMeanAccuracy((seed) => {
      const trials = createSchedule(seed, level);
      return getEvents(trials, getPadInput(trials));
    });

  /** Holds the pad from the start, and lifts for `liftMs` at each of `releasesMs`. */
  const buildPadInput = (releasesMs, liftMs) => ({
    pressesMs: [0, ...releasesMs.map((releaseMs) => releaseMs + liftMs)],
    releasesMs,
  });
  const getReleaseMs = ({ onsetMs }) => onsetMs + 450;

  it('is 100% for accurate play', () => {
    const releaseAtTargets = (trials) =>
      buildPadInput(trials.filter(isTarget).map(getReleaseMs), 600);
    expect(measureAccuracy(releaseAtTargets)).toBe(1);
  });

  it('is 0% without a press', () => {
    expect(measureAccuracy(() => ({}))).toBe(0);
  });

  it('is 50% without a release', () => {
    expect(measureAccuracy(() => ({ pressesMs: [0] }))).toBe(0.5);
  });

  it('is 50% for a release at every trial', () => {
    expect(measureAccuracy((trials) => buildPadInput(trials.map(getReleaseMs), 600))).toBe(0.5);
  });

  it.each([100, 250, 500, 1000, 2000])('is under 60%% for a release every %d ms', (intervalMs) => {
    const releasesMs = buildRepeatedTouches(intervalMs).map(({ timestamp }) => timestamp);
    expect(measureAccuracy(() => buildPadInput(releasesMs, 50))).toBeLessThan(0.6);
  });
});
