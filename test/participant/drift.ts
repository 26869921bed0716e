import { forEachStimulus, getViews, runFrames, waitForTaskStart } from './display';
import { tapSurface } from './touch';

/** Plays from the intro card to the end, tapping `responseMs` after the light leaves its path. */
export async function playDrift(responseMs = 600) {
  await waitForTaskStart();
  await forEachStimulus(getViews('light-drifting'), async () => {
    await runFrames(responseMs);
    tapSurface();
  });
}
