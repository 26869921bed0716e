import { buildTrial, buildTrials } from './builders';

const UNANSWERED = { responseMs: null, correct: false };

/** One third of Signal Watch: 21 signals and 9 decoys. */
export function buildSignalWatchThird(hitCount: number, falseTapCount = 0) {
  return [
    ...buildTrials(hitCount),
    ...buildTrials(21 - hitCount, UNANSWERED),
    ...buildTrials(falseTapCount, { stimulusType: 'decoy', correct: false }),
    ...buildTrials(9 - falseTapCount, { stimulusType: 'decoy', responseMs: null }),
  ];
}

/** A whole Signal Watch task, from the hit count of each third. */
export function buildSignalWatchTrials(hitCounts: number[]) {
  return hitCounts.flatMap((hitCount) => buildSignalWatchThird(hitCount));
}

export function buildSignalHits(responseTimesMs: number[]) {
  return responseTimesMs.map((responseMs) => buildTrial({ responseMs }));
}

export function buildInterferenceTrials(stimulusType, responseTimesMs, correct = true) {
  return responseTimesMs.map((responseMs) =>
    buildTrial({ task: 'interference', stimulusType, responseMs, correct }),
  );
}

export function buildTrackingTrials(correctCount: number, wrongCount: number, omittedCount = 0) {
  const pick = { task: 'tracking', stimulusType: 'target' };
  return [
    ...buildTrials(correctCount, pick),
    ...buildTrials(wrongCount, { ...pick, correct: false }),
    ...buildTrials(omittedCount, { ...pick, ...UNANSWERED }),
  ];
}

/** Trials that score 88, 59, 62, 80 and 72 in category order, for an index of 72. */
export function buildAssessmentTrials() {
  const signalWatchTrials = [
    ...buildSignalWatchThird(21, 3),
    ...buildSignalWatchThird(21, 4),
    ...buildSignalWatchThird(19, 4),
  ].map((trial, index) =>
    trial.responseMs === null ? trial : { ...trial, responseMs: [300, 400, 500][index % 3] },
  );
  return [
    ...signalWatchTrials,
    ...buildInterferenceTrials('congruent', [380, 460, 540]),
    ...buildInterferenceTrials('incongruent', [450, 540, 630]),
    ...buildTrackingTrials(13, 4, 1),
  ];
}
