import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PracticeScreen(): ReactNode {
  return <Screen header={<ScreenHeader action="close" title="PracticeScreen" />}>{null}</Screen>;
}
