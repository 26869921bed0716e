import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { Marker, type MarkerStyle } from './Marker';

export interface LegendItem extends MarkerStyle {
  label: string;
}

interface ChartSectionProps {
  title: string;
  /** Replaces the chart for screen readers. */
  textEquivalent: string;
  legend: readonly LegendItem[];
  children: ReactNode;
}

export function ChartSection({
  title,
  textEquivalent,
  legend,
  children,
}: ChartSectionProps): ReactNode {
  return (
    <Section title={title}>
      <Card accessible role="img" aria-label={textEquivalent} style={styles.card}>
        {children}
        <Divider />
        <View style={styles.legend}>
          {legend.map(({ label, shape, color }) => (
            <View key={label} style={styles.legendItem}>
              <Marker shape={shape} color={color} size={14} />
              <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
});
