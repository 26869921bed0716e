import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/themes';
import { radii } from '@/theme/tokens';

import { Glow } from './Glow';

const CORE_TO_GLOW_RATIO = 1 / 3;

/** A white core in a glow of `color`. `size` includes the glow. */
export function Light({ color, size }: { color: ColorName; size: number }): ReactNode {
  const coreSize = size * CORE_TO_GLOW_RATIO;
  return (
    <View style={[styles.light, { width: size, height: size }]}>
      <Glow color={color} width={size} opacity={0.85} />
      <View style={[styles.core, { width: coreSize, height: coreSize }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  light: { alignItems: 'center', justifyContent: 'center' },
  core: { borderRadius: radii.full, backgroundColor: 'white' },
});
