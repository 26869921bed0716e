import type { ReactNode } from 'react';

export function SuggestedCircuitSection(): ReactNode {
  return null;
}
