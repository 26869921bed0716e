import { area, line } from 'd3-shape';
import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { Point } from '@/core/math';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { fontFamilies } from '@/theme/typography';

import {
  getScoreY,
  getSmoothingWindowSize,
  PLOT_HEIGHT,
  smoothPoints,
  type ChartPoint,
} from './chartGeometry';

const createLinePath = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
);
const createAreaPath = area<Point>(
  ({ x }) => x,
  getScoreY(0),
  ({ y }) => y,
);

/** Above this height, a label over a point would leave the plot. */
const MIN_LABELLED_Y = getScoreY(88);

interface ChartSeriesProps {
  points: readonly ChartPoint[];
  color: ColorName;
}

/** The line through `points`. It is memoized, so that scrubbing redraws only the cursor. */
export const ChartSeries = memo(function ChartSeries({
  points,
  color,
}: ChartSeriesProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const stroke = colors[color];
  const windowSize = getSmoothingWindowSize(points.length);
  const linePoints = windowSize === null ? points : smoothPoints(points, windowSize);
  const firstV1Point = points.find((point) => point.isV1);

  return (
    <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={stroke} stopOpacity={0.22} />
          <Stop offset="1" stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(linePoints) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={createLinePath(linePoints) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {windowSize === null ? (
        points.map(({ x, y, isV1 }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.75}
            fill={isV1 ? colors.surface : stroke}
            stroke={stroke}
            strokeWidth={2}
          />
        ))
      ) : (
        <Path
          d={createLinePath(points) ?? ''}
          fill="none"
          stroke={stroke}
          strokeOpacity={0.3}
          strokeLinejoin="round"
        />
      )}
      {firstV1Point && (
        <Text
          x={firstV1Point.x}
          y={firstV1Point.y + (firstV1Point.y < MIN_LABELLED_Y ? 22 : -14)}
          textAnchor="middle"
          fill={colors.textSecondary}
          fontFamily={fontFamilies.medium}
          fontSize={11}
        >
          v1
        </Text>
      )}
    </Svg>
  );
});
