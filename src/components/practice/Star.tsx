import type { ReactNode } from 'react';

import { Icon } from '../Icon';

export function Star({ isEarned, size }: { isEarned: boolean; size: number }): ReactNode {
  return isEarned ? (
    <Icon name="star" size={size} color="star" />
  ) : (
    <Icon name="star-outline" size={size} color="textSecondary" />
  );
}
