import type { Page } from '@playwright/test';

import { startDrill } from '../drill';
import { captureFrame, captureFrameAfter, pressButton, test } from '../fixtures';
import {
  findShownTestId,
  runUntil,
  runUntilShown,
  runUntilVisible,
  skipIntroCard,
  tapAt,
} from '../participant';

async function tapShownView(page: Page, testIdPrefix: string) {
  await tapAt(page, page.getByTestId(await runUntilShown(page, testIdPrefix)));
}

/** Returns the test ids of the tiles in the order in which they light. */
async function watchTiles(page: Page) {
  const testIds = [];
  await runUntilVisible(page, page.getByText('Watch the order'));
  await runUntil(page, async () => {
    const testId = await findShownTestId(page, 'tile-cue');
    if (testId && testId !== testIds.at(-1)) testIds.push(testId);
    return page.getByText('Your turn').isVisible();
  });
  return testIds;
}

async function tapTiles(page: Page, testIds: string[]) {
  for (const testId of testIds) {
    await page.clock.runFor(320);
    await tapAt(page, page.getByTestId(testId));
  }
}

/** Taps the next post of `variant` that is near the middle of the screen. */
async function tapPost(page: Page, variant: string) {
  const { width, height } = page.viewportSize();
  const y = await runUntil(page, async () => {
    const centers = await page
      .getByTestId(`post-${variant}`)
      .evaluateAll((rows) =>
        rows.map((row) => row.getBoundingClientRect().y + row.clientHeight / 2),
      );
    return centers.find((center) => Math.abs(center - height / 2) < height / 5);
  });
  await page.mouse.click(width * 0.6, y);
}

test('Bait', async ({ page }) => {
  await startDrill(page, 'bait', 1);
  await captureFrameAfter(page, 400, 'bait-intro-card');
  await skipIntroCard(page);
  await tapShownView(page, 'shape-target');
  await captureFrameAfter(page, 120, 'bait-correct');

  await runUntilShown(page, 'shape-distractor');
  await captureFrame(page, 'bait-play');
  await tapShownView(page, 'shape-distractor');
  await captureFrameAfter(page, 120, 'bait-incorrect');
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'bait-missed');
});

test('Sequence', async ({ page }) => {
  await startDrill(page, 'sequence', 1);
  await captureFrameAfter(page, 400, 'sequence-intro-card');
  await skipIntroCard(page);
  const testIds = await watchTiles(page);
  await tapTiles(page, testIds.slice(0, 2));
  await captureFrameAfter(page, 80, 'sequence-recall');
  await tapTiles(page, testIds.slice(2));
  await captureFrameAfter(page, 200, 'sequence-correct');

  const [firstTestId] = await watchTiles(page);
  await tapTiles(page, [firstTestId, firstTestId]);
  await captureFrameAfter(page, 200, 'sequence-incorrect');
  await runUntilShown(page, 'tile-cue');
  await captureFrameAfter(page, 800, 'sequence-play');
  await page.clock.runFor(5800);
  await runUntilVisible(page, page.getByText('Out of time'));
  await captureFrameAfter(page, 200, 'sequence-missed');
});

test('The Feed', async ({ page }) => {
  await startDrill(page, 'feed', 1);
  await captureFrameAfter(page, 400, 'feed-intro-card');
  await skipIntroCard(page);
  await captureFrameAfter(page, 7700, 'feed-play');
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'feed-missed');

  await tapPost(page, 'bookmarked');
  await captureFrameAfter(page, 120, 'feed-correct');
  await tapPost(page, 'salient');
  await captureFrameAfter(page, 120, 'feed-incorrect');

  await pressButton(page, 'Pause');
  await pressButton(page, 'Resume');
  await skipIntroCard(page);
  await captureFrameAfter(page, 2400, 'feed-resumed');
});

for (const { drillId, testIdPrefix } of [
  { drillId: 'bait', testIdPrefix: 'shape-distractor' },
  { drillId: 'sequence', testIdPrefix: 'tile-cue' },
  { drillId: 'feed', testIdPrefix: 'feedback-missed' },
]) {
  test(`${drillId} at level 10`, async ({ page }) => {
    await startDrill(page, drillId, 10);
    await skipIntroCard(page);
    await runUntilShown(page, testIdPrefix);
    await captureFrameAfter(page, 800, `${drillId}-level-10`);
  });
}
