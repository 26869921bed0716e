import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/TextButton';
import { spacing } from '@/theme/tokens';

export function MethodologyLink(): ReactNode {
  return (
    <TextButton
      label="How scoring works"
      onPress={() => router.navigate('/methodology')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', marginVertical: -spacing.sm },
});
