import { ASSESSMENT_PARAMETERS } from '../../assessment/parameters';
import {
  createTrackingRound,
  findNearestDot,
  getTrackingPhase,
  gradeTrackingRound,
  togglePick,
} from '../tracking';

const ROUND = {
  paths: [[{ x: 0.2, y: 0.5 }], [{ x: 0.4, y: 0.5 }], [{ x: 0.8, y: 0.8 }]],
  targetIndexes: [0, 2],
};

it('creates 3 targets among 8 dots for the assessment', () => {
  const { targetIndexes, paths } = createTrackingRound(1, ASSESSMENT_PARAMETERS.tracking);

  expect([new Set(targetIndexes).size, paths.length]).toEqual([3, 8]);
});

it.each([
  [2499, 'cue'],
  [2500, 'motion'],
  [10_500, 'pick'],
  [20_500, 'reveal'],
  [22_000, 'ended'],
])('is at %d ms of an assessment round in phase %s', (elapsedMs, phase) => {
  expect(getTrackingPhase(ASSESSMENT_PARAMETERS.tracking, elapsedMs)).toBe(phase);
});

it('picks the nearer of two dots within reach', () => {
  expect(findNearestDot(ROUND, { x: 91, y: 150 }, 300)).toBe(1);
});

it('picks no dot beyond 32 pt', () => {
  expect(findNearestDot(ROUND, { x: 60, y: 183 }, 300)).toBeNull();
});

it('removes a pick when its dot is tapped again', () => {
  const picks = [{ dotIndex: 1, responseMs: 500 }];

  expect(togglePick(picks, { dotIndex: 1, responseMs: 900 })).toEqual([]);
});

it('grades each pick by whether its dot is a target', () => {
  const picks = [
    { dotIndex: 2, responseMs: 500 },
    { dotIndex: 1, responseMs: 900 },
  ];

  expect(gradeTrackingRound(ROUND, picks, 0).map((trial) => trial.correct)).toEqual([true, false]);
});

it('writes a null response for a pick that was not made', () => {
  expect(gradeTrackingRound(ROUND, [], 10_500)[1]).toEqual({
    task: 'tracking',
    stimulusType: 'target',
    onsetMs: 10_500,
    responseMs: null,
    correct: false,
  });
});
