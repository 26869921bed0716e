import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface IntroHeadingProps {
  title: string;
  subtitle: string;
}

export function IntroHeading({ title, subtitle }: IntroHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
