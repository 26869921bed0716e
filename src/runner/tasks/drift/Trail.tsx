import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

const STROKE_WIDTH = 5;

/** A quarter of an orbit of `radius` that brightens from 9 to 12 o'clock. */
export function Trail({ radius }: { radius: number }): ReactNode {
  const { sustained } = useTheme().colors;
  const gradientId = useId();
  const size = 2 * radius + STROKE_WIDTH;

  return (
    <Svg width={size} height={size} style={styles.trail}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset="0.1" stopColor={sustained} stopOpacity={0} />
          <Stop offset="1" stopColor={sustained} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M ${STROKE_WIDTH / 2} ${size / 2} a ${radius} ${radius} 0 0 1 ${radius} ${-radius}`}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  trail: { position: 'absolute' },
});
