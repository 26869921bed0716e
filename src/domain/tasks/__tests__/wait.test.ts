import { getLevelParameters } from '@/domain/practice/levels';
import { forEachSeed } from '@test/property';
import {
  buildRecording,
  buildRepeatedTouches,
  buildTouch,
  buildTouches,
  insertPause,
  measureMeanAccuracy,
} from '@test/recording';

import { toTaskOutcome } from '../matching';
import { discardFromTrial } from '../recording';
import { getWindowEndMs } from '../schedule';
import { createWaitSchedule, gradeWait } from '../wait';

const createSchedule = (seed, level = 1) =>
  createWaitSchedule(seed, getLevelParameters('wait', level));
const filterPhases = (phases, type) => phases.filter(({ stimulusType }) => stimulusType === type);
const getEvents = (phases, recording) => toTaskOutcome('wait', gradeWait(phases, recording)).trials;

describe.each([
  { level: 1, maxWaitMs: 3000, windowMs: 1070 },
  { level: 5, maxWaitMs: 5000, windowMs: 830 },
  { level: 10, maxWaitMs: 7500, windowMs: 530 },
])('createWaitSchedule at level $level', ({ level, maxWaitMs, windowMs }) => {
  it('is the same for one seed', () => {
    expect(createSchedule(1, level)).toEqual(createSchedule(1, level));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1, level)).not.toEqual(createSchedule(2, level));
  });

  it(`keeps each wait between 1500 and ${maxWaitMs} ms`, () => {
    forEachSeed((seed) => {
      const waits = filterPhases(createSchedule(seed, level), 'wait');
      const lengthsMs = waits.map((wait) => wait.windowMs);
      expect(Math.min(...lengthsMs)).toBeGreaterThanOrEqual(1500);
      expect(Math.max(...lengthsMs)).toBeLessThanOrEqual(maxWaitMs);
    });
  });

  it(`turns the light on for ${windowMs} ms at the end of each wait`, () => {
    forEachSeed((seed) => {
      const phases = createSchedule(seed, level);
      const waitEndsMs = filterPhases(phases, 'wait').map(getWindowEndMs);
      expect(filterPhases(phases, 'target')).toMatchObject(
        waitEndsMs.map((onsetMs) => ({ onsetMs, windowMs })),
      );
    });
  });

  it('ends at 60 s', () => {
    forEachSeed((seed) => expect(getWindowEndMs(createSchedule(seed, level).at(-1))).toBe(60_000));
  });
});

describe('gradeWait', () => {
  const phases = [
    { stimulusType: 'wait', onsetMs: 500, windowMs: 2500 },
    { stimulusType: 'target', onsetMs: 3000, windowMs: 1000 },
  ];
  const recordTaps = (timestamps) => buildRecording(phases, buildTouches(timestamps));

  it('times a hit from the onset of the light', () => {
    expect(getEvents(phases, recordTaps([3320]))).toEqual([
      { task: 'wait', stimulusType: 'target', onsetMs: 3000, responseMs: 320, correct: true },
    ]);
  });

  it('times a false start from the start of the wait', () => {
    expect(getEvents(phases, recordTaps([2999]))).toEqual([
      { task: 'wait', stimulusType: 'wait', onsetMs: 500, responseMs: 2499, correct: false },
    ]);
  });

  it.each([
    ['no tap as a miss', [], null, false],
    ['a tap after the window as a miss', [4000], null, false],
    ['a tap on the light after a false start as a false start', [1000, 3320], 500, false],
    ['a hit after a tap that preceded the wait as a hit', [499, 3320], 320, true],
  ])('grades %s', (_, timestamps, responseMs, correct) => {
    expect(getEvents(phases, recordTaps(timestamps))).toMatchObject([{ responseMs, correct }]);
  });

  it('does not count a slow tap as a false start in the next trial', () => {
    const schedule = createSchedule(1);
    const touches = buildTouches([getWindowEndMs(schedule[1]) + 300, schedule[3].onsetMs + 320]);
    expect(getEvents(schedule, buildRecording(schedule, touches))[1].correct).toBe(true);
  });

  it('reports a false start before the light is due', () => {
    const recording = discardFromTrial(recordTaps([1000]), 1);
    expect(getEvents(phases, recording)).toMatchObject([{ responseMs: 500, correct: false }]);
  });

  it('omits a wait that is still running', () => {
    expect(getEvents(phases, discardFromTrial(recordTaps([]), 1))).toEqual([]);
  });

  it.each([
    ['before', 1000],
    ['after', 2500],
  ])('counts a false start %s a pause in the same wait', (_, timestamp) => {
    const recording = insertPause(recordTaps([timestamp, 3320]), 2000);
    expect(getEvents(phases, recording)).toMatchObject([{ stimulusType: 'wait', correct: false }]);
  });
});

describe.each([1, 5, 10])('mean accuracy at level %d', (level) => {
  const measureAccuracy = (getTouches) =>
    measureMeanAccuracy((seed) => {
      const phases = createSchedule(seed, level);
      return getEvents(phases, buildRecording(phases, getTouches(phases)));
    });

  it('is 100% for accurate play', () => {
    const tapTargets = (phases) =>
      filterPhases(phases, 'target').map(({ onsetMs }) => buildTouch(onsetMs + 400));
    expect(measureAccuracy(tapTargets)).toBe(1);
  });

  it('is 0% without a tap', () => {
    expect(measureAccuracy(() => [])).toBe(0);
  });

  it.each([100, 250, 500, 1000, 2000, 3000])(
    'is under 60%% for a tap every %d ms',
    (intervalMs) => {
      expect(measureAccuracy(() => buildRepeatedTouches(intervalMs))).toBeLessThan(0.6);
    },
  );
});
