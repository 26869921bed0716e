import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRILL_CONTENT } from '@/components/content/drills';
import { Text } from '@/components/Text';
import type { DrillId } from '@/domain/practice/records';
import { TASKS } from '@/runner/tasks/registry';
import { spacing } from '@/theme/tokens';

interface DrillInstructionsProps {
  drillId: DrillId;
  overline?: string;
}

/** The illustration, name and rules of a drill. */
export function DrillInstructions({ drillId, overline }: DrillInstructionsProps): ReactNode {
  const { description, Illustration } = TASKS[drillId];

  return (
    <View style={styles.instructions}>
      <View aria-hidden style={styles.illustration}>
        <Illustration />
      </View>
      {overline !== undefined && (
        <Text variant="overline" color="primary" align="center">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="title" align="center">
        {DRILL_CONTENT[drillId].name}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: {
    flexGrow: 1,
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  illustration: { marginBottom: spacing.lg },
});
