import { getLevelParameters } from '../levels';

describe('getLevelParameters', () => {
  it.each([
    ['signal', 'intervalMs', 1200, 750],
    ['signal', 'visibleMs', 400, 175],
    ['signal', 'gapDegrees', 90, 27],
    ['interference', 'windowMs', 1670, 770],
    ['interference', 'offsetPt', 0, 90],
    ['tracking', 'targetCount', 2, 4],
    ['tracking', 'dotCount', 8, 10],
    ['tracking', 'speed', 0.22, 0.58],
    ['holdTheLine', 'windowMs', 1170, 630],
    ['holdTheLine', 'breakWidthPt', 72, 18],
    ['drift', 'driftPt', 30, 12],
    ['drift', 'driftMs', 1200, 660],
    ['bait', 'shapeCount', 4, 8],
    ['bait', 'windowMs', 2000, 1100],
    ['bait', 'distractorRate', 0.5, 0.95],
    ['wait', 'maxWaitMs', 3000, 7500],
    ['wait', 'windowMs', 1070, 530],
    ['metronome', 'darkBeatCount', 2, 6],
    ['metronome', 'toleranceMs', 150, 60],
    ['sequence', 'sequenceLength', 3, 7],
    ['sequence', 'stepMs', 700, 385],
    ['feed', 'intervalMs', 1200, 570],
    ['feed', 'similarIconRate', 0, 0.45],
  ])('moves %s %s from %d to %d', (drillId, name, firstValue, lastValue) => {
    const values = [1, 10].map((level) => getLevelParameters(drillId, level)[name]);

    expect(values).toEqual([firstValue, lastValue]);
  });

  it('moves in equal steps', () => {
    expect(getLevelParameters('signal', 3)).toEqual({
      intervalMs: 1100,
      visibleMs: 350,
      gapDegrees: 76,
    });
  });

  it('rounds counts to integers', () => {
    expect(getLevelParameters('tracking', 4)).toEqual({ targetCount: 3, dotCount: 9, speed: 0.34 });
  });

  it.each([0, 11, 2.5])('rejects level %d', (level) => {
    expect(() => getLevelParameters('signal', level)).toThrow(`received ${level}`);
  });
});
