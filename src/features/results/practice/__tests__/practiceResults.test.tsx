import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import { buildCircuitSession, buildDrillRun, buildDrillSession } from '@test/builders';

function openDrillResult(overrides, earlierSessions = []) {
  const sessions = [...earlierSessions, buildDrillSession({ id: 'result', ...overrides })];
  return launchApp({ url: '/session/result', sessions });
}

function openCircuitResult(overrides) {
  const sessions = [buildCircuitSession({ id: 'result', ...overrides })];
  return launchApp({ url: '/session/result', sessions });
}

describe('a drill result', () => {
  it('shows the accuracy, mean reaction time and errors', async () => {
    await openDrillResult({ accuracy: 0.89, meanResponseMs: 384, errorCount: 3 });

    expect(screen.getByLabelText('Accuracy: 89%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean reaction time: 384 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('False taps: 3')).toBeOnTheScreen();
  });

  it.each([
    [{ accuracy: 0.8476 }, 'Accuracy: 84%'],
    [{ meanResponseMs: null }, 'Mean reaction time: None'],
    [{ drillId: 'metronome', meanResponseMs: 42 }, 'Mean timing error: 42 ms'],
    [{ drillId: 'wait', errorCount: 1 }, 'False start: 1'],
    [{ levelBefore: 3, levelAfter: 4 }, 'Decoy gap: 76° → 69°'],
    [{ levelBefore: 4, levelAfter: 3 }, 'Level 3 of 10, 1 of 3 stars'],
  ])('for %j shows "%s"', async (overrides, expectedLabel) => {
    await openDrillResult(overrides);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('gives the reason for a level change', async () => {
    await openDrillResult({ levelBefore: 1, levelAfter: 2, accuracy: 0.9 });

    expect(screen.getByText('Accuracy ≥85% twice → level up')).toBeOnTheScreen();
  });

  it('announces a star that was earned for the first time', async () => {
    await openDrillResult({ levelBefore: 6, levelAfter: 7 });

    expect(screen.getByText('Second star')).toBeOnTheScreen();
  });

  it('does not announce a star that was earned before', async () => {
    const levelDown = buildDrillSession({ levelBefore: 7, levelAfter: 6, daysAgo: 1 });

    await openDrillResult({ levelBefore: 6, levelAfter: 7 }, [levelDown]);

    expect(screen.queryByText('Second star')).toBeNull();
  });

  it.each([
    ['signal', '/drill/signal'],
    ['drift', '/paywall'],
  ])('takes a free user who repeats %s to %s', async (drillId, expectedPath) => {
    const app = await openDrillResult({ drillId });

    await pressButton(/^Go again/);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('shows its date when it is opened from History', async () => {
    await launchApp({ url: '/history', sessions: [buildDrillSession({ daysAgo: 3 })] });

    await pressButton(/^Signal Watch/);

    expect(screen.getByText(/^Jan 6, 2027/)).toBeOnTheScreen();
  });
});

describe('a circuit result', () => {
  const runs = [
    buildDrillRun({ drillId: 'drift', accuracy: 0.9, levelBefore: 3, levelAfter: 4 }),
    buildDrillRun({ drillId: 'signal', accuracy: 0.7 }),
  ];

  it('shows the mean accuracy of its drills', async () => {
    await openCircuitResult({ runs });

    expect(screen.getByLabelText('Average: 80%')).toBeOnTheScreen();
  });

  it('shows a drill’s level change with its new star', async () => {
    await openCircuitResult({ runs });

    expect(screen.getByText('Level 3 → 4 · 384 ms reaction time')).toBeOnTheScreen();
    expect(screen.getByText('First star')).toBeOnTheScreen();
  });

  it('marks the drills that were not finished', async () => {
    await openCircuitResult({ runs: runs.slice(0, 1), status: 'ended_early' });

    expect(screen.getAllByText('Not finished')).toHaveLength(1);
  });
});
