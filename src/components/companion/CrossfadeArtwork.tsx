import { useState, type ReactNode } from 'react';

import { CompanionArtwork, type CompanionArtworkProps } from './CompanionArtwork';
import { FadeLayer } from './FadeLayer';

interface ArtworkLayer {
  key: string;
  clarity: number;
  milestoneCount: number;
}

interface CrossfadeArtworkProps extends CompanionArtworkProps {
  /** While false, a change is deferred, so that the user sees it happen. */
  isVisible: boolean;
}

/** Cross-fades from the previous artwork when `clarity` or `milestoneCount` changes. */
export function CrossfadeArtwork({
  size,
  clarity,
  milestoneCount = 0,
  isVisible,
}: CrossfadeArtworkProps): ReactNode {
  const target: ArtworkLayer = { key: `${clarity}:${milestoneCount}`, clarity, milestoneCount };
  const [current, setCurrent] = useState(target);
  const [previous, setPrevious] = useState<ArtworkLayer | null>(null);

  if (isVisible && target.key !== current.key) {
    setPrevious(current);
    setCurrent(target);
  }

  const layers = previous ? [previous, current] : [current];
  return layers.map(({ key, ...artworkProps }) => (
    <FadeLayer
      key={key}
      initialOpacity={previous ? 0 : 1}
      targetOpacity={key === current.key ? 1 : 0}
    >
      <CompanionArtwork size={size} {...artworkProps} />
    </FadeLayer>
  ));
}
