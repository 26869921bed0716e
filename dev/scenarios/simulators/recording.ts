import { createRange, repeatItem } from '@/core/array';
import type { Random } from '@/core/random';
import { computeIndex, scoreCategories } from '@/domain/assessment/scoring';
import { findInvalidReasons, type AssessmentRecording } from '@/domain/assessment/validity';
import { getResponseTimes, type TrialEvent } from '@/domain/trial';

// `errorLevel` describes the simulated participant: 0 is flawless and 1 is very inattentive.

const MAX_ATTEMPT_COUNT = 1000;
const SIGNAL_INTERVAL_MS = 1100;
const INTERFERENCE_INTERVAL_MS = 1800;
const TRACKING_ROUND_MS = 15_000;
const TRACKING_PICK_ONSET_MS = 10_500;

/** Draws from a right-skewed distribution, as human reaction times are. */
function drawResponseMs(minMs: number, errorLevel: number, random: Random): number {
  const tailMs = -Math.log(random.drawFloat(0.01, 1)) * (40 + 110 * errorLevel);
  return Math.round(minMs + random.drawFloat(0, 70) + tailMs);
}

export function simulateSignalTrial(
  stimulusType: 'signal' | 'decoy',
  onsetMs: number,
  errorLevel: number,
  random: Random,
): TrialEvent {
  const isSignal = stimulusType === 'signal';
  const hasResponse = random.drawFloat(0, 1) < (isSignal ? 1 - 0.2 * errorLevel : 0.8 * errorLevel);
  const responseMs = hasResponse ? drawResponseMs(260, errorLevel, random) : null;
  return { task: 'signal', stimulusType, onsetMs, responseMs, correct: hasResponse === isSignal };
}

function simulateSignalTrials(errorLevel: number, random: Random): TrialEvent[] {
  const block = [...repeatItem('signal', 21), ...repeatItem('decoy', 9)];
  return createRange(3)
    .flatMap(() => random.shuffleItems(block))
    .map((stimulusType, index) =>
      simulateSignalTrial(stimulusType, (index + 1) * SIGNAL_INTERVAL_MS, errorLevel, random),
    );
}

function simulateInterferenceTrials(errorLevel: number, random: Random): TrialEvent[] {
  const stimulusTypes = [...repeatItem('congruent', 28), ...repeatItem('incongruent', 28)];
  return random.shuffleItems(stimulusTypes).map((stimulusType, index) => {
    const conflict = stimulusType === 'incongruent' ? errorLevel : 0;
    return {
      task: 'interference',
      stimulusType,
      onsetMs: (index + 1) * INTERFERENCE_INTERVAL_MS,
      responseMs: drawResponseMs(380 + 170 * conflict, errorLevel, random),
      correct: random.drawFloat(0, 1) > 0.01 + 0.18 * conflict,
    };
  });
}

function simulateTrackingTrials(errorLevel: number, random: Random): TrialEvent[] {
  return createRange(6).flatMap((roundIndex) =>
    createRange(3).map((pickIndex): TrialEvent => ({
      task: 'tracking',
      stimulusType: 'target',
      onsetMs: roundIndex * TRACKING_ROUND_MS + TRACKING_PICK_ONSET_MS,
      responseMs: drawResponseMs(800 * (pickIndex + 1), errorLevel, random),
      correct: random.drawFloat(0, 1) > 0.6 * errorLevel,
    })),
  );
}

function drawRecording(errorLevel: number, random: Random): AssessmentRecording {
  const trials = [
    ...simulateSignalTrials(errorLevel, random),
    ...simulateInterferenceTrials(errorLevel, random),
    ...simulateTrackingTrials(errorLevel, random),
  ];
  const timedTrials = trials.filter((trial) => trial.task !== 'tracking');
  const responsePoints = getResponseTimes(timedTrials).map(() => ({
    x: random.drawInteger(60, 330),
    y: random.drawInteger(560, 720),
  }));
  return { trials, responsePoints, pausedMs: 0 };
}

/** Draws recordings until one is valid and scores exactly `targetIndex`. */
export function simulateRecording(targetIndex: number, random: Random): AssessmentRecording {
  const errorLevel = (95 - targetIndex) / 52;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const recording = drawRecording(errorLevel, random);
    const index = computeIndex(scoreCategories(recording.trials));
    if (index === targetIndex && findInvalidReasons(recording).length === 0) return recording;
  }
  throw new RangeError(`no simulated recording scored targetIndex ${targetIndex}`);
}

/** Returns `recording` as it would be if the screen had never been touched. */
export function removeResponses(recording: AssessmentRecording): AssessmentRecording {
  const trials = recording.trials.map((trial) => ({
    ...trial,
    responseMs: null,
    correct: trial.stimulusType === 'decoy',
  }));
  return { ...recording, trials, responsePoints: [] };
}
