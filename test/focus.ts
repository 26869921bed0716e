import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from './app';
import { FOCUS_PLAN } from './builders';
import { advanceTime } from './clock';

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

/** Launches the app and starts a session of FOCUS_PLAN from the setup screen. */
export async function launchCountdown(options = {}) {
  const app = await launchApp({ url: '/focus', ...options });
  await submitFocusSetup(['25 min', 'Rain']);
  return app;
}
