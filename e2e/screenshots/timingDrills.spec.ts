import type { Page } from '@playwright/test';

import { startDrill } from '../drill';
import { captureFrame, captureFrameAfter, test } from '../fixtures';
import { runUntilShown, skipIntroCard, tapSurface } from '../participant';

const BEAT_MS = 750;

/** Starts the drill at level 1, captures its intro card and advances past it. */
async function captureIntroCard(page: Page, drillId: string, name = drillId) {
  await startDrill(page, drillId, 1);
  await captureFrameAfter(page, 400, `${name}-intro-card`);
  await skipIntroCard(page);
}

async function pressPad(page: Page) {
  const { x, y } = await page.getByText('Press and hold').boundingBox();
  await page.mouse.move(x, y);
  await page.mouse.down();
}

async function tapAfterShown(page: Page, testId: string, responseMs: number) {
  await runUntilShown(page, testId);
  await page.clock.runFor(responseMs);
  await tapSurface(page);
}

test('Hold the Line', async ({ page }) => {
  await captureIntroCard(page, 'holdTheLine', 'hold-the-line');
  await captureFrame(page, 'hold-the-line-released');
  await runUntilShown(page, 'feedback-incorrect');
  await captureFrame(page, 'hold-the-line-off-pad');

  await pressPad(page);
  await runUntilShown(page, 'line-bend');
  await captureFrame(page, 'hold-the-line-bend');
  await runUntilShown(page, 'feedback-correct');
  await captureFrameAfter(page, 100, 'hold-the-line-held');
  await runUntilShown(page, 'line-break');
  await captureFrame(page, 'hold-the-line-break');
  await page.mouse.up();
  await captureFrameAfter(page, 120, 'hold-the-line-correct');

  await pressPad(page);
  await runUntilShown(page, 'line-bend');
  await page.mouse.up();
  await captureFrameAfter(page, 120, 'hold-the-line-incorrect');
  await pressPad(page);
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'hold-the-line-missed');
});

test('Drift', async ({ page }) => {
  await captureIntroCard(page, 'drift');
  await tapSurface(page);
  await captureFrameAfter(page, 120, 'drift-incorrect');
  await captureFrameAfter(page, 700, 'drift-steady');
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'drift-missed');

  for (let hitCount = 0; hitCount < 6; hitCount += 1) {
    await tapAfterShown(page, 'light-drifting', 1200);
  }
  await runUntilShown(page, 'light-drifting');
  await captureFrameAfter(page, 560, 'drift-drifting');
  await tapSurface(page);
  await captureFrameAfter(page, 120, 'drift-correct');
});

test('Wait', async ({ page }) => {
  await captureIntroCard(page, 'wait');
  await captureFrameAfter(page, 900, 'wait-waiting');
  await runUntilShown(page, 'wait-light');
  await captureFrameAfter(page, 240, 'wait-lit');
  await tapSurface(page);
  await captureFrameAfter(page, 120, 'wait-correct');
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'wait-missed');

  await page.clock.runFor(900);
  await tapSurface(page);
  await captureFrameAfter(page, 120, 'wait-false-start');
});

test('Metronome', async ({ page }) => {
  await captureIntroCard(page, 'metronome');
  await tapAfterShown(page, 'metronome-pulse', 0);
  for (const errorMs of [30, -50, 70, -20]) {
    await page.clock.runFor(BEAT_MS + errorMs);
    await tapSurface(page);
  }
  await captureFrameAfter(page, 32, 'metronome-in-time');

  await page.clock.runFor(BEAT_MS + 160);
  await tapSurface(page);
  await captureFrameAfter(page, 32, 'metronome-late');
  await page.clock.runFor(BEAT_MS - 220);
  await tapSurface(page);
  await captureFrameAfter(page, 32, 'metronome-dark-early');
  await page.clock.runFor(BEAT_MS - 20);
  await tapSurface(page);
  await captureFrameAfter(page, 300, 'metronome-dark');
});
