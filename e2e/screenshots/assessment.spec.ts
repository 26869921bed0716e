import { captureFrame, captureScreen, openApp, pauseClock, pressButton, test } from '../fixtures';
import { followDots, runUntilShown, runUntilVisible, skipIntroCard, tapAt } from '../participant';

test('assessment', async ({ page }) => {
  await openApp(page, '/assessment?scenario=no-results');
  await pauseClock(page);
  await captureScreen(page, 'assessment-instructions');

  await pressButton(page, 'Begin test');
  await page.clock.runFor(1000);
  await captureScreen(page, 'assessment-intro-signal');
  await skipIntroCard(page);
  await page.clock.runFor(50_000);
  await runUntilShown(page, 'closed-ring');
  await captureFrame(page, 'assessment-signal');

  await page.clock.runFor(44_000);
  await runUntilVisible(page, page.getByText('Task 2 of 3'));
  await captureScreen(page, 'assessment-intro-interference');
  await skipIntroCard(page);
  await page.clock.runFor(40_000);
  await runUntilShown(page, 'arrows-incongruent');
  await captureFrame(page, 'assessment-interference');

  await pressButton(page, 'Pause');
  await page.clock.runFor(14_000);
  await captureScreen(page, 'assessment-paused');
  await page.clock.runFor(50_000);
  await captureScreen(page, 'assessment-paused-too-long');
  await pressButton(page, 'Resume');
  await skipIntroCard(page);

  await page.clock.runFor(48_000);
  await runUntilVisible(page, page.getByText('Task 3 of 3'));
  await captureScreen(page, 'assessment-intro-tracking');
  await runUntilVisible(page, page.getByRole('heading', { name: 'Tracking' }));
  await page.clock.runFor(2400);
  await captureScreen(page, 'assessment-tracking-cue');
  const { targets, distractors } = await followDots(page);
  await tapAt(page, targets[0]);
  await page.clock.runFor(200);
  await tapAt(page, targets[1]);
  await captureScreen(page, 'assessment-tracking-pick');
  await tapAt(page, distractors[0]);
  await captureScreen(page, 'assessment-tracking-reveal');
});

test('closed re-test', async ({ page }) => {
  await openApp(page, '/assessment?scenario=first-result');
  await captureScreen(page, 'assessment-closed');
});
