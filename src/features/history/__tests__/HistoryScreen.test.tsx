import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRange } from '@/core/array';
import { launchApp, pressButton, pressControl } from '@test/app';
import {
  buildAssessmentSession,
  buildDailySession,
  buildDrillSession,
  buildInvalidAssessmentSession,
} from '@test/builders';
import { advanceTime } from '@test/clock';
import { createFakeServices } from '@test/services.fake';

async function launchHistory(sessions, services?) {
  const app = await launchApp({ url: '/history', sessions, services });
  // FlashList finishes its first layout in an animation frame.
  await advanceTime(100);
  return app;
}

it('starts the assessment from the empty state', async () => {
  const app = await launchHistory([]);

  await pressButton('Start test');

  expect(app.getPathname()).toBe('/assessment');
});

describe('the list', () => {
  it('opens the session of a row', async () => {
    const app = await launchHistory([buildDrillSession({ id: 'drill' })]);

    await pressButton('Signal Watch, 75%, Drill · level 1');

    expect(app.getPathname()).toBe('/session/drill');
  });

  it('tags a v1 result', async () => {
    await launchHistory([buildAssessmentSession({ scaleVersion: 'v1' })]);

    expect(screen.getByRole('button', { name: /^Full test/ })).toHaveTextContent(/v1/);
  });

  it('flags an invalid result with its reason', async () => {
    await launchHistory([buildInvalidAssessmentSession()]);

    expect(screen.getByRole('button', { name: /^Full test/ })).toHaveTextContent(
      /No responsesInvalid/,
    );
  });

  it('greys an invalid result', async () => {
    await launchHistory([buildInvalidAssessmentSession({ index: 54 })]);

    expect(screen.getByText('54')).toHaveStyle({ color: '#5F6280' });
  });

  it('shows only the sessions of the selected filter', async () => {
    await launchHistory([buildDrillSession(), buildDailySession()]);

    await pressControl('radio', 'Daily');

    expect(screen.getByText('Daily challenge')).toBeOnTheScreen();
    expect(screen.queryByText('Signal Watch')).not.toBeOnTheScreen();
  });

  it('explains a filter without sessions', async () => {
    await launchHistory([buildDrillSession()]);

    await pressControl('radio', 'Focus');

    expect(screen.getByText(/No focus sessions yet/)).toBeOnTheScreen();
  });

  it('reports damaged storage', async () => {
    const services = createFakeServices();
    services.storage.values.set('fovea:sessions:2020-01', '[{"kind":');

    await launchHistory([buildDrillSession()], services);

    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  });

  it('mounts at most 40 rows of 10,000 sessions', async () => {
    await launchHistory(
      createRange(10_000).map((index) => buildDrillSession({ daysAgo: index % 500 })),
    );

    expect(screen.getAllByText('Signal Watch').length).toBeLessThanOrEqual(40);
  });
});

describe('the chart', () => {
  const sessions = [
    buildAssessmentSession({ id: 'oldest', daysAgo: 21, index: 61, scaleVersion: 'v1' }),
    buildAssessmentSession({ daysAgo: 12, index: 66 }),
    buildAssessmentSession({ daysAgo: 3, index: 72, tracking: 83 }),
    buildInvalidAssessmentSession({ daysAgo: 1, index: 20 }),
  ];
  const getChart = () => screen.getByRole('adjustable');

  async function launchChart() {
    const app = await launchHistory(sessions);
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
    await advanceTime(100);
    return app;
  }

  async function fireGesture(testId, events) {
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime(0);
  }

  it('is replaced by a message without a valid result', async () => {
    await launchHistory([buildInvalidAssessmentSession()]);

    expect(screen.getByText('Your chart starts with your first valid test.')).toBeOnTheScreen();
  });

  it('selects the latest valid result at first', async () => {
    await launchChart();

    expect(getChart()).toHaveAccessibilityValue({ text: '72 on Jan 6, test 3 of 3' });
  });

  it('switches to a category', async () => {
    await launchChart();

    await pressButton('Change chart, showing Attention Index');
    await pressControl('radio', 'Object Tracking');

    expect(getChart()).toHaveAccessibilityValue({ text: '83 on Jan 6, test 3 of 3' });
  });

  it('follows a drag', async () => {
    await launchChart();

    await fireGesture('chart-pan', [{ x: 280 }, { x: 260 }, { x: 160 }]);

    expect(getChart()).toHaveAccessibilityValue({ text: '66 on Dec 28, 2026, test 2 of 3' });
  });

  it('opens the result of a tapped point', async () => {
    const app = await launchChart();
    await fireGesture('chart-tap', [{ x: 20 }]);

    await pressButton('Open result: 61 on Dec 19, 2026 · v1');

    expect(app.getPathname()).toBe('/session/oldest');
  });

  it.each([
    ['decrement', /test 2 of 3/],
    ['increment', /test 3 of 3/],
  ])('handles the %s action of a screen reader at the last point', async (actionName, expected) => {
    await launchChart();

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getChart()).toHaveAccessibilityValue({ text: expected });
  });
});
