import { forEachStimulus, getViews, runFrames, waitForStimulus, waitForTaskStart } from './display';
import { tapSurface } from './touch';

export const getRings = () => getViews(/^(closed|open)-ring$/);

const isClosedRing = (ring) => ring.props.testID === 'closed-ring';

export async function waitForClosedRing() {
  await waitForStimulus(getViews('closed-ring'));
}

const tapClosedRings = ({ isClosed }) => (isClosed ? 400 : null);

/**
 * Plays from the intro card to the end. `getResponseMs` returns null to withhold the tap. Resolves
 * to whether each ring was closed.
 */
export async function playSignalWatch(getResponseMs = tapClosedRings) {
  await waitForTaskStart();
  const closedFlags = [];
  await forEachStimulus(getRings(), async (ring, index) => {
    const isClosed = isClosedRing(ring);
    closedFlags.push(isClosed);
    const responseMs = getResponseMs({ isClosed, index });
    if (responseMs === null) return;
    await runFrames(responseMs);
    tapSurface();
  });
  return closedFlags;
}
