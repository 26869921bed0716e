import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { toDateKey } from '@/core/dates';
import { advanceTime, DAY_MS } from '@test/clock';
import { suspendApp } from '@test/device';

import { useCurrentDate } from '../useCurrentDate';

function DateScreen() {
  return <Text testID="date">{toDateKey(useCurrentDate())}</Text>;
}

const getDateText = () => screen.getByTestId('date', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59, 50) });
  renderRouter({ _layout: () => <Stack />, index: DateScreen, other: () => null });
});

it('keeps the date until the last millisecond of the day', async () => {
  await advanceTime(9999);

  expect(getDateText()).toHaveTextContent('2027-01-09');
});

it('changes the date at midnight', async () => {
  await advanceTime(10_000);

  expect(getDateText()).toHaveTextContent('2027-01-10');
});

it('updates on return to the foreground', async () => {
  await suspendApp(2 * DAY_MS);

  expect(getDateText()).toHaveTextContent('2027-01-11');
});

it('follows a clock that was set back', async () => {
  await suspendApp(-DAY_MS);

  expect(getDateText()).toHaveTextContent('2027-01-08');
});

it('does not update an unfocused screen', async () => {
  act(() => router.push('/other'));

  await advanceTime(10_000);

  expect(getDateText()).toHaveTextContent('2027-01-09');
});

it('updates when its screen regains focus', async () => {
  act(() => router.push('/other'));
  await advanceTime(10_000);

  act(() => router.back());

  expect(getDateText()).toHaveTextContent('2027-01-10');
});
