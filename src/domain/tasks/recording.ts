import type { Point } from '@/core/math';

import type { TrialEvent } from '../trial';

// Every `timestamp` is in milliseconds on the monotonic clock that frames and touches share.

/** A touch event, positioned from the top left corner of the task's area. */
export interface TouchSample extends Point {
  timestamp: number;
}

export interface FrameSample {
  timestamp: number;
  /** Position in the schedule. It moves back when a trial repeats after a pause. */
  elapsedMs: number;
  /** Unpaused time from the start of the task. */
  activeMs: number;
}

/** The frame that first showed a trial. */
export interface Presentation extends FrameSample {
  trialIndex: number;
}

/** What happened during a fixed-pace task. Grading is a pure function of it and the schedule. */
export interface TaskRecording {
  /** One for each trial shown so far, in trial order. */
  presentations: readonly Presentation[];
  /** Touch-downs, in timestamp order. */
  touches: readonly TouchSample[];
  /** The first frame after each pause. */
  resumes: readonly FrameSample[];
}

export const EMPTY_RECORDING: TaskRecording = { presentations: [], touches: [], resumes: [] };

export interface TaskOutcome {
  trials: TrialEvent[];
  /** The position of each timed response. */
  responsePoints: Point[];
}

export function addTouch(recording: TaskRecording, touch: TouchSample): TaskRecording {
  const touches = [...recording.touches, touch];
  touches.sort((first, second) => first.timestamp - second.timestamp);
  return { ...recording, touches };
}

/** Discards the presentations of `trialIndex` and later trials, which are about to repeat. */
export function discardFromTrial(recording: TaskRecording, trialIndex: number): TaskRecording {
  return { ...recording, presentations: recording.presentations.slice(0, trialIndex) };
}

export function addPresentation(
  recording: TaskRecording,
  presentation: Presentation,
): TaskRecording {
  const { presentations } = discardFromTrial(recording, presentation.trialIndex);
  return { ...recording, presentations: [...presentations, presentation] };
}

export function addResume(recording: TaskRecording, frame: FrameSample): TaskRecording {
  return { ...recording, resumes: [...recording.resumes, frame] };
}

export function hasPauseBetween(
  { resumes }: TaskRecording,
  fromTimestamp: number,
  toTimestamp: number,
): boolean {
  return resumes.some(({ timestamp }) => timestamp > fromTimestamp && timestamp <= toTimestamp);
}
