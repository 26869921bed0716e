import { createRange, getItemAt } from '@/core/array';

import { isTrialInterrupted } from './interruption';
import { matchTouches } from './matching';
import type { Presentation, TaskRecording, TouchSample } from './recording';
import { countFittingTrials, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';
import type { TrialEvent } from '../trial';

const BEAT_MS = 750;
const BEATS_PER_BAR = 8;

/** A tap that is earlier than this is an extra one, and a later one follows a skipped beat. */
const MAX_ERROR_MS = BEAT_MS / 2;

/** Two beats show the tempo, and the tap on the third only opens the first interval. */
const COUNT_IN_BEAT_COUNT = 3;

export interface MetronomeBeat extends ScheduledTrial {
  isDark: boolean;
}

/** The time between two consecutive taps. */
export interface TapInterval {
  closingTap: TouchSample;
  /** Deviation from one beat, negative when early. */
  errorMs: number;
  isInTolerance: boolean;
}

export function createMetronomeSchedule({
  darkBeatCount,
}: LevelParameters<'metronome'>): MetronomeBeat[] {
  const beatCount = countFittingTrials(DRILL_DURATION_MS, BEAT_MS);
  return createRange(beatCount).map((index) => ({
    onsetMs: DRILL_DURATION_MS - (beatCount - index) * BEAT_MS,
    windowMs: BEAT_MS,
    isDark: index % BEATS_PER_BAR >= BEATS_PER_BAR - darkBeatCount,
  }));
}

/** Returns one recording for each segment of uninterrupted play. */
function splitAtPauses(recording: TaskRecording): TaskRecording[] {
  const startTimestamps = [-Infinity, ...recording.resumes.map(({ timestamp }) => timestamp)];
  return startTimestamps.map((startTimestamp, index) => {
    const isInSegment = ({ timestamp }: { timestamp: number }): boolean =>
      timestamp >= startTimestamp && timestamp < (startTimestamps[index + 1] ?? Infinity);
    return {
      ...recording,
      presentations: recording.presentations.filter(isInSegment),
      touches: recording.touches.filter(isInSegment),
    };
  });
}

/** A tap after a skipped beat closes no interval, so the gap does not distort the mean error. */
function measureIntervals({ touches }: TaskRecording, toleranceMs: number): TapInterval[] {
  return touches.slice(1).flatMap((closingTap, index) => {
    const lengthMs = Math.round(closingTap.timestamp - getItemAt(touches, index).timestamp);
    const errorMs = lengthMs - BEAT_MS;
    if (errorMs > MAX_ERROR_MS) return [];
    return { closingTap, errorMs, isInTolerance: Math.abs(errorMs) <= toleranceMs };
  });
}

/** Returns the interval that `tap` closes, if it closes one. */
export function findClosedInterval(
  recording: TaskRecording,
  tap: TouchSample,
  toleranceMs: number,
): TapInterval | undefined {
  return splitAtPauses(recording)
    .flatMap((segment) => measureIntervals(segment, toleranceMs))
    .find(({ closingTap }) => closingTap === tap);
}

/** Returns one unanswered beat for each interval that `segment` lacks. */
function findMissedBeats(
  beats: readonly MetronomeBeat[],
  segment: TaskRecording,
  intervals: readonly TapInterval[],
): Presentation[] {
  const closingTaps = intervals.map(({ closingTap }) => closingTap);
  const windows = matchTouches(beats, { ...segment, touches: closingTaps });
  const firstLitIndex = windows.findIndex(({ trial }) => !trial.isDark);
  if (firstLitIndex === -1) return [];

  const expectedWindows = windows
    .slice(firstLitIndex + COUNT_IN_BEAT_COUNT)
    .filter(({ trial }) => !isTrialInterrupted(trial, segment));
  // Only the counts are compared: which window a tap falls in depends on the device's latency.
  const missedCount = Math.max(0, expectedWindows.length - intervals.length);
  return expectedWindows
    .filter(({ touches }) => touches.length === 0)
    .slice(0, missedCount)
    .map(({ presentation }) => presentation);
}

function createEvent(activeMs: number, errorMs: number | null, correct: boolean): TrialEvent {
  return {
    task: 'metronome',
    stimulusType: 'target',
    onsetMs: Math.max(0, Math.round(activeMs)),
    responseMs: errorMs === null ? null : Math.abs(errorMs),
    correct,
  };
}

function gradeSegment(
  beats: readonly MetronomeBeat[],
  segment: TaskRecording,
  toleranceMs: number,
): TrialEvent[] {
  const [firstBeat] = segment.presentations;
  if (!firstBeat) return [];
  const intervals = measureIntervals(segment, toleranceMs);
  // Each beat accepts one interval. All others come from extra taps.
  const beatIntervals = intervals
    .filter(({ errorMs }) => errorMs >= -MAX_ERROR_MS)
    .slice(0, segment.presentations.length);

  const tapEvents = intervals.map((interval) => {
    const activeMs = firstBeat.activeMs + interval.closingTap.timestamp - firstBeat.timestamp;
    const correct = interval.isInTolerance && beatIntervals.includes(interval);
    return createEvent(activeMs, interval.errorMs, correct);
  });
  const missEvents = findMissedBeats(beats, segment, beatIntervals).map(({ activeMs }) =>
    createEvent(activeMs, null, false),
  );
  return [...tapEvents, ...missEvents].sort((first, second) => first.onsetMs - second.onsetMs);
}

/**
 * Grades the intervals between consecutive taps, so a constant device latency cancels. Returns one
 * event for each interval, with its absolute error as `responseMs`, and one for each missed beat.
 */
export function gradeMetronome(
  beats: readonly MetronomeBeat[],
  recording: TaskRecording,
  toleranceMs: number,
): TrialEvent[] {
  return splitAtPauses(recording).flatMap((segment) => gradeSegment(beats, segment, toleranceMs));
}
