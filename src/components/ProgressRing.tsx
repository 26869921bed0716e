import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import { gradients } from '@/theme/tokens';

import { useFillAnimation } from './useFillAnimation';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Top and bottom colours. */
  gradient?: readonly [string, string];
  /** Centred in the ring. It is the ring's text equivalent. */
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  gradient = gradients.ring,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { fill, opacity } = useFillAnimation(progress);

  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const halfTurn = `a ${radius} ${radius} 0 0 1 0`;
  const circlePath = `M ${size / 2} ${strokeWidth / 2} ${halfTurn} ${2 * radius} ${halfTurn} ${-2 * radius}`;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fill.get()),
    strokeOpacity: opacity.get(),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Path d={circlePath} fill="none" stroke={colors.surfaceVariant} strokeWidth={strokeWidth} />
        <AnimatedPath
          d={circlePath}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
