import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

/** The large title of a tab, with an optional `caption` above it. */
export function TabHeader({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View style={styles.header}>
      {caption !== undefined && (
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.25}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 20, paddingTop: spacing.md, paddingBottom: spacing.sm },
  caption: { fontSize: 13, lineHeight: 17 },
});
