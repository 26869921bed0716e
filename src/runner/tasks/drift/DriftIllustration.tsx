import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii, spacing } from '@/theme/tokens';

import { Trail } from './Trail';
import { Light } from '../Light';

const RADIUS = 46;
const STROKE_WIDTH = 2;
const EXAMPLES = [
  { label: 'Watch', driftPt: 0 },
  { label: 'Tap', driftPt: 20 },
];

export function DriftIllustration(): ReactNode {
  const borderColor = applyOpacity(useTheme().colors.sustained, 0.45);

  return (
    <View style={styles.row}>
      {EXAMPLES.map(({ label, driftPt }) => (
        <View key={label} style={styles.example}>
          <View style={[styles.orbit, { borderColor }]}>
            <Trail radius={RADIUS} />
            <View style={{ transform: [{ translateY: -RADIUS - driftPt }] }}>
              <Light color="sustained" size={42} />
            </View>
          </View>
          <Text variant="label" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 48, paddingTop: spacing.md },
  example: { alignItems: 'center', gap: spacing.md },
  orbit: {
    width: 2 * RADIUS + STROKE_WIDTH,
    height: 2 * RADIUS + STROKE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: STROKE_WIDTH,
    borderRadius: radii.full,
    transform: [{ rotate: '45deg' }],
  },
});
