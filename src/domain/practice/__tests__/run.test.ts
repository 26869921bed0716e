import { buildDrillRun, buildTrial, buildTrials } from '@test/builders';

import { deriveDrillProgress } from '../progress';
import { createDrillRun, getDrillAccuracy, getMeanAccuracy } from '../run';

function buildGradedTrials({ hits = 0, misses = 0, rejections = 0, falseAlarms = 0 }) {
  return [
    ...buildTrials(hits),
    ...buildTrials(misses, { responseMs: null, correct: false }),
    ...buildTrials(rejections, { stimulusType: 'decoy', responseMs: null }),
    ...buildTrials(falseAlarms, { stimulusType: 'decoy', correct: false }),
  ];
}

const createRun = (trials, drillId = 'signal') =>
  createDrillRun(deriveDrillProgress([], drillId), trials);

describe('getDrillAccuracy', () => {
  it('is the correct rate without decoys', () => {
    expect(getDrillAccuracy(buildGradedTrials({ hits: 3, misses: 1 }))).toBe(0.75);
  });

  it('is 0.5 for tapping every signal and decoy', () => {
    expect(getDrillAccuracy(buildGradedTrials({ hits: 7, falseAlarms: 3 }))).toBe(0.5);
  });

  it('is 0.5 for ignoring every signal and decoy', () => {
    expect(getDrillAccuracy(buildGradedTrials({ misses: 3, rejections: 7 }))).toBe(0.5);
  });

  it('is exactly 0.85 for rates of 0.8 and 0.9', () => {
    const trials = buildGradedTrials({ hits: 8, misses: 2, rejections: 9, falseAlarms: 1 });

    expect(getDrillAccuracy(trials)).toBe(0.85);
  });

  it('does not round 0.84998 up to 0.85', () => {
    const trials = buildGradedTrials({ hits: 31, misses: 2, rejections: 54, falseAlarms: 17 });

    expect(getDrillAccuracy(trials)).toBeLessThan(0.85);
  });

  it('is 0 without trials', () => {
    expect(getDrillAccuracy([])).toBe(0);
  });
});

describe('getMeanAccuracy', () => {
  it('weighs each run equally', () => {
    const runs = [0.6, 0.95, 1].map((accuracy) => buildDrillRun({ accuracy }));

    expect(getMeanAccuracy(runs)).toBe(0.85);
  });

  it('is 0 without runs', () => {
    expect(getMeanAccuracy([])).toBe(0);
  });
});

describe('createDrillRun', () => {
  const trials = [
    buildTrial({ responseMs: 40 }),
    buildTrial({ responseMs: 60 }),
    buildTrial({ responseMs: 200, correct: false }),
    buildTrial({ responseMs: null, correct: false }),
  ];

  it('averages only correct reaction times', () => {
    expect(createRun(trials).meanResponseMs).toBe(50);
  });

  it('averages every timing error of metronome', () => {
    expect(createRun(trials, 'metronome').meanResponseMs).toBe(100);
  });

  it('has no mean without a correct response', () => {
    expect(createRun(buildGradedTrials({ misses: 2, falseAlarms: 1 })).meanResponseMs).toBeNull();
  });

  it('counts incorrect responses as errors, but not misses', () => {
    expect(createRun(trials).errorCount).toBe(1);
  });

  it('records the level before and after', () => {
    const progress = { ...deriveDrillProgress([], 'signal'), level: 3, recentAccuracies: [0.9] };

    expect(createDrillRun(progress, buildTrials(5))).toMatchObject({
      levelBefore: 3,
      levelAfter: 4,
    });
  });
});
