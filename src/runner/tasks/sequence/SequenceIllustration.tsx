import type { ReactNode } from 'react';

import { TileFace } from './TileFace';
import { TileGrid } from './TileGrid';

const STEP_NUMBER_BY_TILE_INDEX: Record<number, number> = { 3: 1, 1: 2, 8: 3 };

function renderTile(tileIndex: number, size: number): ReactNode {
  const stepNumber = STEP_NUMBER_BY_TILE_INDEX[tileIndex];
  return <TileFace appearance={stepNumber ? 'lit' : 'plain'} size={size} stepNumber={stepNumber} />;
}

export function SequenceIllustration(): ReactNode {
  return <TileGrid size={150} renderTile={renderTile} />;
}
