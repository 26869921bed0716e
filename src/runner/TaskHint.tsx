import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

/** Text inside a task grows only this much, because the stimuli around it do not scale. */
export const MAX_TASK_FONT_SCALE = 1.3;

interface TaskHintProps {
  /** Distance from the bottom of the task's area. */
  bottom?: number;
  children: string;
}

export function TaskHint({ bottom = spacing.xl, children }: TaskHintProps): ReactNode {
  return (
    <Text
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}
      style={[styles.hint, { bottom }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: spacing.sm, right: spacing.sm, fontSize: 15 },
});
