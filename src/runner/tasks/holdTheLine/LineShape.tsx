import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

export const LINE_STATES = ['steady', 'bend', 'break'] as const;

export type LineState = (typeof LINE_STATES)[number];

const HEIGHT = 50;
const STROKE_WIDTH = 8;

/** One wave, from 48 pt left of the centre to 48 pt right of it. */
const BEND_PATH = 'H -48 C -32 0 -31 -20 -18 -20 C -3 -20 3 20 18 20 C 31 20 32 0 48 0';

export interface LineShapeProps {
  state: LineState;
  width: number;
  /** The visible gap of a break, between its round caps. */
  breakWidthPt: number;
}

export function LineShape({ state, width, breakWidthPt }: LineShapeProps): ReactNode {
  const { colors } = useTheme();
  const endX = (width - STROKE_WIDTH) / 2;
  const breakX = (breakWidthPt + STROKE_WIDTH) / 2;
  const centerPaths = { steady: '', bend: BEND_PATH, break: `H ${-breakX} M ${breakX} 0` };

  return (
    <Svg width={width} height={HEIGHT} viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}>
      <Path
        d={`M ${-endX} 0 ${centerPaths[state]} H ${endX}`}
        fill="none"
        stroke={colors.responseControl}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
