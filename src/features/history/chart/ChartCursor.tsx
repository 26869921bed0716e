import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

import { getScoreY, PLOT_HEIGHT, type ChartPoint } from './chartGeometry';

/** Marks the selected `point`. */
export function ChartCursor({ point, color }: { point: ChartPoint; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const { x, y, isV1 } = point;

  return (
    <Svg aria-hidden width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <Line x1={x} y1={y} x2={x} y2={getScoreY(0)} stroke={colors[color]} strokeOpacity={0.35} />
      <Circle cx={x} cy={y} r={12} fill={colors[color]} fillOpacity={0.18} />
      <Circle cx={x} cy={y} r={6.5} fill={colors[color]} />
      {isV1 && <Circle cx={x} cy={y} r={3.5} fill={colors.surface} />}
    </Svg>
  );
}
