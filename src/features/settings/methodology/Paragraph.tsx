import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from '@/components/Text';

export function Paragraph({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="bodySmall" color="textSecondary">
      {children}
    </Text>
  );
}
