import Constants from 'expo-constants';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { RowValue } from './RowValue';

const LINKS: { title: string; icon: IconName; href: Href }[] = [
  { title: 'Methodology', icon: 'book-outline', href: '/methodology' },
  { title: 'Privacy', icon: 'shield-checkmark-outline', href: '/privacy' },
  { title: 'Terms', icon: 'document-text-outline', href: '/terms' },
];

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <ListCard>
        {LINKS.map(({ title, icon, href }) => (
          <ListRow
            key={title}
            title={title}
            leading={<Icon name={icon} color="primary" />}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
        <ListRow
          title="Version"
          leading={<Icon name="information-circle-outline" color="primary" />}
          trailing={<RowValue>{Constants.expoConfig?.version}</RowValue>}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center" style={styles.statement}>
        Your sessions and settings are stored on this phone. Fovea has no account, no ads and no
        analytics.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  statement: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
