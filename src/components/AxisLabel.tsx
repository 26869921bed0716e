import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export const AXIS_LABEL_HEIGHT = 16;

/** A plot has a fixed height, so its labels grow less than other text. */
const MAX_FONT_SCALE = 1.3;

export function AxisLabel({ children }: { children: string | number }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
});
