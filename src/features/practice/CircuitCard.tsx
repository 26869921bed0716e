import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { CIRCUIT_LENGTH_NAMES } from '@/components/content/drills';
import { formatLockedLabel } from '@/components/content/plans';
import { Icon } from '@/components/Icon';
import { getCircuitMinutes, getCircuitName } from '@/components/practice/circuitText';
import { openPractice } from '@/components/practice/practiceNavigation';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CIRCUIT_DRILL_COUNTS } from '@/domain/practice/circuit';
import type { CircuitLength } from '@/domain/practice/records';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

/** Below this window width at 100% text, a third of the row cannot hold a name and its lock. */
const FULL_CARD_WINDOW_WIDTH = 385;

interface CircuitCardProps {
  length: CircuitLength;
  isSuggested: boolean;
  isLocked: boolean;
}

export function CircuitCard({ length, isSuggested, isLocked }: CircuitCardProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const isNarrow = !isStacked && width < FULL_CARD_WINDOW_WIDTH * fontScale;

  const minutes = getCircuitMinutes(length);
  const caption = isSuggested ? 'Suggested' : `${CIRCUIT_DRILL_COUNTS[length]} drills`;
  const label = `${getCircuitName(length)}, ${minutes} minutes, ${caption}`;
  const lock = isLocked && <Icon name="lock-closed" size={14} color="textSecondary" />;
  const suggestedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <Touchable
      aria-label={formatLockedLabel(label, isLocked)}
      onPress={() => openPractice(`/circuit/${length}`, isLocked)}
    >
      <Card style={[styles.card, isNarrow && styles.narrowCard, isSuggested && suggestedStyle]}>
        <View style={styles.row}>
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
            {CIRCUIT_LENGTH_NAMES[length]}
          </Text>
          {!isNarrow && lock}
        </View>
        <View style={styles.row}>
          <View style={styles.duration}>
            <Text variant={isNarrow ? 'subtitle' : 'title'}>{minutes}</Text>
            <Text variant="badge" color="textSecondary">
              min
            </Text>
          </View>
          {isNarrow && lock}
        </View>
        <Text
          variant={isSuggested ? 'labelSmall' : 'caption'}
          color={isSuggested ? 'primary' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, borderWidth: 2, borderColor: 'transparent' },
  narrowCard: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexShrink: 1, fontSize: 14 },
  duration: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
