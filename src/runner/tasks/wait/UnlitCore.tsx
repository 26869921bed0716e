import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

/** The light while it is off. */
export function UnlitCore({ size }: { size: number }): ReactNode {
  const { surface, border } = useTheme().colors;
  return (
    <View
      style={[
        styles.core,
        { width: size, height: size, backgroundColor: surface, borderColor: border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  core: { position: 'absolute', borderWidth: 1, borderRadius: radii.full },
});
