import { repeatItem } from '@/core/array';
import { buildTrackingTrials, buildTrials } from '@test/builders';

import { findInvalidReasons } from '../validity';

const findReasons = (overrides) =>
  findInvalidReasons({ trials: buildTrials(100), responsePoints: [], pausedMs: 0, ...overrides });

/** Returns 100 trials, of which `count` have `overrides`. */
const buildMixedTrials = (count, overrides) => [
  ...buildTrials(count, overrides),
  ...buildTrials(100 - count),
];

const buildPoints = (count, x) => repeatItem({ x, y: 600 }, count);

describe('no_responses', () => {
  it.each([
    [40, []],
    [41, ['no_responses']],
  ])('with %i of 100 trials unanswered gives %j', (count, expected) => {
    expect(findReasons({ trials: buildMixedTrials(count, { responseMs: null }) })).toEqual(
      expected,
    );
  });

  it('does not count ignored decoys', () => {
    const trials = buildMixedTrials(90, { stimulusType: 'decoy', responseMs: null });

    expect(findReasons({ trials })).toEqual([]);
  });

  it('leaves tapped decoys out of the total', () => {
    const decoys = buildTrials(27, { stimulusType: 'decoy', correct: false });
    const trials = [...buildMixedTrials(41, { responseMs: null }), ...decoys];

    expect(findReasons({ trials })).toEqual(['no_responses']);
  });

  it('counts omitted Tracking picks', () => {
    expect(findReasons({ trials: buildTrackingTrials(9, 0, 9) })).toEqual(['no_responses']);
  });
});

describe('anticipatory_responses', () => {
  it.each([
    [20, 149, []],
    [21, 149, ['anticipatory_responses']],
    [21, 150, []],
    [21, 0, ['anticipatory_responses']],
  ])('with %i of 100 responses at %i ms gives %j', (count, responseMs, expected) => {
    expect(findReasons({ trials: buildMixedTrials(count, { responseMs }) })).toEqual(expected);
  });

  it('is a share of responses, not of trials', () => {
    const unanswered = buildTrials(20, { responseMs: null });
    const trials = [...buildMixedTrials(21, { responseMs: 100 }), ...unanswered];

    expect(findReasons({ trials })).toEqual(['anticipatory_responses']);
  });
});

describe('pause_limit_exceeded', () => {
  it.each([
    [60_000, []],
    [60_001, ['pause_limit_exceeded']],
  ])('with %i ms paused gives %j', (pausedMs, expected) => {
    expect(findReasons({ pausedMs })).toEqual(expected);
  });
});

describe('same_position', () => {
  it.each([
    [90, []],
    [91, ['same_position']],
  ])('with %i of 100 responses at one point gives %j', (count, expected) => {
    const responsePoints = [...buildPoints(count, 100), ...buildPoints(100 - count, 400)];

    expect(findReasons({ responsePoints })).toEqual(expected);
  });

  it.each([
    [24, ['same_position']],
    [25, []],
  ])('with 40 of 100 responses %i pt from the median gives %j', (distancePt, expected) => {
    const responsePoints = [...buildPoints(60, 100), ...buildPoints(40, 100 + distancePt)];

    expect(findReasons({ responsePoints })).toEqual(expected);
  });

  it('accepts one position for Signal Watch and both pads for Interference', () => {
    const responsePoints = [...buildPoints(63 + 28, 300), ...buildPoints(28, 90)];

    expect(findReasons({ responsePoints })).toEqual([]);
  });
});

it('gives only no_responses for an assessment without a touch', () => {
  expect(findReasons({ trials: buildTrials(100, { responseMs: null }) })).toEqual(['no_responses']);
});

it('returns every reason that holds', () => {
  const reasons = findInvalidReasons({
    trials: [...buildTrials(50, { responseMs: null }), ...buildTrials(50, { responseMs: 80 })],
    responsePoints: buildPoints(50, 100),
    pausedMs: 90_000,
  });

  expect(reasons).toEqual([
    'no_responses',
    'anticipatory_responses',
    'pause_limit_exceeded',
    'same_position',
  ]);
});
