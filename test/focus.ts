import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/dates';
import { loadStores } from '@/state/lifecycle';
import { createStores } from '@/state/stores';

import { advanceTime, shiftWallClock } from './clock';
import { createFakeServices } from './services.fake';

export const FOCUS_PLAN = { taskName: 'Draft the summary', plannedMin: 25, ambience: 'rain' };

export function shiftMinutes(minutes: number) {
  shiftWallClock(minutes * MINUTE_MS);
}

/** Loads new stores over `services`, as a launch does, without rendering the app. */
export async function launchFocusStore(services = createFakeServices()) {
  const stores = createStores(services);
  await loadStores(stores);
  await advanceTime(0);
  return {
    services,
    stores,
    getFocus: stores.focusStore.getState,
    getSessions: () => stores.sessionStore.getState().sessions,
  };
}

export async function launchRunningFocusStore(services = createFakeServices()) {
  const launch = await launchFocusStore(services);
  launch.getFocus().startFocus(FOCUS_PLAN);
  await advanceTime(0);
  return launch;
}

export function typeTaskName(taskName: string) {
  fireEvent.changeText(screen.getByLabelText('One task'), taskName);
}

/** Fills in the setup screen, presses each option in `optionLabels`, then presses Start. */
export async function submitFocusSetup(
  optionLabels: string[] = [],
  taskName = FOCUS_PLAN.taskName,
) {
  typeTaskName(taskName);
  optionLabels.forEach((name) => fireEvent.press(screen.getByRole('radio', { name })));
  fireEvent.press(screen.getByRole('button', { name: 'Start focus' }));
  await advanceTime(0);
}
