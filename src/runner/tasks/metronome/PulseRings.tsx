import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

/** The two rings around a lit disc, whose diameter is half of `size`. */
export function PulseRings({ size }: { size: number }): ReactNode {
  const stroke = useTheme().colors.consistency;
  const center = size / 2;
  const ringProps = { cx: center, cy: center, fill: 'none', stroke, strokeWidth: 2 };

  return (
    <Svg width={size} height={size}>
      <Circle {...ringProps} r={center * 0.75} opacity={0.5} />
      <Circle {...ringProps} r={center - 1} opacity={0.2} />
    </Svg>
  );
}
