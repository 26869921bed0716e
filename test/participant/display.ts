import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FRAME_MS } from '../clock';

// What a simulated participant can perceive: rendered views, frame by frame.

export const TASK_AREA = { width: 390, height: 680 };

/** Longer than any task. */
const TIMEOUT_MS = 180_000;

/** Advances the fake clock by `durationMs`, delivering the callbacks of each frame before the next. */
export async function runFrames(durationMs: number) {
  const endMs = performance.now() + durationMs;
  while (performance.now() < endMs) {
    const nowMs = performance.now();
    const stepMs = Math.min(FRAME_MS - (nowMs % FRAME_MS), endMs - nowMs);
    await act(async () => jest.advanceTimersByTime(stepMs));
  }
}

/** Runs to the first frame on which `getValue` is truthy, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (let value = getValue(); performance.now() < deadlineMs; value = getValue()) {
    if (value) return value;
    await runFrames(FRAME_MS - (performance.now() % FRAME_MS));
  }
  throw new Error(`condition was still false after ${TIMEOUT_MS} ms: ${getValue}`);
}

/** Finds views once. A query on every frame would dominate the duration of a test. */
export function getViews(testId: string | RegExp) {
  return screen.getAllByTestId(testId, { includeHiddenElements: true });
}

export function isMounted(view) {
  // A test instance throws on access to its props once React has unmounted it.
  try {
    return view.props !== undefined;
  } catch {
    return false;
  }
}

/** Each access to `view.props` walks the React tree. The props keep a live link to the animation. */
const cachedProps = new WeakMap();

/** Returns the style of the animated `view` on this frame. */
export function getFrameStyle(view) {
  if (!cachedProps.has(view)) cachedProps.set(view, view.props);
  return getAnimatedStyle({ props: cachedProps.get(view) });
}

/** Returns whether the animated `view` is drawn on this frame. */
export function isShown(view) {
  return getFrameStyle(view).opacity > 0 && isMounted(view);
}

export function getShownTestIds(testId: string | RegExp) {
  return getViews(testId)
    .filter(isShown)
    .map((view) => view.props.testID);
}

/** Lays out the task's area and waits for the intro card to give way to the task. */
export async function waitForTaskStart() {
  const countdown = screen.getByLabelText(/^Starting in/);
  fireEvent(screen.getByTestId('task-area'), 'layout', { nativeEvent: { layout: TASK_AREA } });
  await waitUntil(() => !isMounted(countdown));
}

/** Lets the running task play to its end without further input. */
export async function waitForTaskEnd() {
  const [surface] = getViews('touch-surface');
  await waitUntil(() => !isMounted(surface));
}

/** Waits for the next of `views` to appear. Returns undefined when the task ends first. */
export async function waitForStimulus(views) {
  await waitUntil(() => !views.some(isShown));
  await waitUntil(() => views.some(isShown) || !isMounted(views[0]));
  return views.find(isShown);
}

export function waitForView(testId: string | RegExp) {
  return waitForStimulus(getViews(testId));
}

/** Calls `respond` on the first frame of each stimulus, until the task ends. */
export async function forEachStimulus(views, respond: (view, index: number) => Promise<void>) {
  for (let index = 0; ; index += 1) {
    const view = await waitForStimulus(views);
    if (!view) return;
    await respond(view, index);
  }
}
