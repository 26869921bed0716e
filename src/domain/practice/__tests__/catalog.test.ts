import { findPlayableDrill, isProDrill } from '../catalog';
import { DRILL_IDS } from '../records';

it('makes only the three assessment tasks free', () => {
  expect(DRILL_IDS.filter((id) => !isProDrill(id))).toEqual(['signal', 'interference', 'tracking']);
});

describe.each([
  ['sustained', 'signal', 'drift'],
  ['responseControl', 'signal', 'holdTheLine'],
  ['consistency', 'signal', 'metronome'],
  ['distractor', 'interference', 'bait'],
  ['tracking', 'tracking', 'tracking'],
])('findPlayableDrill for %s', (category, freeDrillId, proDrillId) => {
  it(`returns ${freeDrillId} without Pro`, () => {
    expect(findPlayableDrill(category, false)).toBe(freeDrillId);
  });

  it(`returns ${proDrillId} with Pro`, () => {
    expect(findPlayableDrill(category, true)).toBe(proDrillId);
  });
});
