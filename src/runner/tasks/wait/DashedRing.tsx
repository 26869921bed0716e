import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

const STROKE_WIDTH = 2;
const DASH_COUNT = 40;

/** Surrounds the light while a wait is running. */
export function DashedRing({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const dashPeriod = (2 * Math.PI * radius) / DASH_COUNT;

  return (
    <Svg width={size} height={size}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill="none"
        stroke={colors.responseControl}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[dashPeriod * 0.25, dashPeriod * 0.75]}
      />
    </Svg>
  );
}
