import { getViews, isMounted, runFrames, waitForStimulus, waitForTaskStart } from './display';
import { tapSurface } from './touch';

/**
 * Plays from the intro card to the end. Takes the tempo from the first two pulses and keeps it,
 * `latencyMs` behind the beat.
 */
export async function playMetronome(latencyMs = 120) {
  await waitForTaskStart();
  const [pulse] = getViews('metronome-pulse');
  await waitForStimulus([pulse]);
  const firstPulseMs = performance.now();
  await waitForStimulus([pulse]);
  const periodMs = performance.now() - firstPulseMs;

  await runFrames(periodMs + latencyMs);
  while (isMounted(pulse)) {
    tapSurface();
    await runFrames(periodMs);
  }
}
