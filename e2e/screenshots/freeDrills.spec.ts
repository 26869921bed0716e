import { captureFrame, captureScreen, openApp, pauseClock, pressButton, test } from '../fixtures';
import {
  answerArrows,
  runUntilShown,
  runUntilVisible,
  skipIntroCard,
  tapSurface,
} from '../participant';

test('Signal Watch drill', async ({ page }) => {
  await openApp(page, '/drill/signal?scenario=no-results&storage=write-failure');
  await pauseClock(page);
  await pressButton(page, 'Start drill');
  await skipIntroCard(page);
  for (const [testId, name] of [
    ['closed-ring', 'signal-correct'],
    ['open-ring', 'signal-incorrect'],
  ]) {
    await runUntilShown(page, testId);
    await page.clock.runFor(350);
    await tapSurface(page);
    await page.clock.runFor(100);
    await captureFrame(page, name);
  }

  await pressButton(page, 'Pause');
  await captureScreen(page, 'drill-paused');
  await pressButton(page, 'Resume');
  await skipIntroCard(page);
  await page.clock.runFor(60_000);
  await runUntilVisible(page, page.getByRole('button', { name: 'Save again' }));
  await captureScreen(page, 'drill-result-not-saved');
});

test('Interference tutorial', async ({ page }) => {
  await openApp(page, '/assessment?scenario=no-results');
  await pauseClock(page);
  await pressButton(page, 'Try it: Interference');
  await skipIntroCard(page);
  await answerArrows(page, await runUntilShown(page, 'arrows-'));
  await page.clock.runFor(100);
  await captureFrame(page, 'interference-correct');
  await runUntilShown(page, 'feedback-missed');
  await captureFrame(page, 'interference-missed');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'tutorial-paused');
});
