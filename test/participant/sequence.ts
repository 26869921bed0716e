import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getViews, isMounted, isShown, runFrames, waitForTaskStart, waitUntil } from './display';

const RESPONSE_MS = 400;

export function tapTile(tileIndex: number) {
  act(() => fireGestureHandler(getByGestureTestId(`tile-${tileIndex}`)));
}

/** Returns the indexes of the tiles that light up before the prompt changes. */
export async function watchTiles() {
  const prompt = screen.getByText('Watch the order');
  const cues = getViews(/^tile-cue-/);
  const tileIndexes = [];
  await waitUntil(() => {
    const litIndex = cues.findIndex(isShown);
    if (litIndex >= 0 && litIndex !== tileIndexes.at(-1)) tileIndexes.push(litIndex);
    return !isMounted(prompt) || prompt.props.children === 'Your turn';
  });
  return tileIndexes;
}

/** Plays from the intro card to the end, repeating each sequence with a tap every 400 ms. */
export async function playSequence() {
  await waitForTaskStart();
  const prompt = screen.getByText('Watch the order');

  while (isMounted(prompt)) {
    for (const tileIndex of await watchTiles()) {
      await runFrames(RESPONSE_MS);
      if (isMounted(prompt)) tapTile(tileIndex);
    }
    await waitUntil(() => !isMounted(prompt) || prompt.props.children === 'Watch the order');
  }
}
