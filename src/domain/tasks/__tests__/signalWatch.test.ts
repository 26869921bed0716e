import { countWhere } from '@/core/array';
import { forEachSeed } from '@test/property';
import { buildRecording, buildTouch, buildTouches } from '@test/recording';

import { ASSESSMENT_PARAMETERS } from '../../assessment/parameters';
import { toTaskOutcome } from '../matching';
import { createSignalWatchSchedule, gradeSignalWatch } from '../signalWatch';

describe('the assessment schedule', () => {
  const createSchedule = (seed) => createSignalWatchSchedule(seed, ASSESSMENT_PARAMETERS.signal);
  const isDecoy = (trial) => trial.stimulusType === 'decoy';

  it('has 90 trials', () => {
    forEachSeed((seed) => expect(createSchedule(seed)).toHaveLength(90));
  });

  it('has 9 decoys in each third', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      const thirds = [trials.slice(0, 30), trials.slice(30, 60), trials.slice(60)];
      expect(thirds.map((third) => countWhere(third, isDecoy))).toEqual([9, 9, 9]);
    });
  });

  it('has at most 2 consecutive decoys', () => {
    forEachSeed((seed) => {
      const stimulusTypes = createSchedule(seed).map((trial) => trial.stimulusType);
      expect(stimulusTypes.join()).not.toContain('decoy,decoy,decoy');
    });
  });

  it('spaces onsets 950 to 1250 ms apart', () => {
    forEachSeed((seed) => {
      const trials = createSchedule(seed);
      const intervals = trials
        .slice(1)
        .map((trial, index) => trial.onsetMs - trials[index].onsetMs);
      expect(intervals.filter((intervalMs) => intervalMs < 950 || intervalMs > 1250)).toEqual([]);
    });
  });

  it('gives a 60° gap to decoys only', () => {
    const shapes = createSchedule(1).map((trial) => `${trial.stimulusType} ${trial.gapDegrees}`);

    expect(new Set(shapes)).toEqual(new Set(['signal 0', 'decoy 60']));
  });

  it('differs between seeds', () => {
    expect(createSchedule(1)).not.toEqual(createSchedule(2));
  });
});

describe('gradeSignalWatch', () => {
  const buildSchedule = (...stimulusTypes) =>
    stimulusTypes.map((stimulusType, index) => ({
      stimulusType,
      onsetMs: 1000 * (index + 1),
      windowMs: 1000,
    }));
  const gradeRecording = (trials, recording) =>
    toTaskOutcome('signal', gradeSignalWatch(trials, recording)).trials;
  const gradeTouches = (trials, timestamps) =>
    gradeRecording(trials, buildRecording(trials, buildTouches(timestamps)));

  it.each([
    ['signal', [1400], true],
    ['signal', [], false],
    ['decoy', [1400], false],
    ['decoy', [], true],
  ])('grades a %s with touches %j as correct: %s', (stimulusType, timestamps, correct) => {
    expect(gradeTouches(buildSchedule(stimulusType), timestamps)).toMatchObject([{ correct }]);
  });

  it('ignores a touch before the first onset', () => {
    expect(gradeTouches(buildSchedule('signal'), [999])).toMatchObject([{ responseMs: null }]);
  });

  it('ignores a touch after the last window', () => {
    expect(gradeTouches(buildSchedule('signal'), [2000])).toMatchObject([{ responseMs: null }]);
  });

  it('gives a touch 149 ms after an onset to the unanswered signal before it', () => {
    expect(gradeTouches(buildSchedule('signal', 'decoy'), [2149])).toMatchObject([
      { responseMs: 1149 },
      { responseMs: null },
    ]);
  });

  it('keeps a touch 150 ms after an onset in its own trial', () => {
    expect(gradeTouches(buildSchedule('signal', 'decoy'), [2150])).toMatchObject([
      { responseMs: null },
      { responseMs: 150 },
    ]);
  });

  it('keeps an early touch in its own trial after an answered signal', () => {
    expect(gradeTouches(buildSchedule('signal', 'signal'), [1400, 2100])[1].responseMs).toBe(100);
  });

  it('keeps an early touch in its own trial after a decoy', () => {
    expect(gradeTouches(buildSchedule('decoy', 'signal'), [2100])[1].responseMs).toBe(100);
  });

  it('measures from the frame that showed the stimulus when that frame was late', () => {
    const trials = buildSchedule('signal');
    const recording = buildRecording(trials, [buildTouch(1400)]);
    recording.presentations[0].timestamp = 1090;

    expect(gradeRecording(trials, recording)[0].responseMs).toBe(310);
  });

  it('keeps a window open until a late next onset', () => {
    const trials = buildSchedule('decoy', 'signal');
    const recording = buildRecording(trials, [buildTouch(2050)]);
    recording.presentations[1].timestamp = 2090;

    expect(gradeRecording(trials, recording)[0].responseMs).toBe(1050);
  });

  it('moves no touch back across a pause', () => {
    const trials = buildSchedule('signal', 'signal');
    const recording = buildRecording(trials, [buildTouch(9100)]);
    recording.resumes = [{ timestamp: 8000, elapsedMs: 1000, activeMs: 2000 }];
    recording.presentations[1].timestamp = 9000;

    expect(gradeRecording(trials, recording)[0].responseMs).toBeNull();
  });
});
