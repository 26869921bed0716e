import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_CONTENT } from '@/components/content/categories';
import { DRILL_CONTENT } from '@/components/content/drills';
import { formatLockedLabel } from '@/components/content/plans';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { DrillIcon } from '@/components/practice/DrillIcon';
import { openPractice } from '@/components/practice/practiceNavigation';
import { Star } from '@/components/practice/Star';
import { Text } from '@/components/Text';
import { DRILL_CATEGORIES } from '@/domain/practice/catalog';
import { STAR_LEVELS, type DrillProgress } from '@/domain/practice/progress';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface DrillRowProps {
  progress: DrillProgress;
  isLocked: boolean;
}

export function DrillRow({ progress, isLocked }: DrillRowProps): ReactNode {
  const { drillId, level, stars } = progress;
  const isLargeText = useIsLargeText();
  const { name } = DRILL_CONTENT[drillId];
  const categoryName = CATEGORY_CONTENT[DRILL_CATEGORIES[drillId]].name;
  const label = `${name}, ${categoryName}, level ${level}, ${stars} of ${STAR_LEVELS.length} stars`;

  return (
    <ListRow
      leading={<DrillIcon drillId={drillId} />}
      title={name}
      subtitle={categoryName}
      accessibilityLabel={formatLockedLabel(label, isLocked)}
      onPress={() => openPractice(`/drill/${drillId}`, isLocked)}
      trailing={
        <View style={!isLargeText && styles.progress}>
          <Text variant="labelSmall" color="textSecondary">
            {`Level ${level}`}
          </Text>
          <View style={styles.stars}>
            {STAR_LEVELS.map((starLevel, index) => (
              <Star key={starLevel} isEarned={index < stars} size={14} />
            ))}
          </View>
        </View>
      }
      accessory={
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="textSecondary" />
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'flex-end' },
  stars: { flexDirection: 'row', gap: 1 },
});
