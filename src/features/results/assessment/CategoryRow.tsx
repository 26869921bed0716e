import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_CONTENT } from '@/components/content/categories';
import { Icon } from '@/components/Icon';
import { ScoreBar } from '@/components/scoring/ScoreBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Category } from '@/domain/category';
import type { AssessmentSession } from '@/domain/session';
import { spacing } from '@/theme/tokens';

interface CategoryRowProps {
  session: AssessmentSession;
  category: Category;
}

export function CategoryRow({ session, category }: CategoryRowProps): ReactNode {
  const { name, summary } = CATEGORY_CONTENT[category];
  const { id, result } = session;
  const score = result[category];

  return (
    <Touchable
      aria-label={`${name}: ${score}. ${summary}`}
      onPress={() =>
        router.navigate({ pathname: '/session/[id]/[category]', params: { id, category } })
      }
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="button" color={result.valid ? 'text' : 'textSecondary'} isTabular>
          {score}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <ScoreBar score={score} color={result.valid ? category : 'textSecondary'} />
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
