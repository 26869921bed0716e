import type { CircuitLength, DrillId } from '@/domain/practice/records';

import type { IconName } from '../Icon';

interface DrillContent {
  name: string;
  icon: IconName;
}

export const DRILL_CONTENT: Record<DrillId, DrillContent> = {
  signal: { name: 'Signal Watch', icon: 'ellipse-outline' },
  interference: { name: 'Interference', icon: 'swap-horizontal' },
  tracking: { name: 'Tracking', icon: 'locate' },
  holdTheLine: { name: 'Hold the Line', icon: 'hand-left' },
  drift: { name: 'Drift', icon: 'planet' },
  bait: { name: 'Bait', icon: 'fish' },
  wait: { name: 'Wait', icon: 'hourglass' },
  metronome: { name: 'Metronome', icon: 'pulse' },
  sequence: { name: 'Sequence', icon: 'apps' },
  feed: { name: 'The Feed', icon: 'newspaper' },
};

export const CIRCUIT_LENGTH_NAMES: Record<CircuitLength, string> = {
  quick: 'Quick',
  standard: 'Standard',
  extended: 'Extended',
};
