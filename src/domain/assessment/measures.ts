import { mean, median, sampleStandardDeviation } from 'simple-statistics';

import { countWhere } from '@/core/array';
import { clamp, getRatio } from '@/core/math';

import { getCorrectResponseTimes, type TrialEvent } from '../trial';

// Each measure holds a category's unrounded, unclamped score with the terms it was computed from,
// so that the screens that explain a score show the same arithmetic that produced it.

export const POINTS_PER_UNIT_VARIATION = 200;
export const COST_MS_PER_POINT = 4;

export interface Proportion {
  count: number;
  total: number;
  /** `count / total`, or 0 when `total` is 0. */
  rate: number;
}

export function getProportion<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Proportion {
  const count = countWhere(items, predicate);
  return { count, total: items.length, rate: getRatio(count, items.length) };
}

export function filterByTask(
  trials: readonly TrialEvent[],
  task: TrialEvent['task'],
): TrialEvent[] {
  return trials.filter((trial) => trial.task === task);
}

export function filterByStimulus(
  trials: readonly TrialEvent[],
  stimulusType: string,
): TrialEvent[] {
  return trials.filter((trial) => trial.stimulusType === stimulusType);
}

export function getAccuracy(trials: readonly TrialEvent[]): Proportion {
  return getProportion(trials, (trial) => trial.correct);
}

interface SustainedMeasure {
  firstThirdHits: Proportion;
  lastThirdHits: Proportion;
  hits: Proportion;
  /** Last-third hit rate ÷ first-third hit rate; 1 without a hit in the first third. */
  retentionRatio: number;
  score: number;
}

/** Returns the signals of each third of Signal Watch. The middle third takes the remainder. */
export function splitSignalsByThird(
  trials: readonly TrialEvent[],
): Record<'first' | 'middle' | 'last', TrialEvent[]> {
  const taskTrials = filterByTask(trials, 'signal');
  const thirdLength = Math.floor(taskTrials.length / 3);
  const lastThirdIndex = taskTrials.length - thirdLength;
  return {
    first: filterByStimulus(taskTrials.slice(0, thirdLength), 'signal'),
    middle: filterByStimulus(taskTrials.slice(thirdLength, lastThirdIndex), 'signal'),
    last: filterByStimulus(taskTrials.slice(lastThirdIndex), 'signal'),
  };
}

export function measureSustained(trials: readonly TrialEvent[]): SustainedMeasure {
  const { first, middle, last } = splitSignalsByThird(trials);
  const firstThirdHits = getAccuracy(first);
  const lastThirdHits = getAccuracy(last);
  const hits = getAccuracy([...first, ...middle, ...last]);
  const retentionRatio = firstThirdHits.count === 0 ? 1 : lastThirdHits.rate / firstThirdHits.rate;
  const score = retentionRatio * hits.rate * 100;
  return { firstThirdHits, lastThirdHits, hits, retentionRatio, score };
}

interface ResponseControlMeasure {
  falseTaps: Proportion;
  score: number;
}

export function measureResponseControl(trials: readonly TrialEvent[]): ResponseControlMeasure {
  const decoyTrials = filterByStimulus(filterByTask(trials, 'signal'), 'decoy');
  const falseTaps = getProportion(decoyTrials, (trial) => trial.responseMs !== null);
  return { falseTaps, score: (1 - falseTaps.rate) * 100 };
}

export interface ResponseTimeSpread {
  meanMs: number;
  standardDeviationMs: number;
  /** Coefficient of variation: `standardDeviationMs / meanMs`. */
  variation: number;
}

interface ConsistencyMeasure {
  /** Null for a task with fewer than two correct reaction times. */
  signalSpread: ResponseTimeSpread | null;
  interferenceSpread: ResponseTimeSpread | null;
  meanVariation: number | null;
  score: number;
}

function measureSpread(trials: readonly TrialEvent[]): ResponseTimeSpread | null {
  const responseTimes = getCorrectResponseTimes(trials);
  if (responseTimes.length < 2) return null;
  const meanMs = mean(responseTimes);
  const standardDeviationMs = sampleStandardDeviation(responseTimes);
  return { meanMs, standardDeviationMs, variation: getRatio(standardDeviationMs, meanMs) };
}

/** Combines the tasks' coefficients of variation. `variations` must not be empty. */
export function scoreVariations(variations: number[]): { meanVariation: number; score: number } {
  const meanVariation = mean(variations);
  return { meanVariation, score: 100 - meanVariation * POINTS_PER_UNIT_VARIATION };
}

export function measureConsistency(trials: readonly TrialEvent[]): ConsistencyMeasure {
  // Pooling both tasks would measure the speed difference between them.
  const signalSpread = measureSpread(filterByTask(trials, 'signal'));
  const interferenceSpread = measureSpread(filterByTask(trials, 'interference'));
  const variations = [signalSpread, interferenceSpread].flatMap(
    (spread) => spread?.variation ?? [],
  );
  if (variations.length === 0) {
    return { signalSpread, interferenceSpread, meanVariation: null, score: 0 };
  }
  return { signalSpread, interferenceSpread, ...scoreVariations(variations) };
}

interface DistractorMeasure {
  /** Null for a condition without a correct trial. */
  congruentMedianMs: number | null;
  incongruentMedianMs: number | null;
  costMs: number | null;
  /** Points deducted for `costMs`, from 0 to 100. */
  penalty: number | null;
  accuracy: Proportion;
  score: number;
}

function getMedianResponseMs(trials: readonly TrialEvent[]): number | null {
  const responseTimes = getCorrectResponseTimes(trials);
  return responseTimes.length === 0 ? null : median(responseTimes);
}

export function measureDistractor(trials: readonly TrialEvent[]): DistractorMeasure {
  const taskTrials = filterByTask(trials, 'interference');
  const congruentMedianMs = getMedianResponseMs(filterByStimulus(taskTrials, 'congruent'));
  const incongruentMedianMs = getMedianResponseMs(filterByStimulus(taskTrials, 'incongruent'));
  const terms = { congruentMedianMs, incongruentMedianMs, accuracy: getAccuracy(taskTrials) };
  if (congruentMedianMs === null || incongruentMedianMs === null) {
    return { ...terms, costMs: null, penalty: null, score: 0 };
  }
  const costMs = incongruentMedianMs - congruentMedianMs;
  const penalty = clamp(costMs / COST_MS_PER_POINT, 0, 100);
  // Accuracy multiplies the whole score; applied to the penalty alone, guessing would score 100.
  return { ...terms, costMs, penalty, score: (100 - penalty) * terms.accuracy.rate };
}

interface TrackingMeasure {
  correctPicks: Proportion;
  score: number;
}

export function measureTracking(trials: readonly TrialEvent[]): TrackingMeasure {
  const correctPicks = getAccuracy(filterByTask(trials, 'tracking'));
  return { correctPicks, score: correctPicks.rate * 100 };
}
