import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatAccuracy } from '@/components/practice/formatAccuracy';
import { LEVEL_DOWN_PERCENT, LEVEL_UP_PERCENT } from '@/components/practice/levelText';
import { getLevelTrend } from '@/domain/practice/outcome';
import type { DrillProgress } from '@/domain/practice/progress';
import { MAX_LEVEL } from '@/domain/practice/records';
import type { ColorName } from '@/theme/themes';

interface LevelHint {
  icon: IconName;
  color: ColorName;
  title: string;
  rule: string;
}

function getLevelHint(level: number, lastAccuracy: number | undefined): LevelHint {
  const trend = lastAccuracy === undefined ? 'stable' : getLevelTrend(level, lastAccuracy);
  if (trend === 'levelDownPending') {
    const title = `Reach ${LEVEL_DOWN_PERCENT} to keep this level`;
    const rule = `Twice under ${LEVEL_DOWN_PERCENT} lowers it.`;
    return { icon: 'trending-down', color: 'warning', title, rule };
  }
  if (level === MAX_LEVEL) {
    const rule = `${LEVEL_DOWN_PERCENT} or more keeps you here.`;
    return { icon: 'star', color: 'star', title: 'This is the highest level', rule };
  }
  const rule = `Reach ${LEVEL_UP_PERCENT} twice in a row.`;
  return trend === 'levelUpPending'
    ? { icon: 'trending-up', color: 'success', title: 'One more good run to level up', rule }
    : { icon: 'trending-up', color: 'primary', title: 'Two good runs to level up', rule };
}

/** Says what the next level change needs. */
export function NextLevelCard({ progress }: { progress: DrillProgress }): ReactNode {
  const lastAccuracy = progress.recentAccuracies.at(-1);
  const { icon, color, title, rule } = getLevelHint(progress.level, lastAccuracy);
  const subtitle =
    lastAccuracy === undefined ? rule : `Last run ${formatAccuracy(lastAccuracy)}. ${rule}`;

  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} color={color} />} title={title} subtitle={subtitle} />
    </ListCard>
  );
}
