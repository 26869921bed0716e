import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';

import { setReduceMotion } from '@test/device';
import { getShapeTranslation, playBait, tapShape } from '@test/participant/bait';
import {
  getShownTestIds,
  getViews,
  isShown,
  runFrames,
  waitForTaskStart,
  waitForView,
} from '@test/participant/display';
import { pauseAndResume, readLatestSession, startDrillTask } from '@test/participant/drill';
import { playFeed, waitForPost } from '@test/participant/feed';
import { playSequence, tapTile, watchTiles } from '@test/participant/sequence';
import { tapSurface } from '@test/participant/touch';

describe('Bait', () => {
  it('replaces the shapes with a mark on the frame after a correct tap', async () => {
    await startDrillTask('bait');

    tapShape(await waitForView(/^shape-target/));
    await runFrames(16);

    expect(getShownTestIds(/^(shape|mark)-/)).toEqual(['mark-correct']);
  });

  it('marks a tapped distractor and reveals the target', async () => {
    await startDrillTask('bait');
    const distractor = await waitForView(/^shape-distractor/);
    const target = getViews(/^shape-target/).find(isShown);

    tapShape(distractor);
    await runFrames(16);

    const getTranslation = (testId) => getAnimatedStyle(getViews(testId)[0]).transform.slice(0, 2);
    expect(getTranslation('mark-incorrect')).toEqual(getShapeTranslation(distractor));
    expect(getTranslation('mark-missed')).toEqual(getShapeTranslation(target));
  });

  it('repeats an unanswered trial after a pause', async () => {
    const app = await startDrillTask('bait');
    await waitForView(/^shape-target/);

    await pauseAndResume();
    await playBait();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy]).toEqual([23, 1]);
  });
});

describe('Sequence', () => {
  it('ends the round at a wrong tile and reveals the expected one', async () => {
    await startDrillTask('sequence');
    const [firstIndex] = await watchTiles();

    tapTile(firstIndex);
    tapTile(firstIndex);

    expect(screen.getByText('Not that one')).toBeOnTheScreen();
    expect(screen.getByTestId('tile-mark-missed')).toHaveTextContent('2');
  });

  it('plays a light haptic for each tile and a success haptic for the last', async () => {
    await startDrillTask('sequence');
    const impactSpy = jest.spyOn(Haptics, 'impactAsync').mockClear();
    const notificationSpy = jest.spyOn(Haptics, 'notificationAsync').mockClear();

    for (const tileIndex of await watchTiles()) tapTile(tileIndex);
    await runFrames(1000);

    expect(impactSpy.mock.calls).toEqual([['light'], ['light']]);
    expect(notificationSpy.mock.calls).toEqual([['success']]);
  });

  it('ends the round after 5 s without a tap', async () => {
    await startDrillTask('sequence');
    await watchTiles();

    await runFrames(5016);

    expect(screen.getByText('Out of time')).toBeOnTheScreen();
  });

  it('restarts an unfinished round after a pause', async () => {
    const app = await startDrillTask('sequence');
    await watchTiles();
    await runFrames(4000);

    await pauseAndResume();
    await playSequence();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy]).toEqual([33, 1]);
  });

  it('lights a tile without scaling it under Reduce Motion', async () => {
    await startDrillTask('sequence');
    await setReduceMotion(true);

    const cue = await waitForView(/^tile-cue/);

    expect(getAnimatedStyle(cue)).toMatchObject({ opacity: 1, transform: [{ scale: 1 }] });
  });
});

describe('The Feed', () => {
  it.each([
    ['bookmarked', 'mark-correct'],
    ['salient', 'mark-incorrect'],
  ])('gives a tapped %s post a %s on the next frame', async (variant, expectedTestId) => {
    await startDrillTask('feed');
    const post = await waitForPost(variant);

    tapSurface(post.getCenter());
    await runFrames(16);

    expect(getShownTestIds(/^mark-/)).toEqual([expectedTestId]);
    expect(getViews(/^mark-/).findIndex(isShown)).toBe(post.index);
  });

  it('dims the posts that were in the viewport at a pause', async () => {
    await startDrillTask('feed');
    await runFrames(3008);

    await pauseAndResume();
    await waitForTaskStart();

    // Eight rows of 108 pt have entered the viewport, so the scrim ends at 864 pt.
    expect(getAnimatedStyle(getViews('feed-scrim')[0])).toMatchObject({
      height: 648,
      transform: [{ translateY: 216 }],
    });
  });

  it('omits the six posts that were in the viewport at a pause', async () => {
    const app = await startDrillTask('feed');
    await waitForPost('bookmarked');

    await pauseAndResume();
    await playFeed();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy, result.meanResponseMs]).toEqual([49, 1, 800]);
  });
});
