import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Companion } from '@/components/companion/Companion';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompanionProgress } from '@/hooks/useCompanionProgress';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** The share of `size`, on each side, that holds only the halo and may overlap its neighbours. */
const HALO_INSET_RATIO = 0.13;

interface CompanionButtonProps {
  size: number;
  reactionCount: number;
  hasCaption?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The companion on Home. It opens the companion's detail screen. */
export function CompanionButton({
  size,
  reactionCount,
  hasCaption = false,
  style,
}: CompanionButtonProps): ReactNode {
  const { clarity, reachedMilestoneCount } = useCompanionProgress();
  const captionAlign = useIsLargeText() ? 'left' : 'right';

  return (
    <Touchable
      aria-label={`Your light, ${clarity}% clear`}
      onPress={() => router.navigate('/companion')}
      style={style}
    >
      <View style={[styles.artwork, { margin: -size * HALO_INSET_RATIO }]}>
        <Companion
          size={size}
          clarity={clarity}
          milestoneCount={reachedMilestoneCount}
          reactionCount={reactionCount}
        />
      </View>
      {hasCaption && (
        <View>
          <Text variant="caption" color="textSecondary" align={captionAlign}>
            Your light
          </Text>
          <Text variant="label" align={captionAlign}>{`${clarity}% clear`}</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: 'center', pointerEvents: 'none' },
});
