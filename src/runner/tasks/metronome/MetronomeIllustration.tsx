import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { Disc } from './Disc';
import { PulseRings } from './PulseRings';

const BEAT_SIZE = 60;
const LIT_FLAGS = [true, true, false, false];

export function MetronomeIllustration(): ReactNode {
  return (
    <View style={styles.row}>
      {LIT_FLAGS.map((isLit, index) => (
        <View key={index} style={styles.example}>
          <View style={styles.beat}>
            <View style={!isLit && styles.dimmed}>
              <PulseRings size={BEAT_SIZE} />
            </View>
            <Disc size={BEAT_SIZE / 2} isLit={isLit} />
          </View>
          <Text variant="label" allowFontScaling={false}>
            Tap
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  dimmed: { opacity: 0.3 },
  example: { alignItems: 'center', gap: spacing.md },
  beat: { width: BEAT_SIZE, height: BEAT_SIZE, alignItems: 'center', justifyContent: 'center' },
});
