import { captureScreen, openApp, pauseClock, pressButton, test } from '../fixtures';
import { runUntilVisible, skipIntroCard } from '../participant';

const PRO_QUERY = 'scenario=three-months&subscription=active';

const DRILL_NAMES = {
  signal: 'Signal Watch',
  interference: 'Interference',
  tracking: 'Tracking',
  'hold-the-line': 'Hold the Line',
  drift: 'Drift',
  bait: 'Bait',
  wait: 'Wait',
  metronome: 'Metronome',
  sequence: 'Sequence',
  feed: 'The Feed',
};

const URLS = {
  'practice-new': '/practice?scenario=no-results',
  'practice-pro': `/practice?${PRO_QUERY}`,
  'drill-intro-new': '/drill/signal?scenario=no-results',
  'drill-not-found': '/drill/unknown?scenario=no-results',
  'drill-result': '/session/drill?scenario=three-months',
  'drill-result-level-up': '/session/drill-level-up?scenario=three-months&justFinished=true',
  'drill-result-level-down': '/session/drill-level-down?scenario=three-months',
  'circuit-result': '/session/circuit?scenario=three-months',
};

for (const [name, url] of Object.entries(URLS)) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await captureScreen(page, name);
  });
}

test('practice-free', async ({ page }) => {
  await openApp(page, '/practice?scenario=three-months');
  await captureScreen(page, 'practice-free');
  await page.getByText('Practice challenge').scrollIntoViewIfNeeded();
  await captureScreen(page, 'practice-free-end');
});

for (const [name, query] of Object.entries({
  'home-circuit-balanced': 'scenario=no-results',
  'home-circuit-locked': 'scenario=three-months',
  'home-circuit-pro': PRO_QUERY,
})) {
  test(name, async ({ page }) => {
    await openApp(page, `/?${query}`);
    await page.getByRole('button', { name: /circuit/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, name);
  });
}

test('drill intros', async ({ page }) => {
  await openApp(page, `/practice?${PRO_QUERY}`);
  for (const [fileName, drillName] of Object.entries(DRILL_NAMES)) {
    await pressButton(page, new RegExp(`^${drillName}, .* stars$`));
    await captureScreen(page, `drill-intro-${fileName}`);
    await pressButton(page, 'Close');
  }
});

test('circuit-overview-balanced', async ({ page }) => {
  await openApp(page, '/practice?scenario=no-results&subscription=active');
  await pressButton(page, 'Quick circuit, 2 minutes, Suggested');
  await captureScreen(page, 'circuit-overview-balanced');
});

test('circuit ended early', async ({ page }) => {
  await openApp(page, `/practice?${PRO_QUERY}`);
  await pressButton(page, /^Standard circuit, 5 minutes, (Suggested|5 drills)$/);
  await captureScreen(page, 'circuit-overview');
  await pauseClock(page);
  await pressButton(page, 'Start circuit');
  await captureScreen(page, 'circuit-first-drill');
  await pressButton(page, 'Start drill');
  await skipIntroCard(page);
  await page.clock.runFor(58_000);
  await runUntilVisible(page, page.getByText(/^Up next/));
  await captureScreen(page, 'circuit-next-drill');
  await pressButton(page, 'Close');
  await captureScreen(page, 'circuit-end-confirmation');
  await pressButton(page, 'End circuit');
  await runUntilVisible(page, page.getByText('Ended early'));
  await captureScreen(page, 'circuit-result-ended-early');
});
