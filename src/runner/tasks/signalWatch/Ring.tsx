import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

const RADIUS = 42.5;
const STROKE_WIDTH = 15;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A ring whose gap of `gapDegrees` ends at 3 o'clock. */
export function Ring({ size, gapDegrees }: { size: number; gapDegrees: number }): ReactNode {
  const { colors } = useTheme();
  const arcLength = CIRCUMFERENCE * (1 - gapDegrees / 360);

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle
        r={RADIUS}
        fill="none"
        stroke={colors.text}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={gapDegrees === 0 ? undefined : [arcLength, CIRCUMFERENCE]}
      />
    </Svg>
  );
}
