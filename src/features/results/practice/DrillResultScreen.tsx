import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SessionOfKind } from '@/domain/session';

export function DrillResultScreen(_props: {
  session: SessionOfKind<'drill'>;
  isJustFinished: boolean;
}): ReactNode {
  return <Screen header={<ScreenHeader action="close" title="DrillResultScreen" />}>{null}</Screen>;
}
