import { screen } from '@testing-library/react-native';

import { launchApp } from '../app';
import { buildAssessmentSession } from '../builders';
import { playAssessment } from '../participant/assessment';

it('shows Invalid, "No responses" and no delta after an assessment without a tap', async () => {
  await launchApp({ url: '/assessment', sessions: [buildAssessmentSession({ daysAgo: 8 })] });

  await playAssessment({ signal: () => null, interference: () => null, tracking: () => [] });

  expect(screen.getByText('Invalid')).toBeOnTheScreen();
  expect(screen.getByText('No responses')).toBeOnTheScreen();
  expect(screen.queryByText(/About the same|^Up |^Down |last time/)).toBeNull();
});
