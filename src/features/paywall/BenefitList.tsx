import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  {
    icon: 'grid',
    color: 'primary',
    title: 'Seven more drills',
    detail: 'Ten levels each, with the rules in view',
  },
  {
    icon: 'repeat',
    color: 'responseControl',
    title: 'Daily circuits',
    detail: '2, 5 or 10 minutes, led by your latest result',
  },
  { icon: 'timer', color: 'tracking', title: 'Longer focus', detail: '45 and 90 minute sessions' },
] as const;

export function BenefitList(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, color, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
