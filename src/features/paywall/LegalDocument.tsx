import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

export interface LegalSection {
  title: string;
  paragraphs: readonly string[];
}

interface LegalDocumentProps {
  title: string;
  sections: readonly LegalSection[];
}

export function LegalDocument({ title, sections }: LegalDocumentProps): ReactNode {
  return (
    <Screen header={<ScreenHeader action="back" title={title} />}>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <Card style={styles.card}>
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
