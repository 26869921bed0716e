import {
  buildRecording,
  buildRepeatedTouches,
  buildTouch,
  measureMeanAccuracy,
} from '@test/recording';

import {
  getInterferenceDrillParameters,
  getSignalWatchDrillParameters,
  getTrackingDrillParameters,
} from '../../practice/freeDrills';
import { createInterferenceSchedule, gradeInterference } from '../interference';
import { toTaskOutcome } from '../matching';
import { createSignalWatchSchedule, gradeSignalWatch } from '../signalWatch';
import { createTrackingRound, gradeTrackingRound } from '../tracking';

const SIZE = { width: 390, height: 680 };
const PADS = { left: { x: 100, y: 600 }, right: { x: 290, y: 600 } };

const DRILLS = [
  {
    drillId: 'signal',
    playDrill(seed, level, getTouches) {
      const trials = createSignalWatchSchedule(seed, getSignalWatchDrillParameters(level));
      const recording = buildRecording(trials, getTouches(trials));
      return toTaskOutcome('signal', gradeSignalWatch(trials, recording)).trials;
    },
    respondAccurately: (trials) =>
      trials
        .filter((trial) => trial.stimulusType === 'signal')
        .map((trial) => buildTouch(trial.onsetMs + 420)),
    tapEverything: () => buildRepeatedTouches(200),
  },
  {
    drillId: 'interference',
    playDrill(seed, level, getTouches) {
      const trials = createInterferenceSchedule(seed, getInterferenceDrillParameters(level));
      const recording = buildRecording(trials, getTouches(trials));
      return toTaskOutcome('interference', gradeInterference(trials, recording, SIZE)).trials;
    },
    respondAccurately: (trials) =>
      trials.map((trial) => buildTouch(trial.onsetMs + 520, PADS[trial.direction])),
    tapEverything: () =>
      buildRepeatedTouches(150).map(({ timestamp }, index) =>
        buildTouch(timestamp, index % 2 === 0 ? PADS.left : PADS.right),
      ),
  },
  {
    drillId: 'tracking',
    playDrill(seed, level, getDotIndexes) {
      // Grading reads no path, so the motion is not simulated.
      const round = createTrackingRound(seed, {
        ...getTrackingDrillParameters(level),
        motionMs: 0,
      });
      const picks = getDotIndexes(round).map((dotIndex) => ({ dotIndex, responseMs: 600 }));
      return gradeTrackingRound(round, picks, 9000);
    },
    respondAccurately: (round) => round.targetIndexes,
    tapEverything: (round) => [...round.paths.keys()],
  },
];

describe.each(DRILLS)('$drillId', ({ playDrill, respondAccurately, tapEverything }) => {
  describe.each([1, 5, 10])('at level %d', (level) => {
    const getAccuracy = (strategy) =>
      measureMeanAccuracy((seed) => playDrill(seed, level, strategy));

    it('scores accurate play at least 85%', () => {
      expect(getAccuracy(respondAccurately)).toBeGreaterThanOrEqual(0.85);
    });

    it('scores no input under 60%', () => {
      expect(getAccuracy(() => [])).toBeLessThan(0.6);
    });

    it('scores tapping everything under 60%', () => {
      expect(getAccuracy(tapEverything)).toBeLessThan(0.6);
    });
  });
});
