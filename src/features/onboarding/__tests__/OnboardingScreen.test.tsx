import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, restartApp } from '@test/app';

const launchFreshInstall = (url = '/') => launchApp({ url, settings: { onboarded: false } });

it('shows the disclaimer at first launch', async () => {
  await launchFreshInstall();

  expect(screen.getByText(/Your index is not an age/)).toBeOnTheScreen();
});

it('precedes a screen that a deep link opens', async () => {
  const app = await launchFreshInstall('/daily');

  expect(app.getPathname()).toBe('/onboarding');
});

describe.each([
  ['Try 20-second challenge', '/challenge'],
  ['Start full test', '/assessment'],
])('the button "%s"', (label, expectedPath) => {
  it(`opens ${expectedPath}`, async () => {
    const app = await launchFreshInstall();

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('leads to Home when its screen is closed', async () => {
    const app = await launchFreshInstall();
    await pressButton(label);

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('skips onboarding at the next launch', async () => {
    const { services } = await launchFreshInstall();
    await pressButton(label);

    const app = await restartApp(services);

    expect(app.getPathname()).toBe('/');
  });
});
