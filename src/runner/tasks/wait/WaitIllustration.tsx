import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

import { DashedRing } from './DashedRing';
import { UnlitCore } from './UnlitCore';
import { Light } from '../Light';

const CORE_SIZE = 42;
const SIZE = CORE_SIZE * 3;

export function WaitIllustration(): ReactNode {
  return (
    <View style={styles.row}>
      <View>
        <View style={styles.picture}>
          <UnlitCore size={CORE_SIZE} />
          <DashedRing size={CORE_SIZE * 2} />
        </View>
        <Text variant="label" align="center" allowFontScaling={false}>
          Wait
        </Text>
      </View>
      <View>
        <Light color="responseControl" size={SIZE} />
        <Text variant="label" align="center" allowFontScaling={false}>
          Tap
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picture: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
