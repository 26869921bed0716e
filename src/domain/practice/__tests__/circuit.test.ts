import {
  buildAssessmentSession,
  buildDrillRun,
  buildInvalidAssessmentSession,
  NOW,
} from '@test/builders';

import { CATEGORIES } from '../../category';
import { startSession } from '../../session';
import { createCircuitSession, planCircuit, planCircuitSteps, suggestCircuit } from '../circuit';

/** One whole rotation. Its first day is a multiple of 30 days after the epoch, so no list is rotated. */
const DATE_KEYS = Array.from({ length: 31 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 2 + index)).toISOString().slice(0, 10),
);

describe('suggestCircuit', () => {
  it.each([
    [9, 'quick'],
    [10, 'standard'],
    [24, 'standard'],
    [25, 'extended'],
  ])('for a lowest category %i points under the index suggests %s', (scoreDeficit, length) => {
    const sessions = [buildAssessmentSession({ index: 70, consistency: 70 - scoreDeficit })];

    expect(suggestCircuit(sessions, NOW)).toEqual({ length, targetCategory: 'consistency' });
  });

  it('suggests a balanced quick circuit without a valid assessment', () => {
    const sessions = [buildInvalidAssessmentSession({ tracking: 0 })];

    expect(suggestCircuit(sessions, NOW)).toEqual({ length: 'quick', targetCategory: null });
  });

  it('follows the latest valid assessment', () => {
    const sessions = [
      buildAssessmentSession({ consistency: 40, daysAgo: 16 }),
      buildAssessmentSession({ distractor: 40, daysAgo: 8 }),
      buildInvalidAssessmentSession({ tracking: 0 }),
    ];

    expect(suggestCircuit(sessions, NOW).targetCategory).toBe('distractor');
  });
});

describe('planCircuit', () => {
  it('starts with the drills of the target category, then takes the others in turn', () => {
    expect(planCircuit('standard', 'responseControl', '2027-01-02')).toEqual([
      'holdTheLine',
      'wait',
      'signal',
      'drift',
      'metronome',
    ]);
  });

  it('rotates the categories and their drills by one on the next day', () => {
    expect(planCircuit('standard', 'responseControl', '2027-01-03')).toEqual([
      'wait',
      'signal',
      'holdTheLine',
      'metronome',
      'feed',
    ]);
  });

  it('selects one drill for each category without a target', () => {
    const steps = planCircuitSteps('standard', null, '2027-01-02');

    expect(steps.map((step) => step.category)).toEqual(CATEGORIES);
  });

  describe.each([...CATEGORIES, null])('with target %s', (targetCategory) => {
    it.each([
      ['quick', 2],
      ['standard', 5],
      ['extended', 10],
    ])('fills %s with %i distinct drills on every day', (length, expectedCount) => {
      const counts = DATE_KEYS.map(
        (dateKey) => new Set(planCircuit(length, targetCategory, dateKey)).size,
      );

      expect(new Set(counts)).toEqual(new Set([expectedCount]));
    });

    it.each(['quick', 'standard', 'extended'])(
      'never repeats the previous day’s %s plan',
      (length) => {
        const plans = DATE_KEYS.map((dateKey) =>
          planCircuit(length, targetCategory, dateKey).join(),
        );

        expect(plans.filter((plan, index) => plan === plans[index - 1])).toEqual([]);
      },
    );
  });
});

describe('createCircuitSession', () => {
  const plan = { length: 'quick', targetCategory: null, drillIds: ['drift', 'wait'] };

  it.each([
    [1, 'ended_early'],
    [2, 'completed'],
  ])('after %i of 2 drills has the status %s', (runCount, expectedStatus) => {
    const runs = plan.drillIds.slice(0, runCount).map((drillId) => buildDrillRun({ drillId }));

    expect(createCircuitSession(startSession('id', NOW), plan, runs, NOW).status).toBe(
      expectedStatus,
    );
  });
});
