import { screen } from '@testing-library/react-native';

import { launchApp } from '../app';
import { buildAssessmentSession } from '../builders';
import { INDEX_65_STRATEGY, playAssessment } from '../participant/assessment';

it('labels an index of 65 after 62 "About the same"', async () => {
  const sessions = [buildAssessmentSession({ index: 62, daysAgo: 8 })];
  await launchApp({ url: '/assessment', sessions });

  await playAssessment(INDEX_65_STRATEGY);

  expect(screen.getByLabelText(/^Attention Index: 65/)).toBeOnTheScreen();
  expect(screen.getByText('About the same')).toBeOnTheScreen();
});
