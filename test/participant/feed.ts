import { StyleSheet } from 'react-native';

import { FRAME_MS } from '../clock';
import {
  getFrameStyle,
  getViews,
  isMounted,
  runFrames,
  waitForTaskStart,
  waitUntil,
} from './display';
import { CENTER, tapSurface } from './touch';

const RESPONSE_MS = 800;

/** Absorbs the rounding error of a row that is exactly at the edge of the viewport. */
const EPSILON_PT = 0.001;

/** Returns the rendered posts, each with functions that locate it on the current frame. */
function getPosts() {
  const [column] = getViews('feed-column');
  const viewport = StyleSheet.flatten(getViews('feed-viewport')[0].props.style);
  const rows = getViews(/^post-/);
  const height = StyleSheet.flatten(column.props.style).height / rows.length;

  return rows.map((row, index) => {
    const getTop = () => index * height + getFrameStyle(column).transform[0].translateY;
    return {
      index,
      variant: row.props.testID.replace('post-', ''),
      hasEntered: () => getTop() < viewport.height + EPSILON_PT,
      getCenter: () => ({ x: CENTER.x, y: viewport.top + getTop() + height / 2 }),
    };
  });
}

/** Waits until the next post of `variant` has been visible for 800 ms. */
export async function waitForPost(variant: string) {
  const post = getPosts().find((item) => item.variant === variant && !item.hasEntered());
  await waitUntil(post.hasEntered);
  await runFrames(RESPONSE_MS);
  return post;
}

/** Plays from the intro card to the end, tapping each bookmarked post 800 ms after it enters. */
export async function playFeed() {
  await waitForTaskStart();
  const [column] = getViews('feed-column');
  const upcomingPosts = getPosts().filter(
    (post) => post.variant === 'bookmarked' && !post.hasEntered(),
  );
  const pendingTaps = [];

  while (isMounted(column)) {
    if (upcomingPosts[0]?.hasEntered()) {
      pendingTaps.push({ post: upcomingPosts.shift(), timestamp: performance.now() + RESPONSE_MS });
    }
    if (pendingTaps[0]?.timestamp <= performance.now()) {
      tapSurface(pendingTaps.shift().post.getCenter());
    }
    await runFrames(FRAME_MS);
  }
}
