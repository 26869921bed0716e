import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';

/** Replaces a chart of reaction times. `message` says what the score needs. */
export function TooFewResponsesNotice({ message }: { message: string }): ReactNode {
  return (
    <Notice
      tone="neutral"
      icon="analytics-outline"
      title="Too few responses to chart"
      message={message}
    />
  );
}
