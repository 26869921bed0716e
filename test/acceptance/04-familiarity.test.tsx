import { screen } from '@testing-library/react-native';

import { launchApp } from '../app';
import { buildAssessmentSession } from '../builders';
import { INDEX_65_STRATEGY, playAssessment } from '../participant/assessment';

it('shows the familiarity note for a delta of 8 in the second weekly assessment', async () => {
  const sessions = [
    buildAssessmentSession({ index: 55, daysAgo: 16 }),
    buildAssessmentSession({ kind: 'weekly', index: 57, comparableIndex: 1, daysAgo: 8 }),
  ];
  await launchApp({ url: '/assessment', sessions });

  await playAssessment(INDEX_65_STRATEGY);

  expect(screen.getByText('Up 8 points')).toBeOnTheScreen();
  expect(screen.getByText('Some of this may be familiarity')).toBeOnTheScreen();
});
