import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';

/** The shape leaves room for a ring around the dot. */
export const SHAPE_TO_DOT_RATIO = 1.5;

export type DotAppearance = 'plain' | 'marked' | 'correct' | 'incorrect' | 'missed';

const APPEARANCES: Record<DotAppearance, { color: ColorName; hasRing: boolean; glyph?: string }> = {
  plain: { color: 'text', hasRing: false },
  marked: { color: 'tracking', hasRing: true },
  correct: { color: 'success', hasRing: true, glyph: 'M -8 1 l 5 5 l 11 -12' },
  incorrect: { color: 'error', hasRing: false, glyph: 'M -7 -7 l 14 14 m 0 -14 l -14 14' },
  missed: { color: 'warning', hasRing: true },
};

interface DotShapeProps {
  appearance: DotAppearance;
  /** Includes the room for the ring. */
  size: number;
}

export function DotShape({ appearance, size }: DotShapeProps): ReactNode {
  const { colors } = useTheme();
  const { color, hasRing, glyph } = APPEARANCES[appearance];

  return (
    <Svg width={size} height={size} viewBox="-30 -30 60 60">
      <Circle r={20} fill={colors[color]} />
      {hasRing && <Circle r={27.5} fill="none" stroke={colors[color]} strokeWidth={3.5} />}
      {glyph !== undefined && (
        <Path
          d={glyph}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
