import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SessionOfKind } from '@/domain/session';

export function AssessmentResultScreen(_props: {
  session: SessionOfKind<'assessment' | 'weekly'>;
}): ReactNode {
  return (
    <Screen header={<ScreenHeader action="close" title="AssessmentResultScreen" />}>{null}</Screen>
  );
}
