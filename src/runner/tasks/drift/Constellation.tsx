import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Point } from '@/core/math';
import { useTheme } from '@/theme/ThemeContext';

import { SuccessMark } from '../SuccessMark';

/** Stays clear of the light at its widest inward drift. */
const SIZE = 132;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const ORIGIN: Point = { x: 0, y: 0 };

/** One for each target of a drill. */
const STARS: readonly Point[] = [
  { x: 19, y: -13 },
  { x: 29, y: 12 },
  { x: 4, y: 31 },
  { x: -27, y: 22 },
  { x: -38, y: -9 },
  { x: -20, y: -40 },
  { x: 14, y: -48 },
  { x: 46, y: -29 },
  { x: 58, y: 6 },
  { x: 41, y: 43 },
];

interface ConstellationProps {
  starIndexes: SharedValue<number[]>;
  rotationDegrees: number;
}

/** Grows from the centre of the orbit by one star for each hit. */
export function Constellation({ starIndexes, rotationDegrees }: ConstellationProps): ReactNode {
  const { sustained, text, textSecondary } = useTheme().colors;

  return (
    <View style={[styles.frame, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Circle r={3} fill={textSecondary} />
      </Svg>
      {STARS.map(({ x, y }, index) => {
        const from = STARS[index - 1] ?? ORIGIN;
        return (
          <SuccessMark key={index} index={index} shownIndexes={starIndexes}>
            <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
              <Line x1={from.x} y1={from.y} x2={x} y2={y} stroke={sustained} opacity={0.35} />
              <Circle cx={x} cy={y} r={6} fill={sustained} opacity={0.25} />
              <Circle cx={x} cy={y} r={2.25} fill={text} />
            </Svg>
          </SuccessMark>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
