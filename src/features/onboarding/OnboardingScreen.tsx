import { Redirect, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Companion } from '@/components/companion/Companion';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { closeScreen } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { clamp } from '@/core/math';
import { useSettingsStore } from '@/state/StoresContext';
import { spacing } from '@/theme/tokens';

/** The height of everything but the companion, which takes the rest. */
const TEXT_AND_BUTTONS_HEIGHT = 500;
const MIN_COMPANION_SIZE = 72;

export function OnboardingScreen(): ReactNode {
  const onboarded = useSettingsStore((state) => state.settings.onboarded);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [destination, setDestination] = useState<Href | null>(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const spareHeight = height - insets.top - insets.bottom - TEXT_AND_BUTTONS_HEIGHT;
  const isShortScreen = spareHeight < MIN_COMPANION_SIZE;

  function finishOnboarding(href: Href): void {
    setDestination(href);
    void updateSettings({ onboarded: true });
  }

  // A link can open this screen after onboarding.
  useFocusEffect(
    useCallback(() => {
      if (onboarded && !destination) closeScreen();
    }, [onboarded, destination]),
  );

  if (onboarded) return destination && <Redirect href={destination} withAnchor />;
  return (
    <Screen
      isImmersive
      isCentered
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Try 20-second challenge" onPress={() => finishOnboarding('/challenge')} />
          <Button
            label="Start full test"
            variant="secondary"
            onPress={() => finishOnboarding('/assessment')}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Companion size={clamp(spareHeight, MIN_COMPANION_SIZE, 260)} clarity={70} />
        <Text role="heading" variant={isShortScreen ? 'subtitle' : 'display'} align="center">
          {'An honest look at\nyour attention'}
        </Text>
      </View>
      <View style={!isShortScreen && styles.statements}>
        <ListRow
          leading={<IconTile icon="timer-outline" />}
          title="Three tasks, about five minutes"
          subtitle="Every score is explained in plain words."
        />
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" color="responseControl" />}
          title="Stays on this phone"
          subtitle="No account, no ads, no analytics."
        />
        <ListRow
          leading={<IconTile icon="information-circle-outline" color="warning" />}
          title="For fun and self-practice"
          subtitle="Your index is not an age, a percentile, a ranking, a comparison with others or a diagnosis."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  hero: { alignItems: 'center' },
  statements: { paddingHorizontal: spacing.sm },
});
