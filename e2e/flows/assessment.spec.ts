import { expect, type Page } from '@playwright/test';

import { openApp, pauseClock, pressButton, test } from '../fixtures';
import {
  answerArrows,
  followDots,
  runUntilShown,
  runUntilVisible,
  skipIntroCard,
  tapAt,
  tapSurface,
} from '../participant';

async function playSignalWatch(page: Page) {
  await skipIntroCard(page);
  for (let signalCount = 0; signalCount < 63; signalCount += 1) {
    await runUntilShown(page, 'closed-ring');
    await page.clock.runFor(350);
    await tapSurface(page);
    await page.clock.runFor(480);
  }
}

async function playInterference(page: Page) {
  await skipIntroCard(page);
  for (let trialCount = 0; trialCount < 56; trialCount += 1) {
    const testId = await runUntilShown(page, 'arrows-');
    await page.clock.runFor(450);
    await answerArrows(page, testId);
    await page.clock.runFor(1120);
  }
}

async function playTracking(page: Page) {
  await skipIntroCard(page);
  for (let roundCount = 0; roundCount < 6; roundCount += 1) {
    for (const dot of (await followDots(page)).targets) {
      await tapAt(page, dot);
      await page.clock.runFor(200);
    }
  }
}

test('a new user plays the assessment and finds the result after a reload', async ({ page }) => {
  await openApp(page, '/');
  await pressButton(page, 'Start full test');
  await page.getByText('Three short tasks').waitFor();
  await pauseClock(page);
  await pressButton(page, 'Begin test');

  await playSignalWatch(page);
  await playInterference(page);
  await playTracking(page);
  await runUntilVisible(page, page.getByText('Valid', { exact: true }));
  await page.clock.resume();
  await page.reload();

  await expect(page.getByLabel(/^Sustained Attention: 100/)).toBeVisible();
  await expect(page.getByLabel(/^Response Control: 100/)).toBeVisible();
  await expect(page.getByLabel(/^Object Tracking: 100/)).toBeVisible();
});
