import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface OperationCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export function OperationCard({
  icon,
  title,
  description,
  children,
}: OperationCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
