import type { ReactNode } from 'react';

import { Badge } from './Badge';

/** Marks a feature that is locked without Fovea Pro. */
export function ProBadge(): ReactNode {
  return <Badge icon="lock-closed" label="Pro" />;
}
