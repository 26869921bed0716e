import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import { buildAssessmentSession, buildDrillSession } from '@test/builders';
import { suspendApp } from '@test/device';

const openPractice = (options = {}) => launchApp({ url: '/practice', ...options });
const getButtons = (name) => screen.queryAllByRole('button', { name });
const assessment = buildAssessmentSession({ index: 72, responseControl: 58 });

describe('the Practice tab', () => {
  it('lists ten drills at level 1 for a new user', async () => {
    await openPractice();

    expect(getButtons(/level 1, 0 of 3 stars/)).toHaveLength(10);
  });

  it('locks seven drills and three circuits for a free user', async () => {
    await openPractice();

    expect(getButtons(/stars, needs Fovea Pro/)).toHaveLength(7);
    expect(getButtons(/circuit.*needs Fovea Pro/)).toHaveLength(3);
  });

  it('marks the circuit that the latest assessment suggests', async () => {
    await openPractice({ sessions: [assessment], hasPro: true });

    expect(screen.getByText('Circuits · Response Control first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Suggested/ })).toHaveAccessibleName(/^Standard/);
  });

  it.each([
    [/^Interference/, false, '/drill/interference'],
    [/^Practice challenge/, false, '/challenge'],
    [/^Drift/, false, '/paywall'],
    [/^Extended/, false, '/paywall'],
    [/^Drift/, true, '/drill/drift'],
    [/^Extended/, true, '/circuit/extended'],
  ])('for %s with hasPro %s opens %s', async (name, hasPro, expectedPath) => {
    const app = await openPractice({ hasPro });

    await pressButton(name);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it.each([
    [/^Drift/, '/drill/drift'],
    [/^Extended/, '/circuit/extended'],
  ])('continues from a purchase for %s to %s', async (name, expectedPath) => {
    const app = await openPractice();
    await pressButton(name);

    await pressButton(/^Subscribe/);
    await pressButton('Continue');

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('keeps the level and stars of a Pro drill visible after expiry', async () => {
    const sessions = [buildDrillSession({ drillId: 'drift', levelBefore: 6, levelAfter: 7 })];
    const { services } = await openPractice({ sessions, hasPro: true });

    services.billing.expireSubscription();
    await suspendApp(1000);

    expect(
      getButtons('Drift, Sustained Attention, level 7, 2 of 3 stars, needs Fovea Pro'),
    ).toHaveLength(1);
  });
});

describe.each(['/drill/drift', '/circuit/quick'])('a free user’s deep link to %s', (url) => {
  it('opens the paywall', async () => {
    const app = await launchApp({ url });

    expect(app.getPathname()).toBe('/paywall');
  });

  it('leads to Home when the paywall is closed', async () => {
    const app = await launchApp({ url });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('continues to its destination after a purchase', async () => {
    const app = await launchApp({ url });

    await pressButton(/^Subscribe/);
    await pressButton('Continue');

    expect(app.getPathname()).toBe(url);
  });
});

it.each([
  ['/drill/unknown', 'Drill not found'],
  ['/drill/constructor', 'Drill not found'],
  ['/circuit/unknown', 'Circuit not found'],
])('shows a deep link to %s as "%s"', async (url, expectedHeading) => {
  await launchApp({ url });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('the suggested circuit on Home', () => {
  it('is a balanced quick circuit with no heading before the first result', async () => {
    await launchApp({ hasPro: true });

    expect(getButtons('Quick circuit, 2 min · a balanced set')).toHaveLength(1);
    expect(screen.queryByText('Suggested practice')).toBeNull();
  });

  it('names its target category and first three drills', async () => {
    await launchApp({ sessions: [assessment], hasPro: true });

    const [card] = getButtons('Standard circuit, 5 min · Response Control first');
    expect(card).toHaveTextContent(/WaitSignal WatchHold the Line\+2$/);
  });

  it.each([
    [false, '/paywall'],
    [true, '/circuit/standard'],
  ])('with hasPro %s opens %s', async (hasPro, expectedPath) => {
    const app = await launchApp({ sessions: [assessment], hasPro });

    await pressButton(/^Standard circuit/);

    expect(app.getPathname()).toBe(expectedPath);
  });
});
