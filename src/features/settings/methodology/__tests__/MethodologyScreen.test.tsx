import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';

beforeEach(() => launchApp({ url: '/methodology' }));

it('opens with the first worked example expanded', () => {
  expect(screen.getByText('(19/21) ÷ (21/21) × (60/63) × 100')).toBeOnTheScreen();
});

it.each([
  ['Response Control', '(1 − 9/27) × 100 = 66.7'],
  ['Consistency', '100 − 0.19 × 200 = 62'],
  ['Distractor Handling', '(100 − 15) × 53/56 = 80.4'],
  ['Object Tracking', '13/18 × 100 = 72.2'],
  ['Attention Index', '(86 + 67 + 62 + 80 + 72) ÷ 5 = 73.4'],
])('expands the worked example for %s', async (name, expected) => {
  await pressButton(`Worked example for ${name}`);

  expect(screen.getByLabelText(expected, { exact: false })).toBeOnTheScreen();
});

it('collapses an expanded example', async () => {
  await pressButton('Worked example for Sustained Attention');

  expect(screen.queryByText('Caught overall')).toBeNull();
});

it('states the limit of each validity rule', () => {
  expect(screen.getByText(/more than 40% of the trials/)).toBeOnTheScreen();
  expect(screen.getByText(/More than 20% of taps came in under 150 ms/)).toBeOnTheScreen();
  expect(screen.getByText(/more than 60 seconds/)).toBeOnTheScreen();
  expect(screen.getByText(/More than 90% of taps landed in one spot/)).toBeOnTheScreen();
});

it('says that the index is not a diagnosis', () => {
  expect(screen.getByText('Not a diagnosis')).toBeOnTheScreen();
});
