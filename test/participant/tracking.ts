import { setImmediate as waitForImmediates } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getFrameStyle,
  getViews,
  isMounted,
  runFrames,
  waitForTaskStart,
  waitUntil,
} from './display';

export function getDotCenter(dot) {
  const [{ translateX }, { translateY }] = getFrameStyle(dot).transform;
  return { x: translateX, y: translateY };
}

export async function tapDot(dot) {
  await runFrames(400);
  // Gesture Handler applies new callbacks in a setImmediate that the fake clock does not control.
  await waitForImmediates();
  const tapEvent = { state: State.ACTIVE, ...getDotCenter(dot) };
  act(() => fireGestureHandler(getByGestureTestId('tracking-pick'), [tapEvent]));
}

/** Notes the marked dots during the cue and follows them until picking starts. */
export async function followDots() {
  const prompt = screen.getByText(/^Remember these/);
  const dots = { targets: getViews('dot-marked'), distractors: getViews('dot-plain') };
  await waitUntil(() => prompt.props.children.startsWith('Pick'));
  return dots;
}

/** Plays from the intro card to the end. `chooseDots` returns the dots to pick in each round. */
export async function playTracking(chooseDots = ({ targets }) => targets) {
  await waitForTaskStart();
  while (screen.queryByText(/^Remember these/)) {
    const dots = await followDots();
    for (const dot of chooseDots(dots)) await tapDot(dot);
    await waitUntil(() => !isMounted(dots.targets[0]));
  }
}
