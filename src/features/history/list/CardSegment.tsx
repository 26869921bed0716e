import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { spacing } from '@/theme/tokens';

/** Exceeds the card's corner radius plus the reach of its shadow. */
const OVERFLOW_HEIGHT = 48;

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row of a card that spans several list items. The card overflows each edge that it shares with
 * a neighbour and is clipped there, so that adjacent segments show one outline and one shadow.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
      <Card style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
        {!isFirst && <Divider />}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', paddingHorizontal: spacing.lg },
  firstClip: { paddingTop: spacing.sm },
  lastClip: { paddingBottom: 20 },
  card: { paddingTop: 0, paddingBottom: 0 },
  openTop: { marginTop: -OVERFLOW_HEIGHT, paddingTop: OVERFLOW_HEIGHT },
  openBottom: { marginBottom: -OVERFLOW_HEIGHT, paddingBottom: OVERFLOW_HEIGHT },
});
