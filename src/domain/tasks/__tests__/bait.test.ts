import { countWhere } from '@/core/array';
import { getLevelParameters } from '@/domain/practice/levels';
import { forEachSeed } from '@test/property';
import {
  buildRecording,
  buildRepeatedTouches,
  buildTouch,
  insertPause,
  measureMeanAccuracy,
} from '@test/recording';

import { createBaitSchedule, getShapeOffset, gradeBait } from '../bait';
import { toTaskOutcome } from '../matching';
import { addPresentation } from '../recording';
import { getWindowEndMs } from '../schedule';

const SIZE = { width: 390, height: 680 };

const createSchedule = (seed, level = 1) =>
  createBaitSchedule(seed, getLevelParameters('bait', level));
const getEvents = (trials, recording) =>
  toTaskOutcome('bait', gradeBait(trials, recording, SIZE)).trials;

describe('createBaitSchedule', () => {
  it('is the same for one seed', () => {
    expect(createSchedule(1)).toEqual(createSchedule(1));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1)).not.toEqual(createSchedule(2));
  });

  it.each([1, 5, 10])('ends at 60 s at level %d', (level) => {
    forEachSeed((seed) => expect(getWindowEndMs(createSchedule(seed, level).at(-1))).toBe(60_000));
  });

  it('separates the trials by 500 ms', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed, 5);
      const gapsMs = trials
        .slice(1)
        .map(({ onsetMs }, index) => onsetMs - getWindowEndMs(trials[index]));
      expect(new Set(gapsMs)).toEqual(new Set([500]));
    });
  });

  it.each([
    [1, 12, 23],
    [10, 34, 36],
  ])('at level %d has a distractor in %d of %d trials', (level, distractorCount, trialCount) => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed, level);
      expect(trials).toHaveLength(trialCount);
      expect(countWhere(trials, (trial) => trial.distractorIndex !== null)).toBe(distractorCount);
    });
  });

  it('never puts the distractor on the target', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      expect(trials.filter((trial) => trial.distractorIndex === trial.targetIndex)).toEqual([]);
    });
  });

  it('puts the target at each of the 8 positions of level 10', () => {
    const trials = [1, 2, 3].flatMap((seed) => createSchedule(seed, 10));
    expect(new Set(trials.map((trial) => trial.targetIndex))).toEqual(
      new Set([0, 1, 2, 3, 4, 5, 6, 7]),
    );
  });
});

describe('gradeBait', () => {
  const trials = [
    {
      stimulusType: 'target',
      onsetMs: 1000,
      windowMs: 2000,
      shapeCount: 4,
      targetIndex: 1,
      distractorIndex: 0,
    },
  ];
  const target = { x: 305, y: 340 };
  const distractor = { x: 195, y: 230 };

  it.each([
    ['a touch on the target', [buildTouch(1600, target)], 600, true],
    ['a touch 56 pt from the target', [buildTouch(1600, { x: 249, y: 340 })], 600, true],
    ['a touch 57 pt from the target', [buildTouch(1600, { x: 248, y: 340 })], 600, false],
    ['a touch on the distractor', [buildTouch(1400, distractor)], 400, false],
    ['only the first touch', [buildTouch(1400, distractor), buildTouch(1600, target)], 400, false],
    ['a touch before the onset as a miss', [buildTouch(999, target)], null, false],
    ['a touch after the window as a miss', [buildTouch(3000, target)], null, false],
  ])('grades %s', (_, touches, responseMs, correct) => {
    expect(getEvents(trials, buildRecording(trials, touches))).toMatchObject([
      { responseMs, correct },
    ]);
  });

  it('keeps a response that preceded a pause', () => {
    const recording = insertPause(buildRecording(trials, [buildTouch(1400, distractor)]), 1500);
    expect(getEvents(trials, recording)).toMatchObject([{ responseMs: 400, correct: false }]);
  });

  it('times a trial that repeats after a pause from its second onset', () => {
    const repetition = { trialIndex: 0, timestamp: 9000, elapsedMs: 1000, activeMs: 2500 };
    const recording = addPresentation(
      buildRecording(trials, [buildTouch(9700, target)]),
      repetition,
    );
    expect(getEvents(trials, recording)).toMatchObject([
      { onsetMs: 2500, responseMs: 700, correct: true },
    ]);
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  const { shapeCount } = getLevelParameters('bait', level);
  const measureAccuracy = (getTouches) =>
    measureMeanAccuracy((seed) => {
      const trials = createSchedule(seed, level);
      return getEvents(trials, buildRecording(trials, getTouches(trials)));
    });

  function touchShape(timestamp, shapeIndex) {
    const { x, y } = getShapeOffset(shapeIndex, shapeCount);
    return buildTouch(timestamp, { x: 195 + x, y: 340 + y });
  }

  it('is 100% for accurate play', () => {
    const tapTargets = (trials) =>
      trials.map((trial) => touchShape(trial.onsetMs + 750, trial.targetIndex));
    expect(measureAccuracy(tapTargets)).toBe(1);
  });

  it('is 0% without a tap', () => {
    expect(measureAccuracy(() => [])).toBe(0);
  });

  it('is under 60% for tapping every shape in turn', () => {
    const touches = buildRepeatedTouches(130).map(({ timestamp }, index) =>
      touchShape(timestamp, index % shapeCount),
    );
    expect(measureAccuracy(() => touches)).toBeLessThan(0.6);
  });
});
