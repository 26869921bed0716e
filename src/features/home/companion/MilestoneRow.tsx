import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { CLARITY_PER_MILESTONE, type Milestone } from '@/domain/companion';

function getMilestoneTitle({ id, requiredCount }: Milestone): string {
  switch (id) {
    case 'firstAssessment':
      return 'First test';
    case 'dailyChallenges':
      return `${requiredCount} daily challenges`;
    case 'focusHours':
      return `${requiredCount} focus hours`;
  }
}

export function MilestoneRow({ milestone }: { milestone: Milestone }): ReactNode {
  const { count, requiredCount, isReached } = milestone;
  const title = getMilestoneTitle(milestone);
  const status = isReached ? `+${CLARITY_PER_MILESTONE}` : `${count} of ${requiredCount}`;

  return (
    <View accessible aria-label={`${title}: ${isReached ? `reached, ${status}` : status}`}>
      <ListRow
        title={title}
        leading={
          <Icon
            name={isReached ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isReached ? 'success' : 'textSecondary'}
          />
        }
        trailing={
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        }
      />
    </View>
  );
}
