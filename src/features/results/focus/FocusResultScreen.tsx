import type { ReactNode } from 'react';

import type { FocusSession } from '@/domain/focus/session';

import { FocusDetailScreen } from './FocusDetailScreen';
import { FocusFinishedScreen } from './FocusFinishedScreen';

interface FocusResultScreenProps {
  session: FocusSession;
  isJustFinished: boolean;
}

export function FocusResultScreen({ session, isJustFinished }: FocusResultScreenProps): ReactNode {
  if (isJustFinished) return <FocusFinishedScreen session={session} />;
  return <FocusDetailScreen session={session} />;
}
