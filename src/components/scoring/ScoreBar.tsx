import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

import { useFillAnimation } from '../useFillAnimation';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_HEIGHT = 6;

/** A decorative bar for a `score` from 0 to 100. Show the number beside it. */
export function ScoreBar({ score, color }: { score: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const { fill, opacity } = useFillAnimation(score / 100);
  const animatedProps = useAnimatedProps(() => ({
    width: `${(fill.get() * 100).toFixed(2)}%`,
    fillOpacity: opacity.get(),
  }));

  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceVariant} />
      <AnimatedRect
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={colors[color]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
