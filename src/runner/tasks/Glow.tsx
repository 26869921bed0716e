import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

/** Distances from the centre at which the bell-shaped falloff is sampled. */
const STOP_OFFSETS = [0, 0.2, 0.4, 0.6, 0.7, 0.8, 0.9, 1];

interface GlowProps {
  color: ColorName;
  width: number;
  height?: number;
  /** At the centre. */
  opacity: number;
}

/** A soft ellipse of light, centred in a parent that centres its children. */
export function Glow({ color, width, height = width, opacity }: GlowProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const radiusX = width / 2;
  const radiusY = height / 2;

  return (
    <Svg width={width} height={height} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          {STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors[color]}
              stopOpacity={opacity * (1 - offset ** 2) ** 3}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse cx={radiusX} cy={radiusY} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute' },
});
