import { pressButton } from '../app';
import { advanceTime } from '../clock';
import { playInterference } from './interference';
import { playSignalWatch } from './signalWatch';
import { playTracking } from './tracking';

/** Plays the whole assessment from its instructions. A task without a strategy is played perfectly. */
export async function playAssessment({ signal, interference, tracking } = {}) {
  await pressButton('Begin test');
  await playSignalWatch(signal);
  await playInterference(interference);
  await playTracking(tracking);
  await advanceTime(0);
}
