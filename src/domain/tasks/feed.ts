import { createRange, getItemAt, groupItems, repeatItem } from '@/core/array';
import type { Size } from '@/core/math';
import { createRandom, type Random } from '@/core/random';

import { isTrialInterrupted } from './interruption';
import type { GradedTrial } from './matching';
import { hasPauseBetween, type TaskRecording, type TouchSample } from './recording';
import { getLongestRun, type ScheduledTrial } from './schedule';
import { DRILL_DURATION_MS, type LevelParameters } from '../practice/levels';

/** The same on every phone, so that a post is visible for the same time. */
export const VISIBLE_ROW_COUNT = 5;

const MAX_ROW_HEIGHT_PT = 108;
const MIN_TOP_MARGIN_PT = 16;

/** Leaves room for the hint. */
const MIN_BOTTOM_MARGIN_PT = 60;

const TARGET_RATE = 0.3;
const SALIENT_RATE = 0.25;
const MAX_TARGET_RUN = 3;

/** The end of the drill shortens the windows of the last posts. */
const MIN_TARGET_WINDOW_MS = 3000;

/** A `similar` post has an icon that resembles the bookmark; a `salient` one is brightly coloured. */
export type PostVariant = 'bookmarked' | 'plain' | 'similar' | 'salient';

/** One post. Its window is the time for which any part of its row is in the viewport. */
export interface FeedTrial extends ScheduledTrial {
  stimulusType: 'target' | 'decoy';
  variant: PostVariant;
}

export interface FeedViewport {
  /** Distance from the top of the task's area. */
  top: number;
  rowHeight: number;
}

export function getFeedViewport({ height }: Size): FeedViewport {
  const availableHeight = height - MIN_TOP_MARGIN_PT - MIN_BOTTOM_MARGIN_PT;
  const rowHeight = Math.min(MAX_ROW_HEIGHT_PT, Math.floor(availableHeight / VISIBLE_ROW_COUNT));
  const unusedHeight = availableHeight - rowHeight * VISIBLE_ROW_COUNT;
  return { top: MIN_TOP_MARGIN_PT + Math.floor(unusedHeight / 2), rowHeight };
}

/** Returns how many rows have scrolled past the top of the viewport at `elapsedMs`. */
export function getScrolledRowCount(elapsedMs: number, intervalMs: number): number {
  'worklet';
  return Math.min(elapsedMs, DRILL_DURATION_MS) / intervalMs;
}

/** The viewport is full from the first frame to the last, so the first rows all start at 0. */
function createWindows(intervalMs: number): ScheduledTrial[] {
  const postCount = VISIBLE_ROW_COUNT + Math.ceil(DRILL_DURATION_MS / intervalMs);
  return createRange(postCount).map((index) => {
    const onsetMs = Math.max(0, index - VISIBLE_ROW_COUNT) * intervalMs;
    const endMs = Math.min((index + 1) * intervalMs, DRILL_DURATION_MS);
    return { onsetMs, windowMs: endMs - onsetMs };
  });
}

function drawTargets(random: Random, windows: readonly ScheduledTrial[]): ScheduledTrial[] {
  const candidates = windows.filter(
    ({ onsetMs, windowMs }) => onsetMs > 0 && windowMs >= MIN_TARGET_WINDOW_MS,
  );
  const targetCount = Math.round(windows.length * TARGET_RATE);
  const targets = random.shuffleItems(candidates).slice(0, targetCount);
  const isAccepted = getLongestRun(windows, (window) => targets.includes(window)) <= MAX_TARGET_RUN;
  return isAccepted ? targets : drawTargets(random, windows);
}

/** Every rate, `similarIconRate` included, is a share of all posts. */
export function createFeedSchedule(
  seed: number,
  { intervalMs, similarIconRate }: LevelParameters<'feed'>,
): FeedTrial[] {
  const random = createRandom(seed);
  const windows = createWindows(intervalMs);
  const targets = drawTargets(random, windows);
  const decoys = random.shuffleItems(windows.filter((window) => !targets.includes(window)));
  const decoyVariants = [
    ...repeatItem('salient', Math.round(windows.length * SALIENT_RATE)),
    ...repeatItem('similar', Math.round(windows.length * similarIconRate)),
  ];

  return windows.map((window) => {
    if (targets.includes(window))
      return { ...window, stimulusType: 'target', variant: 'bookmarked' };
    const variant = decoyVariants[decoys.indexOf(window)] ?? 'plain';
    return { ...window, stimulusType: 'decoy', variant };
  });
}

/** Groups the touches by the index of the post that was under each at its timestamp. */
function groupTouchesByPost(
  { presentations, resumes, touches }: TaskRecording,
  intervalMs: number,
  { top, rowHeight }: FeedViewport,
): Map<number | null, TouchSample[]> {
  const frames = [...presentations, ...resumes];
  frames.sort((first, second) => first.timestamp - second.timestamp);

  return groupItems(touches, (touch) => {
    const frame = frames.findLast(({ timestamp }) => timestamp <= touch.timestamp);
    const rowOffset = (touch.y - top) / rowHeight;
    if (!frame || rowOffset < 0 || rowOffset >= VISIBLE_ROW_COUNT) return null;
    const elapsedMs = frame.elapsedMs + touch.timestamp - frame.timestamp;
    if (elapsedMs >= DRILL_DURATION_MS) return null;
    return Math.floor(getScrolledRowCount(elapsedMs, intervalMs) + rowOffset);
  });
}

/** Omits each post that was in the viewport and unanswered at a pause. */
export function gradeFeed(
  trials: readonly FeedTrial[],
  recording: TaskRecording,
  intervalMs: number,
  viewport: FeedViewport,
): GradedTrial<FeedTrial>[] {
  const touchesByPostIndex = groupTouchesByPost(recording, intervalMs, viewport);

  return recording.presentations.flatMap((presentation) => {
    const trial = getItemAt(trials, presentation.trialIndex);
    const response = touchesByPostIndex
      .get(presentation.trialIndex)
      ?.find(({ timestamp }) => timestamp >= presentation.timestamp);
    const isInterrupted = response
      ? hasPauseBetween(recording, presentation.timestamp, response.timestamp)
      : isTrialInterrupted(trial, recording);
    if (isInterrupted) return [];
    const isTarget = trial.stimulusType === 'target';
    return { trial, presentation, response, correct: isTarget === (response !== undefined) };
  });
}
