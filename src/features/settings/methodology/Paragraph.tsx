import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';

export function Paragraph({ children }: PropsWithChildren): ReactNode {
  return (
    <Text color="textSecondary" style={styles.paragraph}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { fontSize: 15, lineHeight: 22 },
});
