import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { launchApp, pressButton } from '@test/app';
import { suspendApp } from '@test/device';
import { submitFocusSetup } from '@test/focus';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

function setTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

beforeEach(() => {
  jest.mocked(reloadAppAsync).mockReset().mockResolvedValue(undefined);
  setTimeZone('America/New_York');
});

it('reloads on return to the foreground in another time zone', async () => {
  await launchApp();

  setTimeZone('Asia/Tokyo');
  await suspendApp(1000);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload in the same time zone', async () => {
  await launchApp();

  await suspendApp(1000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload during a timed task', async () => {
  await launchApp({ url: '/assessment' });
  await pressButton('Begin test');

  setTimeZone('Asia/Tokyo');
  await suspendApp(1000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload during a focus session', async () => {
  await launchApp({ url: '/focus' });
  await submitFocusSetup();

  setTimeZone('Asia/Tokyo');
  await suspendApp(1000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
