import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CATEGORY_CONTENT } from '@/components/content/categories';
import { IconTile } from '@/components/IconTile';
import { ScoreBar } from '@/components/scoring/ScoreBar';
import { Text } from '@/components/Text';
import type { Category } from '@/domain/category';
import type { AssessmentSession } from '@/domain/session';
import { spacing } from '@/theme/tokens';

interface CategoryScoreCardProps {
  session: AssessmentSession;
  category: Category;
}

export function CategoryScoreCard({ session, category }: CategoryScoreCardProps): ReactNode {
  const { icon, explanation } = CATEGORY_CONTENT[category];
  const { result, scaleVersion } = session;
  const score = result[category];
  const color = result.valid ? category : 'textSecondary';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} />
        <View accessible aria-label={`${score} of 100`} style={styles.score}>
          <Text variant="score" color={result.valid ? 'text' : 'textSecondary'}>
            {score}
          </Text>
          <Text variant="badge" color="textSecondary">
            of 100
          </Text>
        </View>
        {scaleVersion === 'v1' && <Badge label="v1" />}
        {!result.valid && <Badge label="Invalid test" tone="warning" />}
      </View>
      <ScoreBar score={score} color={color} />
      <Text variant="bodySmall" color="textSecondary" style={styles.explanation}>
        {explanation}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  score: { flexGrow: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  explanation: { marginTop: 2 },
});
