import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/core/array';
import { STAR_LEVELS } from '@/domain/practice/progress';
import { MAX_LEVEL } from '@/domain/practice/records';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Star } from './Star';

/** One segment for each level, filled up to `level`, with each star under its level. */
export function LevelTrack({ level, stars }: { level: number; stars: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={`Level ${level} of ${MAX_LEVEL}, ${stars} of ${STAR_LEVELS.length} stars`}
      style={styles.track}
    >
      {createRange(MAX_LEVEL).map((index) => {
        const backgroundColor = index < level ? colors.primary : colors.surfaceVariant;
        const starIndex = STAR_LEVELS.indexOf(index + 1);
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.segment, { backgroundColor }]} />
            {starIndex >= 0 && <Star isEarned={starIndex < stars} size={15} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  segment: { alignSelf: 'stretch', height: 8, borderRadius: radii.full },
});
