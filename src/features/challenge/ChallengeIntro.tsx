import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { SignalWatchIllustration } from '@/runner/tasks/signalWatch/SignalWatchIllustration';
import { spacing } from '@/theme/tokens';

interface ChallengeIntroProps {
  title: string;
  /** A Badge that says how often the challenge can be played. */
  limitBadge: ReactNode;
  secondaryAction?: ReactNode;
  onStart: () => void;
}

export function ChallengeIntro({
  title,
  limitBadge,
  secondaryAction,
  onStart,
}: ChallengeIntroProps): ReactNode {
  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Start" icon="play" onPress={onStart} />
          {secondaryAction}
        </>
      }
    >
      <View aria-hidden>
        <SignalWatchIllustration />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          Tap anywhere for a closed ring. Ignore a ring with a gap. The gap narrows as you go.
        </Text>
        <View style={styles.badges}>
          <Badge label="20 seconds" icon="timer-outline" />
          {limitBadge}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl },
  text: { gap: spacing.sm, maxWidth: 330 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
