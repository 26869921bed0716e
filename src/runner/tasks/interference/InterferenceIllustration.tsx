import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { ArrowRow } from './ArrowRow';

export function InterferenceIllustration({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactNode {
  return (
    <View style={styles.illustration}>
      <ArrowRow stimulusType="incongruent" direction="right" width={isCompact ? 104 : 270} />
      {!isCompact && (
        <>
          <Icon name="caret-up" size={18} color="primary" />
          <Text variant="label" allowFontScaling={false}>
            Tap Right
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
