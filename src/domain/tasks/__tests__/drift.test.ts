import { countWhere } from '@/core/array';
import { getLevelParameters } from '@/domain/practice/levels';
import { forEachSeed } from '@test/property';
import {
  buildRecording,
  buildRepeatedTouches,
  buildTouch,
  buildTouches,
  insertPause,
  measureMeanAccuracy,
} from '@test/recording';

import { createDriftSchedule, getDriftOffsetPt, gradeDrift } from '../drift';
import { toTaskOutcome } from '../matching';
import { getWindowEndMs } from '../schedule';

const createSchedule = (seed, level = 1) =>
  createDriftSchedule(seed, getLevelParameters('drift', level));
const isTarget = (trial) => trial.stimulusType === 'target';
const getEvents = (trials, recording) =>
  toTaskOutcome('drift', gradeDrift(trials, recording)).trials;

describe('createDriftSchedule', () => {
  it('is the same for one seed', () => {
    expect(createSchedule(1)).toEqual(createSchedule(1));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1)).not.toEqual(createSchedule(2));
  });

  it('drifts in 10 of 30 windows', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      expect([countWhere(trials, isTarget), trials.length]).toEqual([10, 30]);
    });
  });

  it('never drifts in the first window', () => {
    forEachSeed((seed) => expect(createSchedule(seed)[0].stimulusType).toBe('decoy'));
  });

  it('starts each drift in the first 500 ms of a window', () => {
    forEachSeed((seed) => {
      const delaysMs = createSchedule(seed).map(({ onsetMs }) => onsetMs % 2000);
      expect(Math.max(...delaysMs)).toBeLessThanOrEqual(500);
    });
  });

  it('accepts the response to a drift until its 2 s window ends', () => {
    forEachSeed((seed) => {
      const targets = createSchedule(seed).filter(isTarget);
      const lengthsMs = targets.map(({ onsetMs, windowMs }) => (onsetMs % 2000) + windowMs);
      expect(new Set(lengthsMs)).toEqual(new Set([2000]));
    });
  });

  it('extends each decoy to the next onset', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      const gapsMs = trials
        .slice(0, -1)
        .flatMap((trial, index) =>
          isTarget(trial) ? [] : trials[index + 1].onsetMs - getWindowEndMs(trial),
        );
      expect(new Set(gapsMs)).toEqual(new Set([0]));
    });
  });

  it('ends at 60 s', () => {
    forEachSeed((seed) => expect(getWindowEndMs(createSchedule(seed).at(-1))).toBe(60_000));
  });

  it('drifts inward and outward by the distance of the level', () => {
    const distances = createSchedule(1, 10).map(({ driftPt }) => driftPt);
    expect(new Set(distances)).toEqual(new Set([-12, 0, 12]));
  });
});

describe('getDriftOffsetPt', () => {
  it.each([
    [0, 0],
    [300, 15],
    [600, 30],
    [1200, 0],
    [1800, 0],
  ])('at %d ms of a 1200 ms drift of 30 pt is %d pt', (trialElapsedMs, expectedPt) => {
    const trial = { driftPt: 30, driftMs: 1200 };
    expect(getDriftOffsetPt(trial, trialElapsedMs)).toBeCloseTo(expectedPt);
  });
});

describe('gradeDrift', () => {
  const decoy = { stimulusType: 'decoy', onsetMs: 0, windowMs: 2300 };
  const target = { stimulusType: 'target', onsetMs: 2300, windowMs: 1700 };
  const recordTaps = (trials, timestamps) => buildRecording(trials, buildTouches(timestamps));

  it.each([
    ['a hit', target, [2900], 600, true],
    ['only the first of two taps', target, [2900, 3100], 600, true],
    ['a tap at the last moment as a hit', target, [3999], 1699, true],
    ['a tap after the window as a miss', target, [4000], null, false],
    ['a tap before the drift as a miss', target, [2299], null, false],
    ['a correct rejection', decoy, [], null, true],
    ['a false alarm', decoy, [800], 800, false],
  ])('grades %s', (_, trial, timestamps, responseMs, correct) => {
    const recording = recordTaps([trial], timestamps);
    expect(getEvents([trial], recording)).toMatchObject([{ responseMs, correct }]);
  });

  it('omits a drift that a pause interrupted', () => {
    const recording = insertPause(recordTaps([decoy, target], [3000]), 2500);
    expect(getEvents([decoy, target], recording)).toMatchObject([{ stimulusType: 'decoy' }]);
  });

  it('keeps a false alarm that preceded a pause', () => {
    const recording = insertPause(recordTaps([decoy], [800]), 1000);
    expect(getEvents([decoy], recording)).toMatchObject([{ responseMs: 800, correct: false }]);
  });

  it('grades the drift after a pause in unpaused time', () => {
    const recording = insertPause(recordTaps([decoy, target], [2900]), 1000);
    expect(getEvents([decoy, target], recording)).toMatchObject([
      { onsetMs: 2300, responseMs: 600, correct: true },
    ]);
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  const measureAccuracy = (getTouches) =>
    measureMeanAccuracy((seed) => {
      const trials = createSchedule(seed, level);
      return getEvents(trials, buildRecording(trials, getTouches(trials)));
    });

  it('is 100% for accurate play', () => {
    const tapTargets = (trials) =>
      trials.filter(isTarget).map(({ onsetMs }) => buildTouch(onsetMs + 700));
    expect(measureAccuracy(tapTargets)).toBe(1);
  });

  it('is 50% without a tap', () => {
    expect(measureAccuracy(() => [])).toBe(0.5);
  });

  it.each([100, 250, 500, 1000, 2000, 3000])(
    'is under 60%% for a tap every %d ms',
    (intervalMs) => {
      expect(measureAccuracy(() => buildRepeatedTouches(intervalMs))).toBeLessThan(0.6);
    },
  );
});
