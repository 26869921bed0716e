import { captureScreen, openApp, test } from '../fixtures';

const URLS = {
  onboarding: '/',
  'launch-read-failure': '/?storage=read-failure',
  'launch-newer-version': '/?storage=newer-version',
  'launch-corrupt-data': '/?scenario=no-results&storage=corrupt',
  'not-found-route': '/unknown?scenario=no-results',
  'not-found-session': '/session/unknown?scenario=no-results',
};

for (const [name, url] of Object.entries(URLS)) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await captureScreen(page, name);
  });
}
