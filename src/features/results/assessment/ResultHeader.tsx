import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ASSESSMENT_NAMES } from '@/components/content/assessment';
import { Text } from '@/components/Text';
import type { AssessmentSession } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { spacing } from '@/theme/tokens';

export function ResultHeader({ session }: { session: AssessmentSession }): ReactNode {
  const { formatDateTime } = useDateFormatter();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {ASSESSMENT_NAMES[session.kind]}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatDateTime(session.startedAt)}
        </Text>
      </View>
      <View style={styles.badges}>
        {session.scaleVersion === 'v1' && <Badge label="v1" />}
        {session.result.valid ? (
          <Badge label="Valid" tone="success" icon="checkmark-circle" />
        ) : (
          <Badge label="Invalid" tone="warning" icon="alert-circle" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', gap: 6 },
});
