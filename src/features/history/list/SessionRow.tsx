import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { openSession } from '@/components/navigation';
import { Text } from '@/components/Text';
import { isAssessmentSession } from '@/domain/assessment/comparison';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { CardSegment } from './CardSegment';
import type { SessionItem } from './historyItems';
import { summarizeSession } from './sessionSummary';

export function SessionRow({ item }: { item: SessionItem }): ReactNode {
  const { session, isFirstOfGroup, isLastOfGroup } = item;
  const isLargeText = useIsLargeText();
  const isValueStacked = useIsNarrowWindow() && !isLargeText;
  const { formatTime } = useDateFormatter();
  const { icon, iconColor, title, subtitle, value } = summarizeSession(
    session,
    formatTime(session.startedAt),
  );
  const isInvalid = isAssessmentSession(session) && !session.result.valid;
  const isV1 = session.scaleVersion === 'v1';
  const textColor = isInvalid ? 'textSecondary' : 'text';
  const labelParts = [title, value, isV1 && 'v1', isInvalid && 'Invalid', subtitle];

  return (
    <CardSegment isFirst={isFirstOfGroup} isLast={isLastOfGroup}>
      <ListRow
        leading={<IconTile icon={icon} color={isInvalid ? 'textSecondary' : iconColor} />}
        title={title}
        titleColor={textColor}
        subtitle={subtitle}
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => openSession(session.id)}
        trailing={
          <View
            testID="session-value"
            style={isValueStacked ? styles.trailingColumn : styles.trailingRow}
          >
            {isV1 && <Badge label="v1" />}
            {isInvalid && <Badge label="Invalid" tone="warning" />}
            <Text variant="button" color={textColor} style={styles.value}>
              {value}
            </Text>
          </View>
        }
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  trailingColumn: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  trailingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { fontFamily: fontFamilies.extraBold },
});
