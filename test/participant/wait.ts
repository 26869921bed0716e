import { forEachStimulus, getViews, runFrames, waitForTaskStart } from './display';
import { tapSurface } from './touch';

/** Plays from the intro card to the end, tapping `responseMs` after the light comes on. */
export async function playWait(responseMs = 320) {
  await waitForTaskStart();
  await forEachStimulus(getViews('wait-light'), async () => {
    await runFrames(responseMs);
    tapSurface();
  });
}
