import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DotShape } from './DotShape';

/** Top left corners, as shares of the illustration's size. */
const DOTS = [
  { x: 0.04, y: 0.08, appearance: 'marked' },
  { x: 0.42, y: 0.01, appearance: 'plain' },
  { x: 0.74, y: 0.15, appearance: 'plain' },
  { x: 0.22, y: 0.37, appearance: 'plain' },
  { x: 0.57, y: 0.45, appearance: 'marked' },
  { x: 0.02, y: 0.69, appearance: 'plain' },
  { x: 0.36, y: 0.76, appearance: 'marked' },
  { x: 0.76, y: 0.73, appearance: 'plain' },
] as const;

export function TrackingIllustration({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const size = isCompact ? 92 : 150;
  return (
    <View style={{ width: size, height: size }}>
      {DOTS.map(({ x, y, appearance }, index) => (
        <View key={index} style={[styles.dot, { left: x * size, top: y * size }]}>
          <DotShape appearance={appearance} size={size * 0.21} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute' },
});
