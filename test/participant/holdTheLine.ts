import { forEachStimulus, getViews, runFrames, waitForTaskStart } from './display';
import { pressFinger, releaseFinger } from './touch';

export const PAD = { x: 195, y: 600 };

/** Plays from the intro card to the end, letting go `responseMs` after the line breaks. */
export async function playHoldTheLine(responseMs = 380) {
  await waitForTaskStart();
  pressFinger(PAD);
  await forEachStimulus(getViews('line-break'), async () => {
    await runFrames(responseMs);
    releaseFinger(PAD);
    await runFrames(500);
    pressFinger(PAD);
  });
}
