import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton } from '@test/app';
import { setReduceMotion } from '@test/device';
import { getShapeTranslation, playBait, tapShape } from '@test/participant/bait';
import {
  getViews,
  isShown,
  runFrames,
  waitForStimulus,
  waitForTaskStart,
} from '@test/participant/display';
import { readLatestSession, startDrill } from '@test/participant/drill';
import { playFeed, waitForPost } from '@test/participant/feed';
import { playSequence, tapTile, watchTiles } from '@test/participant/sequence';
import { tapSurface } from '@test/participant/touch';

const waitForView = (testId) => waitForStimulus(getViews(testId));

function getShownTestIds(testId) {
  return getViews(testId)
    .filter(isShown)
    .map((view) => view.props.testID);
}

async function startTask(drillId) {
  const app = await startDrill(drillId);
  await waitForTaskStart();
  return app;
}

/** Stops on the intro card that precedes the resume. */
async function pauseAndResume() {
  await pressButton('Pause');
  await runFrames(1008);
  await pressButton('Resume');
}

it.each([
  { drillId: 'bait', playDrill: playBait, meanResponseMs: 650, trialCount: 36 },
  { drillId: 'sequence', playDrill: playSequence, meanResponseMs: 400, trialCount: 56 },
  { drillId: 'feed', playDrill: playFeed, meanResponseMs: 800, trialCount: 111 },
])('stores an accuracy of 1 for accurate play of $drillId', async (drill) => {
  const { drillId, playDrill, meanResponseMs, trialCount } = drill;
  const app = await startDrill(drillId, 10);

  await playDrill();

  const { result, trials } = await readLatestSession(app);
  expect(result).toMatchObject({ drillId, accuracy: 1, meanResponseMs, errorCount: 0 });
  expect(trials).toHaveLength(trialCount);
});

describe('Bait', () => {
  it('replaces the shapes with a mark on the frame after a correct tap', async () => {
    await startTask('bait');

    tapShape(await waitForView(/^shape-target/));
    await runFrames(16);

    expect(getShownTestIds(/^(shape|mark)-/)).toEqual(['mark-correct']);
  });

  it('marks a tapped distractor and reveals the target', async () => {
    await startTask('bait');
    const distractor = await waitForView(/^shape-distractor/);
    const target = getViews(/^shape-target/).find(isShown);

    tapShape(distractor);
    await runFrames(16);

    const getTranslation = (testId) => getAnimatedStyle(getViews(testId)[0]).transform.slice(0, 2);
    expect(getTranslation('mark-incorrect')).toEqual(getShapeTranslation(distractor));
    expect(getTranslation('mark-missed')).toEqual(getShapeTranslation(target));
  });

  it('repeats an unanswered trial after a pause', async () => {
    const app = await startTask('bait');
    await waitForView(/^shape-target/);

    await pauseAndResume();
    await playBait();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy]).toEqual([23, 1]);
  });
});

describe('Sequence', () => {
  it('ends the round at a wrong tile and reveals the expected one', async () => {
    await startTask('sequence');
    const [firstIndex] = await watchTiles();

    tapTile(firstIndex);
    tapTile(firstIndex);

    expect(screen.getByText('Not that one')).toBeOnTheScreen();
    expect(screen.getByTestId('tile-mark-missed')).toHaveTextContent('2');
  });

  it('plays a light haptic for each tile and a success haptic for the last', async () => {
    await startTask('sequence');
    const impactSpy = jest.spyOn(Haptics, 'impactAsync').mockClear();
    const notificationSpy = jest.spyOn(Haptics, 'notificationAsync').mockClear();

    for (const tileIndex of await watchTiles()) tapTile(tileIndex);
    await runFrames(1000);

    expect(impactSpy.mock.calls).toEqual([['light'], ['light']]);
    expect(notificationSpy.mock.calls).toEqual([['success']]);
  });

  it('ends the round after 5 s without a tap', async () => {
    await startTask('sequence');
    await watchTiles();

    await runFrames(5016);

    expect(screen.getByText('Out of time')).toBeOnTheScreen();
  });

  it('restarts an unfinished round after a pause', async () => {
    const app = await startTask('sequence');
    await watchTiles();
    await runFrames(4000);

    await pauseAndResume();
    await playSequence();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy]).toEqual([33, 1]);
  });

  it('lights a tile without scaling it under Reduce Motion', async () => {
    await startTask('sequence');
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
    await startTask('feed');
    const post = await waitForPost(variant);

    tapSurface(post.getCenter());
    await runFrames(16);

    expect(getShownTestIds(/^mark-/)).toEqual([expectedTestId]);
    expect(getViews(/^mark-/).findIndex(isShown)).toBe(post.index);
  });

  it('dims the posts that were in the viewport at a pause', async () => {
    await startTask('feed');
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
    const app = await startTask('feed');
    await waitForPost('bookmarked');

    await pauseAndResume();
    await playFeed();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.accuracy, result.meanResponseMs]).toEqual([49, 1, 800]);
  });
});
