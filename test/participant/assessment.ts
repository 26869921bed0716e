import { pressButton } from '../app';
import { advanceTime } from '../clock';
import { playInterference } from './interference';
import { playSignalWatch } from './signalWatch';
import { playTracking } from './tracking';

/** Scores 100, 0, 98, 94 and 33 in the five categories. */
export const INDEX_65_STRATEGY = {
  signal: () => 400,
  interference: ({ isCongruent, direction }) => ({
    pad: direction,
    responseMs: isCongruent ? 500 : 524,
  }),
  tracking: ({ targets, distractors }) => [targets[0], distractors[0], distractors[1]],
};

/** Plays from the first intro card to the result. A task without a strategy is played perfectly. */
export async function playAssessmentTasks({ signal, interference, tracking } = {}) {
  await playSignalWatch(signal);
  await playInterference(interference);
  await playTracking(tracking);
  await advanceTime(0);
}

/** Plays from the instructions to the result. */
export async function playAssessment(strategy = {}) {
  await pressButton('Begin test');
  await playAssessmentTasks(strategy);
}
