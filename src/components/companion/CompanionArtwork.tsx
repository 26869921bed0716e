import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { CANVAS_SIZE, getCompanionGeometry } from './geometry';

export interface CompanionArtworkProps {
  size: number;
  /** From 0 to 100. */
  clarity: number;
  milestoneCount?: number;
}

export function CompanionArtwork({
  size,
  clarity,
  milestoneCount = 0,
}: CompanionArtworkProps): ReactNode {
  const idPrefix = useId();
  const { glows, rings } = getCompanionGeometry(clarity, milestoneCount);
  const origin = -CANVAS_SIZE / 2;

  return (
    <Svg width={size} height={size} viewBox={`${origin} ${origin} ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
      <Defs>
        {glows.map(({ color, stops }, index) => (
          <RadialGradient key={index} id={`${idPrefix}${index}`}>
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </RadialGradient>
        ))}
      </Defs>
      {glows.map(({ x, y, radius }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${idPrefix}${index})`} />
      ))}
      {rings.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke="white"
          strokeOpacity={opacity}
          strokeWidth={0.6}
        />
      ))}
    </Svg>
  );
}
