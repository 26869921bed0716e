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

import { createFeedSchedule, getFeedViewport, gradeFeed } from '../feed';
import { toTaskOutcome } from '../matching';
import { getLongestRun, getWindowEndMs } from '../schedule';

const VIEWPORT = { top: 50, rowHeight: 100 };

const createSchedule = (seed, level = 1) =>
  createFeedSchedule(seed, getLevelParameters('feed', level));
const isTarget = (trial) => trial.stimulusType === 'target';
const buildTouchAt = (timestamp, y) => buildTouch(timestamp, { x: 195, y });

describe('createFeedSchedule', () => {
  it('is the same for one seed', () => {
    expect(createSchedule(1)).toEqual(createSchedule(1));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1)).not.toEqual(createSchedule(2));
  });

  it.each([1, 5, 10])('ends at 60 s at level %d', (level) => {
    expect(getWindowEndMs(createSchedule(1, level).at(-1))).toBe(60_000);
  });

  it('starts with a full viewport, then adds a post every interval', () => {
    const onsetsMs = createSchedule(1, 10).map((trial) => trial.onsetMs);
    expect(onsetsMs.slice(0, 9)).toEqual([0, 0, 0, 0, 0, 0, 570, 1140, 1710]);
  });

  it.each([
    [1, { bookmarked: 17, salient: 14, similar: 0, plain: 24 }],
    [10, { bookmarked: 33, salient: 28, similar: 50, plain: 0 }],
  ])('at level %d has the variants %j', (level, expectedCounts) => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed, level);
      for (const [variant, expectedCount] of Object.entries(expectedCounts)) {
        expect(countWhere(trials, (trial) => trial.variant === variant)).toBe(expectedCount);
      }
    }, 50);
  });

  it.each([1, 10])('shows every target for at least 3 s at level %d', (level) => {
    forEachSeed((seed) => {
      const targets = createSchedule(seed, level).filter(isTarget);
      expect(Math.min(...targets.map((trial) => trial.windowMs))).toBeGreaterThanOrEqual(3000);
    }, 50);
  });

  it('has no target on the first frame', () => {
    forEachSeed((seed) => expect(createSchedule(seed).find(isTarget).onsetMs).toBeGreaterThan(0));
  });

  it('has at most 3 targets in a row', () => {
    forEachSeed((seed) => expect(getLongestRun(createSchedule(seed), isTarget)).toBeLessThan(4));
  });
});

describe('getFeedViewport', () => {
  it.each([
    [480, { top: 18, rowHeight: 80 }],
    [780, { top: 98, rowHeight: 108 }],
  ])('fits five rows in a height of %d pt', (height, expectedViewport) => {
    expect(getFeedViewport({ width: 390, height })).toEqual(expectedViewport);
  });
});

describe('gradeFeed', () => {
  // Post 10 enters at 6000 ms and leaves at 13,200 ms. At 7200 ms it spans y = 450 to 550.
  const trials = createSchedule(1).map((trial, index) => ({
    ...trial,
    stimulusType: index === 10 ? 'target' : 'decoy',
  }));
  const recordTouches = (...touches) => buildRecording(trials, touches);
  const gradeRecording = (recording) => gradeFeed(trials, recording, 1200, VIEWPORT);
  const getIndexes = (graded) => graded.map(({ presentation }) => presentation.trialIndex);

  function getEvent(recording, postIndex) {
    const graded = gradeRecording(recording);
    return toTaskOutcome('feed', graded).trials[getIndexes(graded).indexOf(postIndex)];
  }

  it.each([
    [7200, 450, [10]],
    [7200, 449, [9]],
    [7800, 400, [10]],
    [7800, 500, [11]],
    [13_199, 50, [10]],
    [13_200, 50, [11]],
    [7200, 49, []],
    [7200, 550, []],
    [60_000, 300, []],
  ])('assigns a touch at %d ms and y = %d to the posts %j', (timestamp, y, expectedIndexes) => {
    const graded = gradeRecording(recordTouches(buildTouchAt(timestamp, y)));
    expect(getIndexes(graded.filter(({ response }) => response))).toEqual(expectedIndexes);
  });

  it.each([
    ['a hit', 10, [buildTouchAt(7200, 500)], 1200, true],
    [
      'only the first of two taps',
      10,
      [buildTouchAt(7200, 500), buildTouchAt(7300, 500)],
      1200,
      true,
    ],
    ['a miss', 10, [], null, false],
    ['a false alarm', 9, [buildTouchAt(7200, 400)], 2400, false],
    ['a correct rejection', 9, [], null, true],
  ])('grades %s', (_, postIndex, touches, responseMs, correct) => {
    expect(getEvent(recordTouches(...touches), postIndex)).toMatchObject({ responseMs, correct });
  });

  it('omits the unanswered posts that were in the viewport at a pause', () => {
    const graded = gradeRecording(insertPause(recordTouches(), 7000));
    expect(getIndexes(graded).slice(0, 7)).toEqual([0, 1, 2, 3, 4, 11, 12]);
  });

  it('keeps a response that preceded a pause', () => {
    const recording = insertPause(recordTouches(buildTouchAt(7200, 400)), 7300);
    expect(getEvent(recording, 9)).toMatchObject({ responseMs: 2400, correct: false });
  });

  it('omits an interrupted post that is tapped after the resume', () => {
    const recording = insertPause(recordTouches(buildTouchAt(7200, 500)), 7000);
    expect(getEvent(recording, 10)).toBeUndefined();
  });

  it('grades a post after a pause in unpaused time', () => {
    const recording = insertPause(recordTouches(buildTouchAt(7200, 500)), 5000);
    expect(getEvent(recording, 10)).toMatchObject({
      onsetMs: 6000,
      responseMs: 1200,
      correct: true,
    });
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  const { intervalMs } = getLevelParameters('feed', level);
  const measureAccuracy = (getTouches) =>
    measureMeanAccuracy((seed) => {
      const trials = createSchedule(seed, level);
      const recording = buildRecording(trials, getTouches(trials));
      return toTaskOutcome('feed', gradeFeed(trials, recording, intervalMs, VIEWPORT)).trials;
    });

  it('is 100% for accurate play', () => {
    const tapTargets = (trials) =>
      trials.filter(isTarget).map(({ onsetMs }) => buildTouchAt(onsetMs + 2 * intervalMs, 400));
    expect(measureAccuracy(tapTargets)).toBe(1);
  });

  it('is 50% without a tap', () => {
    expect(measureAccuracy(() => [])).toBe(0.5);
  });

  it('is under 60% for tapping every post', () => {
    expect(measureAccuracy(() => buildRepeatedTouches(400, { x: 195, y: 500 }))).toBeLessThan(0.6);
  });
});
