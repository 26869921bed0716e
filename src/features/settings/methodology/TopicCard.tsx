import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

interface TopicCardProps {
  title: string;
  icon: IconName;
  color?: ColorName;
  children: ReactNode;
}

export function TopicCard({ title, icon, color, children }: TopicCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.7} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
