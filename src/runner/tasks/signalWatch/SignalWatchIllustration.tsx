import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

import { Ring } from './Ring';

export function SignalWatchIllustration({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const ringSize = isCompact ? 36 : 92;
  const exampleStyle = [styles.example, { gap: ringSize * 0.14 }];
  const textVariant = isCompact ? 'caption' : 'label';
  const textColor = isCompact ? 'textSecondary' : 'text';

  return (
    <View style={[styles.row, { gap: ringSize * 0.54 }]}>
      <View style={exampleStyle}>
        <Ring size={ringSize} gapDegrees={0} />
        <Text variant={textVariant} color={textColor} allowFontScaling={false}>
          Tap
        </Text>
      </View>
      <View style={exampleStyle}>
        <View style={styles.tilted}>
          <Ring size={ringSize} gapDegrees={60} />
        </View>
        <Text variant={textVariant} color={textColor} allowFontScaling={false}>
          Ignore
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  example: { alignItems: 'center' },
  tilted: { transform: [{ rotate: '-15deg' }] },
});
