import { screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { pressButton } from '@test/app';
import { advanceTime } from '@test/clock';

import { ErrorBoundary } from '../ErrorBoundary';

async function renderFailingRoute() {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const route = { shouldThrow: true };
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary },
    index: () => {
      if (route.shouldThrow) throw new Error('simulated render failure');
      return <Text>Recovered</Text>;
    },
  });
  await advanceTime(0);
  return route;
}

it('replaces a screen that throws, without any provider of the app', async () => {
  await renderFailingRoute();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on "Try again"', async () => {
  const route = await renderFailingRoute();
  route.shouldThrow = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
