import { createRange, getItemAt } from '@/core/array';
import type { TrialEvent } from '@/domain/trial';

type TrialOutcome = Pick<TrialEvent, 'task' | 'stimulusType' | 'correct'>;

const SIGNAL_TIMES_MS = [290, 340, 380, 430, 510];
const CONGRUENT_TIMES_MS = [360, 400, 440, 470, 500, 560, 640];
const INCONGRUENT_TIMES_MS = [420, 470, 530, 590, 660];
const PICK_TIMES_MS = [1500];
const NO_RESPONSE = [null];

/** Cycles through `responseTimesMs`. Onsets do not affect a score. */
function createTrials(
  count: number,
  outcome: TrialOutcome,
  responseTimesMs: readonly (number | null)[],
): TrialEvent[] {
  return createRange(count).map((index) => ({
    ...outcome,
    onsetMs: 0,
    responseMs: getItemAt(responseTimesMs, index % responseTimesMs.length),
  }));
}

function createSignalWatchThird(missCount: number, falseTapCount: number): TrialEvent[] {
  const signal = { task: 'signal', stimulusType: 'signal' } as const;
  const decoy = { task: 'signal', stimulusType: 'decoy' } as const;
  return [
    ...createTrials(21 - missCount, { ...signal, correct: true }, SIGNAL_TIMES_MS),
    ...createTrials(missCount, { ...signal, correct: false }, NO_RESPONSE),
    ...createTrials(9 - falseTapCount, { ...decoy, correct: true }, NO_RESPONSE),
    ...createTrials(falseTapCount, { ...decoy, correct: false }, SIGNAL_TIMES_MS),
  ];
}

const CONGRUENT = { task: 'interference', stimulusType: 'congruent' } as const;
const INCONGRUENT = { task: 'interference', stimulusType: 'incongruent' } as const;
const PICK = { task: 'tracking', stimulusType: 'target' } as const;

/** An invented assessment. The worked examples pass it through the real scoring functions. */
export const EXAMPLE_TRIALS: readonly TrialEvent[] = [
  ...createSignalWatchThird(0, 2),
  ...createSignalWatchThird(1, 3),
  ...createSignalWatchThird(2, 4),
  ...createTrials(28, { ...CONGRUENT, correct: true }, CONGRUENT_TIMES_MS),
  ...createTrials(25, { ...INCONGRUENT, correct: true }, INCONGRUENT_TIMES_MS),
  ...createTrials(3, { ...INCONGRUENT, correct: false }, INCONGRUENT_TIMES_MS),
  ...createTrials(13, { ...PICK, correct: true }, PICK_TIMES_MS),
  ...createTrials(5, { ...PICK, correct: false }, PICK_TIMES_MS),
];
