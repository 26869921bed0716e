import { StyleSheet } from 'react-native';

import { forEachStimulus, getViews, runFrames, waitForTaskStart } from './display';
import { CENTER, tapSurface } from './touch';

export function getShapeTranslation(shape) {
  return StyleSheet.flatten(shape.props.style).transform;
}

export function tapShape(shape) {
  const [{ translateX }, { translateY }] = getShapeTranslation(shape);
  tapSurface({ x: CENTER.x + translateX, y: CENTER.y + translateY });
}

/** Plays from the intro card to the end, tapping each diamond 650 ms after it appears. */
export async function playBait() {
  await waitForTaskStart();
  await forEachStimulus(getViews(/^shape-target-/), async (target) => {
    await runFrames(650);
    tapShape(target);
  });
}
