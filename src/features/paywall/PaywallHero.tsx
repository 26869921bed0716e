import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '@/components/companion/Companion';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const MIN_COMPANION_SIZE = 56;

interface PaywallHeroProps {
  title: string;
  subtitle: string;
  maxCompanionSize: number;
}

/** The companion takes only the height that the rest of the screen leaves unused. */
export function PaywallHero({ title, subtitle, maxCompanionSize }: PaywallHeroProps): ReactNode {
  const [companionSize, setCompanionSize] = useState(0);

  return (
    <>
      <View
        onLayout={(event) => setCompanionSize(event.nativeEvent.layout.height)}
        style={[styles.spacer, { maxHeight: maxCompanionSize }]}
      >
        <View style={styles.companion}>
          {companionSize >= MIN_COMPANION_SIZE && <Companion size={companionSize} clarity={100} />}
        </View>
      </View>
      <View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the screen's gap, since the companion's halo already separates it.
  spacer: { flexGrow: 1, marginBottom: -spacing.md },
  companion: { position: 'absolute', inset: 0, alignItems: 'center' },
  subtitle: { fontSize: 14 },
});
