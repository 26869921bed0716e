import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

import { BAND_OPACITY } from './Marker';
import { PLOT_HEIGHT, type TimeAxis } from './timeAxis';

const DOT_RADIUS = 2.75;
/** Keeps the first and last dots inside the panel. */
const SIDE_INSET_PERCENT = 2;

interface ScatterPanelProps {
  axis: TimeAxis;
  /** Drawn left to right. */
  responseTimesMs: readonly number[];
  /** Where the dashed line is drawn: the mean or the median. */
  centerMs: number;
  /** The edges of the shaded band, in either order. */
  bandMs: readonly [number, number];
  color: ColorName;
  /** The label under the panel. */
  children: ReactNode;
}

export function ScatterPanel({
  axis: { ticksMs, getY },
  responseTimesMs,
  centerMs,
  bandMs,
  color,
  children,
}: ScatterPanelProps): ReactNode {
  const { colors } = useTheme();
  const bandTop = getY(Math.max(...bandMs));
  const bandHeight = getY(Math.min(...bandMs)) - bandTop;
  const centerY = getY(centerMs);
  const stepPercent = (100 - 2 * SIDE_INSET_PERCENT) / responseTimesMs.length;

  return (
    <View style={styles.panel}>
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
        {ticksMs.map(getY).map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
        ))}
        <Rect
          y={bandTop}
          width="100%"
          height={bandHeight}
          fill={colors[color]}
          fillOpacity={BAND_OPACITY}
        />
        <Line
          x1={0}
          x2="100%"
          y1={centerY}
          y2={centerY}
          stroke={colors.text}
          strokeDasharray={[4, 3]}
        />
        {responseTimesMs.map((responseMs, index) => (
          <Circle
            key={index}
            cx={`${SIDE_INSET_PERCENT + (index + 0.5) * stepPercent}%`}
            cy={getY(responseMs)}
            r={DOT_RADIUS}
            fill={colors[color]}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
