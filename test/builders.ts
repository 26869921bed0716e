import { subDays } from 'date-fns/subDays';

import { getTimestampDateKey, toTimestamp } from '@/core/dates';

/** The default time of a test: Saturday, 9 January 2027, 09:41 local time. */
export const NOW = new Date(2027, 0, 9, 9, 41);

export const FOCUS_PLAN = { taskName: 'Draft the summary', plannedMin: 25, ambience: 'rain' };

let sessionCount = 0;

/** `overrides` holds session fields, `daysAgo` and result fields side by side. */
function buildSession(defaultKind, defaultResult, overrides) {
  const {
    id = `session-${(sessionCount += 1)}`,
    kind = defaultKind,
    daysAgo = 0,
    startedAt = toTimestamp(subDays(NOW, daysAgo)),
    endedAt = startedAt,
    status = 'completed',
    scaleVersion = 'v2',
    ...resultOverrides
  } = overrides;
  const result = { ...defaultResult, ...resultOverrides };
  return { id, kind, startedAt, endedAt, status, scaleVersion, result };
}

export function buildAssessmentSession(overrides = {}) {
  const { index = 70 } = overrides;
  const result = {
    index,
    sustained: index,
    responseControl: index,
    consistency: index,
    distractor: index,
    tracking: index,
    strongest: 'sustained',
    practiceFocus: 'sustained',
    valid: true,
    invalidReasons: [],
    deltaVsPrev: null,
    deltaLabel: null,
    familiarityFlag: false,
    comparableIndex: 0,
  };
  return buildSession('assessment', result, overrides);
}

export function buildInvalidAssessmentSession(overrides = {}) {
  return buildAssessmentSession({
    valid: false,
    invalidReasons: ['no_responses'],
    strongest: null,
    practiceFocus: null,
    comparableIndex: null,
    ...overrides,
  });
}

const CHALLENGE_RESULT = { seed: 1, grid: '■■■■□■■■✕■', hits: 8, falseTaps: 1 };

export function buildPracticeChallengeSession(overrides = {}) {
  return buildSession('practice_challenge', CHALLENGE_RESULT, overrides);
}

export function buildDailySession(overrides = {}) {
  const session = buildSession('daily', CHALLENGE_RESULT, overrides);
  const dateKey = getTimestampDateKey(session.startedAt);
  return { ...session, result: { dateKey, ...session.result } };
}

export function buildDrillRun(overrides = {}) {
  return {
    drillId: 'signal',
    accuracy: 0.75,
    meanResponseMs: 384,
    errorCount: 3,
    levelBefore: 1,
    levelAfter: 1,
    ...overrides,
  };
}

export function buildDrillSession(overrides = {}) {
  return buildSession('drill', buildDrillRun(), overrides);
}

export function buildCircuitSession(overrides = {}) {
  const drillIds = ['drift', 'signal'];
  const runs = drillIds.map((drillId) => buildDrillRun({ drillId }));
  const result = { length: 'quick', drillIds, targetCategory: 'sustained', runs };
  return buildSession('circuit', result, overrides);
}

export function buildFocusSession(overrides = {}) {
  const result = {
    taskName: 'Draft the summary',
    plannedMin: 25,
    actualSec: 1500,
    ambience: 'none',
    pausedSec: 0,
  };
  return buildSession('focus', result, overrides);
}

export function buildTrial(overrides = {}) {
  return {
    task: 'signal',
    stimulusType: 'signal',
    onsetMs: 0,
    responseMs: 400,
    correct: true,
    ...overrides,
  };
}

export function buildTrials(count: number, overrides = {}) {
  return Array.from({ length: count }, () => buildTrial(overrides));
}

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

export function buildTrackingTrials(
  correctCount: number,
  incorrectCount: number,
  omittedCount = 0,
) {
  const pick = { task: 'tracking', stimulusType: 'target' };
  return [
    ...buildTrials(correctCount, pick),
    ...buildTrials(incorrectCount, { ...pick, correct: false }),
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
