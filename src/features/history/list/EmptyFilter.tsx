import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { FILTER_CONTENT, type HistoryFilter } from './historyFilters';

type KindFilter = Exclude<HistoryFilter, 'all'>;

const ACTIONS: Record<KindFilter, { icon: IconName; label: string; href: Href }> = {
  assessments: { icon: 'calendar', label: 'Take the test', href: '/assessment' },
  daily: { icon: 'flash', label: 'Play today’s', href: '/daily' },
  practice: { icon: 'grid', label: 'Pick a drill', href: '/practice' },
  focus: { icon: 'timer', label: 'Set up a session', href: '/focus' },
};

export function EmptyFilter({ filter }: { filter: KindFilter }): ReactNode {
  const { icon, label, href } = ACTIONS[filter];
  return (
    <View style={styles.container}>
      <IconTile icon={icon} />
      <Text color="textSecondary" align="center">
        {FILTER_CONTENT[filter].emptyMessage}
      </Text>
      <Button label={label} variant="secondary" isCompact onPress={() => router.navigate(href)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
