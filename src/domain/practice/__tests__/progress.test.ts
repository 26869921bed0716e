import fc from 'fast-check';

import { buildCircuitSession, buildDrillRun, buildDrillSession, NOW } from '@test/builders';
import { assertProperty } from '@test/property';

import { applyDrillRun, deriveDrillProgress, getDrillRuns, getRunsInPlayOrder } from '../progress';

function applyRuns(accuracies, overrides = {}) {
  const progress = { ...deriveDrillProgress([], 'signal'), ...overrides };
  return accuracies.reduce(applyDrillRun, progress);
}

describe('applyDrillRun', () => {
  it.each([
    { accuracies: [0.85, 0.85], expectedLevel: 6 },
    { accuracies: [1], expectedLevel: 5 },
    { accuracies: [1, 0.8499], expectedLevel: 5 },
    { accuracies: [0.9, 0.7, 0.9], expectedLevel: 5 },
    { accuracies: [0.9, 0.9, 0.9], expectedLevel: 6 },
    { accuracies: [0.9, 0.9, 0.9, 0.9], expectedLevel: 7 },
    { accuracies: [0.5999, 0.5999], expectedLevel: 4 },
    { accuracies: [0], expectedLevel: 5 },
    { accuracies: [0, 0.6], expectedLevel: 5 },
    { accuracies: [0.5, 0.7, 0.5], expectedLevel: 5 },
    { accuracies: [0.5, 0.5, 0.5], expectedLevel: 4 },
  ])('takes level 5 to $expectedLevel after $accuracies', ({ accuracies, expectedLevel }) => {
    expect(applyRuns(accuracies, { level: 5 }).level).toBe(expectedLevel);
  });

  it('does not rise above level 10', () => {
    expect(applyRuns([1, 1], { level: 10 }).level).toBe(10);
  });

  it('does not fall below level 1', () => {
    expect(applyRuns([0, 0]).level).toBe(1);
  });

  it('keeps the last three accuracies', () => {
    expect(applyRuns([0.61, 0.62, 0.63, 0.64]).recentAccuracies).toEqual([0.62, 0.63, 0.64]);
  });

  it('clears the accuracies at a level change', () => {
    expect(applyRuns([0.9, 0.9]).recentAccuracies).toEqual([]);
  });

  it.each([
    [3, 0],
    [4, 1],
    [6, 1],
    [7, 2],
    [9, 2],
    [10, 3],
  ])('on reaching level %i gives %i stars', (level, expectedStars) => {
    expect(applyRuns([1, 1], { level: level - 1 }).stars).toBe(expectedStars);
  });

  it('keeps a star when the level falls', () => {
    expect(applyRuns([0, 0], { level: 4, stars: 1 })).toMatchObject({ level: 3, stars: 1 });
  });

  it.each([-0.1, 85, NaN])('rejects an accuracy of %d', (accuracy) => {
    expect(() => applyRuns([accuracy])).toThrow(`received ${accuracy}`);
  });
});

describe('deriveDrillProgress', () => {
  it('ignores the runs of other drills', () => {
    const runs = [buildDrillRun({ drillId: 'signal', levelBefore: 6, levelAfter: 7 })];

    expect(deriveDrillProgress(runs, 'drift')).toEqual({
      drillId: 'drift',
      level: 1,
      stars: 0,
      recentAccuracies: [],
      isPro: true,
    });
  });

  it('keeps a restored level over a later run on a fresh install', () => {
    const runs = [buildDrillRun({ levelBefore: 3, levelAfter: 4 }), buildDrillRun()];

    expect(deriveDrillProgress(runs, 'signal').level).toBe(4);
  });

  it('counts a run whose predecessors are missing from the history', () => {
    const runs = [buildDrillRun({ levelBefore: 5, levelAfter: 5, accuracy: 0.9 })];

    expect(deriveDrillProgress(runs, 'signal').recentAccuracies).toEqual([0.9]);
  });

  it('agrees with applyDrillRun for any series of runs', () => {
    const accuraciesArbitrary = fc.array(fc.constantFrom(0.5, 0.7, 0.85, 0.9, 1), {
      size: 'medium',
    });

    assertProperty(
      fc.property(accuraciesArbitrary, (accuracies) => {
        let progress = applyRuns([]);
        const runs = accuracies.map((accuracy) => {
          const levelBefore = progress.level;
          progress = applyDrillRun(progress, accuracy);
          return buildDrillRun({ accuracy, levelBefore, levelAfter: progress.level });
        });

        expect(deriveDrillProgress(runs, 'signal')).toEqual(progress);
      }),
    );
  });
});

describe('getDrillRuns', () => {
  it('includes the runs of a circuit that ended early', () => {
    const sessions = [
      buildDrillSession({ drillId: 'wait' }),
      buildCircuitSession({ status: 'ended_early', runs: [buildDrillRun({ drillId: 'drift' })] }),
    ];

    expect(getDrillRuns(sessions).map((run) => run.drillId)).toEqual(['wait', 'drift']);
  });
});

describe('getRunsInPlayOrder', () => {
  const deriveLevel = (sessions) =>
    deriveDrillProgress(getRunsInPlayOrder(sessions, NOW), 'signal').level;

  it('does not let a run dated in the future override a level change', () => {
    const sessions = [
      buildDrillSession({ levelBefore: 3, levelAfter: 4 }),
      buildDrillSession({ levelBefore: 3, levelAfter: 3, daysAgo: -30 }),
    ];

    expect(deriveLevel(sessions)).toBe(4);
  });

  it('keeps the level when every run is dated in the future', () => {
    expect(deriveLevel([buildDrillSession({ levelBefore: 3, levelAfter: 4, daysAgo: -30 })])).toBe(
      4,
    );
  });
});
