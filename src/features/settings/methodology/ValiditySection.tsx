import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INVALID_REASON_RULES, INVALID_REASON_TITLES } from '@/components/content/assessment';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { INVALID_REASONS, type InvalidReason } from '@/domain/assessment/records';
import { spacing } from '@/theme/tokens';

import { Paragraph } from './Paragraph';

const REASON_ICONS: Record<InvalidReason, IconName> = {
  no_responses: 'remove-circle-outline',
  anticipatory_responses: 'flash-outline',
  pause_limit_exceeded: 'pause-outline',
  same_position: 'finger-print-outline',
};

export function ValiditySection(): ReactNode {
  return (
    <Section title="When a test doesn’t count">
      <ListCard>
        <View style={styles.introduction}>
          <Paragraph>
            Any one of these marks a test as invalid. It stays in your history, but is never
            compared and doesn’t use up your weekly re-test.
          </Paragraph>
        </View>
        {INVALID_REASONS.map((reason) => (
          <ListRow
            key={reason}
            leading={<IconTile icon={REASON_ICONS[reason]} color="warning" />}
            title={INVALID_REASON_TITLES[reason]}
            subtitle={INVALID_REASON_RULES[reason]}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
