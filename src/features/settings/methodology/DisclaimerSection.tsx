import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const DISCLAIMERS = [
  { title: 'Not an age', subtitle: 'It describes five minutes on one day.' },
  {
    title: 'Not a percentile or a ranking',
    subtitle: 'You’re never compared with other people or a population.',
  },
  {
    title: 'Not a diagnosis',
    subtitle:
      'It can’t detect or rule out any condition. If your attention worries you, talk to a health professional.',
  },
  {
    title: 'Not a promise',
    subtitle:
      'Fovea is for fun and self-practice. Getting better at these tasks may not carry over to daily life.',
  },
];

export function DisclaimerSection(): ReactNode {
  return (
    <Section title="What the index is not">
      <ListCard>
        {DISCLAIMERS.map((disclaimer) => (
          <ListRow
            key={disclaimer.title}
            leading={<Icon name="close-circle-outline" size={24} color="textSecondary" />}
            {...disclaimer}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.attribution}>
        The formulas were checked against part of the Self Regulation Ontology data (Eisenberg et
        al. 2019, CC BY 4.0). That study didn’t use or evaluate Fovea.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: spacing.xs },
});
