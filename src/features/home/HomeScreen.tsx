import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function HomeScreen(): ReactNode {
  return <Screen header={<ScreenHeader action="close" title="HomeScreen" />}>{null}</Screen>;
}
