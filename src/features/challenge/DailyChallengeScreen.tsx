import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function DailyChallengeScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader action="close" title="DailyChallengeScreen" />}>{null}</Screen>
  );
}
