import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { InterferenceCondition } from '@/domain/tasks/interference';
import { useTheme } from '@/theme/ThemeContext';

const CELL_SIZE = 54;
const ARROW_COUNT = 5;

/** Returns the path of the arrow in cell `index`. `sign` is 1 for right and -1 for left. */
function getArrowPath(sign: number, index: number): string {
  const tipX = (index + 0.5) * CELL_SIZE + 18 * sign;
  return `M ${tipX} 27 h ${-36 * sign} M ${tipX - 15 * sign} 12 L ${tipX} 27 l ${-15 * sign} 15`;
}

export function ArrowRow({
  stimulusType,
  direction,
  width,
}: InterferenceCondition & { width: number }): ReactNode {
  const { colors } = useTheme();
  const targetSign = direction === 'right' ? 1 : -1;
  const flankerSign = stimulusType === 'congruent' ? targetSign : -targetSign;
  const signs = [flankerSign, flankerSign, targetSign, flankerSign, flankerSign];

  return (
    <Svg
      width={width}
      height={width / ARROW_COUNT}
      viewBox={`0 0 ${CELL_SIZE * ARROW_COUNT} ${CELL_SIZE}`}
    >
      <Path
        d={signs.map(getArrowPath).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
