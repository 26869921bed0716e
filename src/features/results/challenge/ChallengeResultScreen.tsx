import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SessionOfKind } from '@/domain/session';

export function ChallengeResultScreen(_props: {
  session: SessionOfKind<'daily' | 'practice_challenge'>;
}): ReactNode {
  return (
    <Screen header={<ScreenHeader action="close" title="ChallengeResultScreen" />}>{null}</Screen>
  );
}
