import type { ReactNode } from 'react';

import { DRILL_CATEGORIES } from '@/domain/practice/catalog';
import type { DrillId } from '@/domain/practice/records';

import { DRILL_CONTENT } from '../content/drills';
import { IconTile } from '../IconTile';

export function DrillIcon({ drillId }: { drillId: DrillId }): ReactNode {
  return <IconTile icon={DRILL_CONTENT[drillId].icon} color={DRILL_CATEGORIES[drillId]} />;
}
