import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CATEGORY_CONTENT } from '@/components/content/categories';
import { Text } from '@/components/Text';
import type { Category } from '@/domain/category';

interface CategoryHighlightProps {
  title: string;
  category: Category;
}

export function CategoryHighlight({ title, category }: CategoryHighlightProps): ReactNode {
  const { name } = CATEGORY_CONTENT[category];
  return (
    <Card accessible aria-label={`${title}: ${name}`} style={styles.card}>
      <Text variant="overline" color={category} style={styles.title}>
        {title}
      </Text>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 11 },
  title: { fontSize: 11, letterSpacing: 0.7 },
  name: { marginTop: 2, fontSize: 14, lineHeight: 19 },
});
