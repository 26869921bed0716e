import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';

describe.each([
  ['/unknown/route', 'Nothing here'],
  ['/session/unknown-id', 'Result not found'],
])('the link %s', (url, expectedTitle) => {
  it(`shows "${expectedTitle}"`, async () => {
    await launchApp({ url });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('leads on to Home', async () => {
    const app = await launchApp({ url });

    await pressButton('Go to Home');

    expect(app.getPathname()).toBe('/');
  });
});
