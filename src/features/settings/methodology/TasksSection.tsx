import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DRILL_CONTENT } from '@/components/content/drills';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { InterferenceIllustration } from '@/runner/tasks/interference/InterferenceIllustration';
import { SignalWatchIllustration } from '@/runner/tasks/signalWatch/SignalWatchIllustration';
import { TrackingIllustration } from '@/runner/tasks/tracking/TrackingIllustration';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Paragraph } from './Paragraph';

const TASK_SUMMARIES = [
  {
    id: 'signal',
    Illustration: SignalWatchIllustration,
    description:
      '90 rings appear, about one a second. You tap the 63 closed ones and hold back on the 27 decoys, which have a gap.',
  },
  {
    id: 'interference',
    Illustration: InterferenceIllustration,
    description:
      '56 rows of arrows. You say which way the middle one points. In half the rows, its neighbours point the other way.',
  },
  {
    id: 'tracking',
    Illustration: TrackingIllustration,
    description:
      'Six rounds. Three of eight identical dots are marked, then they all move for eight seconds. You pick out the three.',
  },
] as const;

export function TasksSection(): ReactNode {
  const { colors } = useTheme();
  return (
    <Section title="The three tasks">
      {TASK_SUMMARIES.map(({ id, Illustration, description }) => (
        <Card key={id} style={styles.card}>
          <View aria-hidden style={[styles.illustration, { backgroundColor: colors.background }]}>
            <Illustration isCompact />
          </View>
          <Text role="heading" variant="heading">
            {DRILL_CONTENT[id].name}
          </Text>
          <Paragraph>{description}</Paragraph>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  illustration: {
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
  },
});
