import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

export const BAND_OPACITY = 0.14;

/** Drawn in a 24-unit square. Outcomes differ by shape, so no chart relies on colour alone. */
const SHAPES = {
  dot: <Circle cx={12} cy={12} r={9} />,
  smallDot: <Circle cx={12} cy={12} r={4.5} />,
  hollowDot: <Circle cx={12} cy={12} r={9} fill="none" />,
  cross: <Path d="M7 7l10 10M17 7L7 17" strokeWidth={2.5} />,
  gappedRing: <Path d="M20.7 9.7A9 9 0 1 1 14.3 3.3" fill="none" strokeWidth={3} />,
  bar: <Rect x={8} y={2} width={8} height={20} rx={3} />,
  shortBar: <Rect x={8} y={15} width={8} height={4} rx={2} />,
  dashedLine: <Path d="M2 12h6M16 12h6" />,
  band: <Rect y={3} width={24} height={18} rx={4} stroke="none" fillOpacity={BAND_OPACITY * 2} />,
};

export interface MarkerStyle {
  shape: keyof typeof SHAPES;
  color: ColorName;
}

export function Marker({ shape, color, size }: MarkerStyle & { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G fill={colors[color]} stroke={colors[color]} strokeWidth={2} strokeLinecap="round">
        {SHAPES[shape]}
      </G>
    </Svg>
  );
}
