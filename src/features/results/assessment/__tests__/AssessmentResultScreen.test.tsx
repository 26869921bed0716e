import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import { buildAssessmentSession, buildInvalidAssessmentSession, buildTrials } from '@test/builders';

function openSession(session, { history = [], ...options } = {}) {
  const sessions = [...history, { ...session, id: 'result' }];
  return launchApp({ url: '/session/result', sessions, ...options });
}

const openResult = (overrides, options) =>
  openSession(buildAssessmentSession({ index: 72, ...overrides }), options);

const openInvalidResult = (overrides, options) =>
  openSession(buildInvalidAssessmentSession(overrides), options);

describe('a valid result', () => {
  it('shows the index', async () => {
    await openResult();

    expect(screen.getByRole('img', { name: 'Attention Index: 72' })).toBeOnTheScreen();
  });

  it('names the strongest category and the practice focus', async () => {
    await openResult({ strongest: 'tracking', practiceFocus: 'consistency' });

    expect(screen.getByLabelText('Strongest: Object Tracking')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice focus: Consistency')).toBeOnTheScreen();
  });

  it.each([
    ['Your first result', null, null],
    ['About the same', 0, 'about_same'],
    ['Up 8 points', 8, 'up'],
    ['Down 9 points', -9, 'down'],
  ])('reads "%s" for a delta of %s', async (expected, deltaVsPrev, deltaLabel) => {
    await openResult({ deltaVsPrev, deltaLabel });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('gives the index and date of the compared result', async () => {
    const history = [buildAssessmentSession({ index: 64, daysAgo: 10 })];
    await openResult({ deltaVsPrev: 8, deltaLabel: 'up' }, { history });

    expect(screen.getByText(/^64 last time, on Dec 30\./)).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with familiarityFlag %s has %i familiarity notes', async (familiarityFlag, expected) => {
    await openResult({ deltaVsPrev: 8, deltaLabel: 'up', familiarityFlag });

    expect(screen.queryAllByText('Some of this may be familiarity')).toHaveLength(expected);
  });

  it('is tagged when it is on the v1 scale', async () => {
    await openResult({ scaleVersion: 'v1' });

    expect(screen.getByText('v1')).toBeOnTheScreen();
  });

  it('opens the detail of a category', async () => {
    const app = await openResult({ sustained: 88 });

    await pressButton(/^Sustained Attention: 88/);

    expect(app.getPathname()).toBe('/session/result/sustained');
  });

  it.each([
    ['/drill/signal', false],
    ['/drill/metronome', true],
  ])('opens %s for practice when hasPro is %s', async (expectedPath, hasPro) => {
    const app = await openResult({ practiceFocus: 'consistency' }, { hasPro });

    await pressButton('Practice this');

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('closes with Done', async () => {
    const app = await openResult();

    await pressButton('Done');

    expect(app.getPathname()).toBe('/');
  });
});

describe('an invalid result', () => {
  it('has the Invalid badge', async () => {
    await openInvalidResult();

    expect(screen.getByText('Invalid')).toBeOnTheScreen();
  });

  it('lists every reason', async () => {
    await openInvalidResult({
      invalidReasons: [
        'no_responses',
        'anticipatory_responses',
        'pause_limit_exceeded',
        'same_position',
      ],
    });

    expect(screen.getByText('No responses')).toBeOnTheScreen();
    expect(screen.getByText('Taps came too early')).toBeOnTheScreen();
    expect(screen.getByText('Paused too long')).toBeOnTheScreen();
    expect(screen.getByText('Tapped in one spot')).toBeOnTheScreen();
  });

  it.each([
    ['no_responses', null, /^Nothing was tapped in 75% of/],
    ['anticipatory_responses', 90, /^75% of taps came in under 150 ms/],
  ])('gives the measured rate of %s', async (reason, responseMs, expected) => {
    const trials = [...buildTrials(3, { responseMs }), ...buildTrials(1)];
    const trialsBySessionId = new Map([['result', trials]]);
    await openInvalidResult({ invalidReasons: [reason] }, { trialsBySessionId });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('has no comparison or suggestion', async () => {
    await openInvalidResult();

    expect(screen.queryByText(/first result|last time|Strongest|Practice (focus|this)/)).toBeNull();
  });

  it('starts a new assessment with Retake test', async () => {
    const app = await openInvalidResult();

    await pressButton('Retake test');

    expect(app.getPathname()).toBe('/assessment');
  });

  it('offers no retake while the weekly gate is closed', async () => {
    await openInvalidResult({ daysAgo: 4 }, { history: [buildAssessmentSession({ daysAgo: 3 })] });

    expect(screen.queryByRole('button', { name: 'Retake test' })).toBeNull();
  });
});
