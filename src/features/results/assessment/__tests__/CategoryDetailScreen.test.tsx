import { screen } from '@testing-library/react-native';

import { getTrialsKey } from '@/data/storageKeys';
import { scoreCategories } from '@/domain/assessment/scoring';
import { launchApp, pressButton } from '@test/app';
import {
  buildAssessmentSession,
  buildAssessmentTrials,
  buildDrillSession,
  buildSignalWatchTrials,
} from '@test/builders';
import { createFakeServices } from '@test/services.fake';

const TRIALS_KEY = getTrialsKey('result');

const openDetail = (category, { trials = buildAssessmentTrials(), services, ...overrides } = {}) =>
  launchApp({
    url: `/session/result/${category}`,
    sessions: [buildAssessmentSession({ id: 'result', ...scoreCategories(trials), ...overrides })],
    trialsBySessionId: new Map([['result', trials]]),
    services,
  });

it.each([
  [
    'sustained',
    'First third: 21 of 21 caught. Middle third: 21 of 21 caught. Last third: 19 of 21 caught.',
  ],
  ['responseControl', 'Of 27 decoys, you held back on 16 and tapped 11.'],
  ['consistency', 'Signal Watch: 398 ms, give or take 83. Interference: 500 ms, give or take 88.'],
  ['distractor', 'Arrows agree: typically 460 ms. Arrows clash: typically 540 ms.'],
  ['tracking', /Round 4: 3 of 3 found\. Round 5: 1 of 3 found\. Round 6: 0 of 3 found\.$/],
])('draws the chart of %s with a text equivalent', async (category, expected) => {
  await openDetail(category);

  expect(screen.getByRole('img', { name: expected })).toBeOnTheScreen();
});

it('shows the arithmetic that leads to the score', async () => {
  await openDetail('responseControl');

  expect(screen.getByLabelText('59 of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Put together: (1 − 11/27) × 100 = 59.3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rounded: 59')).toBeOnTheScreen();
});

it.each(['consistency', 'distractor'])('says when %s has too few responses', async (category) => {
  await openDetail(category, { trials: buildSignalWatchTrials([0, 0, 0]) });

  expect(screen.getByText('Too few responses to chart')).toBeOnTheScreen();
});

it('says that a v1 result has no stored trials', async () => {
  await openDetail('tracking', { trials: [], scaleVersion: 'v1' });

  expect(screen.getByText(/^This result is from the earlier scale/)).toBeOnTheScreen();
});

it('shows no arithmetic when the stored trials give another score', async () => {
  await openDetail('tracking', { tracking: 94 });

  expect(screen.getByText(/missing or incomplete/)).toBeOnTheScreen();
  expect(screen.queryByText('How it was worked out')).toBeNull();
});

it('shows a loading state until the trials are read', async () => {
  const services = createFakeServices();
  const { getItem } = services.storage;
  services.storage.getItem = (key) => (key === TRIALS_KEY ? new Promise(() => {}) : getItem(key));

  await openDetail('tracking', { services });

  expect(screen.getByText('Loading your taps…')).toBeOnTheScreen();
});

describe('after a failed read', () => {
  async function openDetailAfterFailedRead() {
    const services = createFakeServices();
    services.storage.shouldFailRead = (key) => key === TRIALS_KEY;
    await openDetail('tracking', { services });
    services.storage.shouldFailRead = () => false;
    return services;
  }

  it('loads the trials on retry', async () => {
    await openDetailAfterFailedRead();

    await pressButton('Try again');

    expect(screen.getByLabelText('Marked dots found: 13 of 18')).toBeOnTheScreen();
  });

  it('asks for a restart when the key then reads as null', async () => {
    const services = await openDetailAfterFailedRead();
    services.storage.values.delete(TRIALS_KEY);

    await pressButton('Try again');

    expect(screen.getByText(/^Close the app fully/)).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('to an unknown category is not found', async () => {
    await openDetail('constructor');

    expect(screen.getByText('Score not found')).toBeOnTheScreen();
  });

  it('to a category of a drill is not found', async () => {
    const sessions = [buildDrillSession({ id: 'drill' })];
    await launchApp({ url: '/session/drill/tracking', sessions });

    expect(screen.getByText('Score not found')).toBeOnTheScreen();
  });

  it('to an unknown session is not found', async () => {
    await launchApp({ url: '/session/unknown/tracking' });

    expect(screen.getByText('Result not found')).toBeOnTheScreen();
  });
});
