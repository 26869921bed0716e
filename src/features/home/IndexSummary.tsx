import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { describeDelta } from '@/components/content/assessment';
import { CATEGORY_CONTENT } from '@/components/content/categories';
import { openSession } from '@/components/navigation';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AssessmentSession } from '@/domain/session';
import { spacing } from '@/theme/tokens';

/** The headline of the valid `assessment`. It opens the full result. */
export function IndexSummary({ assessment }: { assessment: AssessmentSession }): ReactNode {
  const { id, scaleVersion, result } = assessment;

  return (
    <Touchable onPress={() => openSession(id)} style={styles.summary}>
      <Text variant="overline" color="textSecondary">
        Attention Index
      </Text>
      <Text variant="scoreLarge">{result.index}</Text>
      <View style={styles.badges}>
        <Badge label={describeDelta(result)} />
        {result.familiarityFlag && <Badge label="May be familiarity" />}
        {scaleVersion === 'v1' && <Badge label="v1" />}
      </View>
      {result.strongest && (
        <View style={styles.strongest}>
          <Text variant="caption" color="textSecondary">
            Strongest
          </Text>
          <Text variant="label">{CATEGORY_CONTENT[result.strongest].name}</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, paddingTop: spacing.xs },
  badges: { alignItems: 'flex-start', gap: spacing.xs },
  strongest: { marginTop: 20 },
});
