import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii } from '@/theme/tokens';

/** Centred in a parent that centres its children. */
export function Disc({ size, isLit }: { size: number; isLit: boolean }): ReactNode {
  const { consistency, surface } = useTheme().colors;
  const backgroundColor = isLit ? consistency : surface;
  const borderColor = applyOpacity(consistency, isLit ? 1 : 0.3);

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor, borderColor }]} />
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', borderWidth: 2, borderRadius: radii.full },
});
