import { act } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import { advanceTime } from '@test/clock';
import { submitFocusSetup } from '@test/focus';
import { createFakeServices } from '@test/services.fake';

async function pressNotification({ services }, id) {
  act(() => services.notifier.pressNotification(id));
  await advanceTime(0);
}

it.each([
  ['dailyReminder', '/daily'],
  ['weeklyReminder', '/assessment'],
])('after a launch by %s opens %s', async (id, expectedPath) => {
  const services = createFakeServices();
  services.notifier.pressNotification(id);

  const app = await launchApp({ services });

  expect(app.getPathname()).toBe(expectedPath);
});

it('opens the countdown from its notification', async () => {
  const app = await launchApp({ url: '/focus' });
  await submitFocusSetup();
  await pressButton('Minimise');

  await pressNotification(app, 'focusCountdown');

  expect(app.getPathname()).toBe('/countdown');
});

it('ignores a press during a timed task', async () => {
  const app = await launchApp({ url: '/assessment' });
  await pressButton('Begin test');

  await pressNotification(app, 'dailyReminder');

  expect(app.getPathname()).toBe('/assessment');
});
