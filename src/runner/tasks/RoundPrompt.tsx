import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

interface RoundPromptProps {
  roundLabel: string;
  prompt: string;
}

/** Ignores the system text size, because the task reserves a fixed height for it. */
export function RoundPrompt({ roundLabel, prompt }: RoundPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <Text variant="overline" color="textSecondary" allowFontScaling={false}>
        {roundLabel}
      </Text>
      <Text variant="subtitle" align="center" allowFontScaling={false}>
        {prompt}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center' },
});
