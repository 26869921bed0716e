import { groupItems } from '@/core/array';
import { forEachSeed } from '@test/property';
import { buildRecording, buildTouch } from '@test/recording';

import { ASSESSMENT_PARAMETERS } from '../../assessment/parameters';
import { createInterferenceSchedule, gradeInterference } from '../interference';
import { toTaskOutcome } from '../matching';

describe('the assessment schedule', () => {
  const createSchedule = (seed) =>
    createInterferenceSchedule(seed, ASSESSMENT_PARAMETERS.interference);

  it('has 14 trials of each congruence and direction', () => {
    forEachSeed((seed) => {
      const groups = groupItems(
        createSchedule(seed),
        (trial) => trial.stimulusType + trial.direction,
      );
      expect([...groups.values()].map((group) => group.length)).toEqual([14, 14, 14, 14]);
    });
  });

  it('has at most 4 consecutive trials of one direction', () => {
    forEachSeed((seed) => {
      const directions = createSchedule(seed).map((trial) => trial.direction);
      expect(directions.join('')).not.toMatch(/(left){5}|(right){5}/);
    });
  });

  it('follows each 1400 ms window with 300 to 500 ms of fixation', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      const fixations = trials
        .slice(1)
        .map((trial, index) => trial.onsetMs - trials[index].onsetMs - 1400);
      expect(fixations.filter((fixationMs) => fixationMs < 300 || fixationMs > 500)).toEqual([]);
    });
  });
});

it('places the row both above and below the centre when offsetPt is set', () => {
  const trials = createInterferenceSchedule(1, { durationMs: 60_000, windowMs: 770, offsetPt: 90 });

  expect(new Set(trials.map((trial) => trial.offsetPt))).toEqual(new Set([-90, 90]));
});

describe('gradeInterference', () => {
  const LEFT_PAD = { x: 100, y: 600 };
  const RIGHT_PAD = { x: 290, y: 600 };
  const trials = [
    { stimulusType: 'incongruent', direction: 'left', onsetMs: 1000, windowMs: 1400 },
  ];

  function gradeTouches(...touches) {
    const recording = buildRecording(trials, touches);
    const gradedTrials = gradeInterference(trials, recording, { width: 390, height: 680 });
    return toTaskOutcome('interference', gradedTrials).trials[0];
  }

  it('accepts the pad that the middle arrow points to', () => {
    expect(gradeTouches(buildTouch(1500, LEFT_PAD)).correct).toBe(true);
  });

  it('grades only the first pad that is touched', () => {
    expect(gradeTouches(buildTouch(1400, RIGHT_PAD), buildTouch(1500, LEFT_PAD))).toMatchObject({
      correct: false,
      responseMs: 400,
    });
  });

  it('ignores a touch above the pads', () => {
    expect(gradeTouches(buildTouch(1400, { x: 100, y: 200 })).responseMs).toBeNull();
  });

  it.each([999, 2400])('ignores a touch at %d ms, outside the window', (timestamp) => {
    expect(gradeTouches(buildTouch(timestamp, LEFT_PAD)).responseMs).toBeNull();
  });
});
