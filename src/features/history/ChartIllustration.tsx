import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

/** A decorative chart with one point and a dotted line ahead of it. */
export function ChartIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  const gradientId = useId();

  return (
    <Svg aria-hidden width={220} height={100}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={colors.primary} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M0 5H220M0 50H220M0 95H220" stroke={colors.border} />
      <Path
        d="M24 65L80 47L138 57L198 30"
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[2, 7]}
      />
      <Circle cx={24} cy={65} r={20} fill={`url(#${gradientId})`} />
      <Circle cx={24} cy={65} r={7} fill={isDark ? colors.text : colors.primary} />
    </Svg>
  );
}
