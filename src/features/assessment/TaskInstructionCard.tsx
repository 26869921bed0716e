import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DRILL_CONTENT } from '@/components/content/drills';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { AssessmentTaskId } from '@/domain/assessment/parameters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { InterferenceIllustration } from '@/runner/tasks/interference/InterferenceIllustration';
import { TASKS } from '@/runner/tasks/registry';
import { SignalWatchIllustration } from '@/runner/tasks/signalWatch/SignalWatchIllustration';
import { TrackingIllustration } from '@/runner/tasks/tracking/TrackingIllustration';
import { spacing } from '@/theme/tokens';

const THUMBNAILS: Record<AssessmentTaskId, ReactNode> = {
  signal: <SignalWatchIllustration isCompact />,
  interference: <InterferenceIllustration isCompact />,
  tracking: <TrackingIllustration isCompact />,
};

interface TaskInstructionCardProps {
  taskId: AssessmentTaskId;
  onStartTutorial: () => void;
}

export function TaskInstructionCard({
  taskId,
  onStartTutorial,
}: TaskInstructionCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { name } = DRILL_CONTENT[taskId];

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <View aria-hidden style={styles.thumbnail}>
        {THUMBNAILS[taskId]}
      </View>
      <View style={!isLargeText && styles.text}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {TASKS[taskId].description}
        </Text>
        <TextButton
          label="Try it"
          accessibilityLabel={`Try it: ${name}`}
          onPress={onStartTutorial}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: 20 },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 104, alignItems: 'center' },
  text: { flex: 1 },
  description: { fontSize: 14, lineHeight: 20 },
  button: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
