import { captureScreen, openApp, pressButton, test } from '../fixtures';

const SCENARIOS = ['no-results', 'invalid-only', 'first-result', 'retest-open', 'three-months'];

for (const scenario of SCENARIOS) {
  test(`home-${scenario}`, async ({ page }) => {
    await openApp(page, `/?scenario=${scenario}`);
    await captureScreen(page, `home-${scenario}`);

    await pressButton(page, /^Your light/);
    await captureScreen(page, `companion-${scenario}`);
  });
}
