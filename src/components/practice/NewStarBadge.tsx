import type { ReactNode } from 'react';

import { getItemAt } from '@/core/array';

import { Badge } from '../Badge';

const STAR_NAMES = ['First star', 'Second star', 'Third star'];

/** `stars` includes the new one. */
export function NewStarBadge({ stars }: { stars: number }): ReactNode {
  return <Badge icon="star" tone="warning" label={getItemAt(STAR_NAMES, stars - 1)} />;
}
