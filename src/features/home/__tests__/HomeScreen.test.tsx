import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import {
  buildAssessmentSession,
  buildDailySession,
  buildFocusSession,
  buildInvalidAssessmentSession,
} from '@test/builders';
import { advanceTime, DAY_MS } from '@test/clock';
import { suspendApp } from '@test/device';

describe('without results', () => {
  it('shows the empty state', async () => {
    await launchApp();

    expect(screen.getByRole('heading', { name: 'No results yet' })).toBeOnTheScreen();
  });

  it('starts the assessment', async () => {
    const app = await launchApp();

    await pressButton('Start test');

    expect(app.getPathname()).toBe('/assessment');
  });
});

describe('with only invalid results', () => {
  const sessions = [buildInvalidAssessmentSession({ id: 'invalid' })];

  it.each([
    ['Retake test', '/assessment'],
    ['See why', '/session/invalid'],
  ])('"%s" opens %s', async (label, expectedPath) => {
    const app = await launchApp({ sessions });

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe('the index', () => {
  const sessions = [
    buildAssessmentSession({ daysAgo: 20, index: 64 }),
    buildAssessmentSession({
      id: 'latest',
      daysAgo: 9,
      index: 72,
      deltaVsPrev: 8,
      deltaLabel: 'up',
      familiarityFlag: true,
    }),
    buildInvalidAssessmentSession({ daysAgo: 1, index: 31 }),
  ];

  it('comes from the latest valid result', async () => {
    await launchApp({ sessions });

    expect(screen.getByText('72')).toBeOnTheScreen();
  });

  it('carries the familiarity flag', async () => {
    await launchApp({ sessions });

    expect(screen.getByText('May be familiarity')).toBeOnTheScreen();
  });

  it('opens its result', async () => {
    const app = await launchApp({ sessions });

    await pressButton(/Attention Index/);

    expect(app.getPathname()).toBe('/session/latest');
  });
});

describe('the daily card', () => {
  it('opens an unplayed challenge from its button', async () => {
    const app = await launchApp({ sessions: [buildDailySession({ daysAgo: 1 })] });

    await pressButton('Play daily challenge');

    expect(app.getPathname()).toBe('/daily');
  });

  it('opens an unplayed challenge from its text', async () => {
    const app = await launchApp();

    fireEvent.press(screen.getByText('20 seconds, one try'));
    await advanceTime(0);

    expect(app.getPathname()).toBe('/daily');
  });

  it('opens the session of a played challenge', async () => {
    const app = await launchApp({ sessions: [buildDailySession({ id: 'today' })] });

    await pressButton('Daily challenge, played, 8 of 10');

    expect(app.getPathname()).toBe('/session/today');
  });

  it('shows an abandoned run in place of a second try', async () => {
    await launchApp({ sessions: [buildDailySession({ status: 'abandoned' })] });

    expect(screen.getByText('Left early')).toBeOnTheScreen();
    expect(screen.queryByText('Play')).not.toBeOnTheScreen();
  });

  it('offers the next challenge at midnight', async () => {
    await launchApp({ now: new Date(2027, 0, 9, 23, 59, 59), sessions: [buildDailySession()] });

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Play daily challenge' })).toBeOnTheScreen();
  });

  it('shows the stored grid when the clock is set back to a played date', async () => {
    await launchApp({ sessions: [buildDailySession({ daysAgo: 1 })] });

    await suspendApp(-DAY_MS);

    expect(
      screen.getByLabelText('Grid: hit, hit, hit, hit, miss, hit, hit, hit, false tap, hit'),
    ).toBeOnTheScreen();
  });
});

describe('the companion screen', () => {
  const sessions = [buildAssessmentSession(), buildFocusSession({ actualSec: 185 * 60 })];

  beforeEach(async () => {
    await launchApp({ sessions });
    await pressButton('Your light, 33% clear');
  });

  it('shows the sources of the clarity', () => {
    expect(screen.getByLabelText('test · +5: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('focus minutes · +18: 185')).toBeOnTheScreen();
    expect(screen.getByLabelText('First test: reached, +10')).toBeOnTheScreen();
  });

  it('shows the progress toward a milestone', () => {
    expect(screen.getByLabelText('10 focus hours: 3 of 10')).toBeOnTheScreen();
  });
});
