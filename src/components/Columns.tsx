import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

/** Lays out its children at equal widths, or stacks them at large text sizes. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.container}>{children}</View>;

  return (
    <View style={[styles.container, styles.row]}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
