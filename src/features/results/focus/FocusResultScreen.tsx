import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SessionOfKind } from '@/domain/session';

export function FocusResultScreen(_props: {
  session: SessionOfKind<'focus'>;
  isJustFinished: boolean;
}): ReactNode {
  return <Screen header={<ScreenHeader action="close" title="FocusResultScreen" />}>{null}</Screen>;
}
