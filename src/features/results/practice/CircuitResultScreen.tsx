import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SessionOfKind } from '@/domain/session';

export function CircuitResultScreen(_props: {
  session: SessionOfKind<'circuit'>;
  isJustFinished: boolean;
}): ReactNode {
  return (
    <Screen header={<ScreenHeader action="close" title="CircuitResultScreen" />}>{null}</Screen>
  );
}
