import type { Page } from '@playwright/test';

import { captureScreen, openApp, pauseClock, pressButton, test } from '../fixtures';
import { runUntilShown, runUntilVisible, skipIntroCard, tapSurface } from '../participant';

async function tapRings(page: Page, testId: string, count: number) {
  for (let tapCount = 0; tapCount < count; tapCount += 1) {
    await runUntilShown(page, testId);
    await page.clock.runFor(350);
    await tapSurface(page);
  }
}

test('daily challenge', async ({ page }) => {
  await openApp(page, '/daily?scenario=no-results');
  await pauseClock(page);
  await captureScreen(page, 'daily-intro');
  await pressButton(page, 'Start');
  await skipIntroCard(page);
  await tapRings(page, 'closed-ring', 7);
  await tapRings(page, 'open-ring', 1);
  await tapRings(page, 'closed-ring', 6);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'daily-paused');
  await pressButton(page, 'Resume');
  await runUntilVisible(page, page.getByRole('button', { name: 'Share grid' }));
  await captureScreen(page, 'daily-result');
});

test('practice challenge', async ({ page }) => {
  await openApp(page, '/challenge?scenario=no-results');
  await pauseClock(page);
  await captureScreen(page, 'challenge-intro');
  await pressButton(page, 'Start');
  await skipIntroCard(page);
  await tapRings(page, 'closed-ring', 12);
  await runUntilVisible(page, page.getByRole('button', { name: 'Start full test' }));
  await captureScreen(page, 'challenge-result');
});

test('abandoned daily challenge', async ({ page }) => {
  await openApp(page, '/session/daily-abandoned?scenario=three-months');
  await captureScreen(page, 'daily-result-abandoned');
});
