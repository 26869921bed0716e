import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from '@/components/Text';

/** The current value of a setting, at the end of its row. */
export function RowValue({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}
