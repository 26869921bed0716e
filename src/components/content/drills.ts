import type { CircuitLength, DrillId } from '@/domain/practice/records';

import type { IconName } from '../Icon';

interface DrillContent {
  name: string;
  icon: IconName;
  /** What the drill's `errorCount` counts, in the singular. */
  errorName: string;
}

export const DRILL_CONTENT: Record<DrillId, DrillContent> = {
  signal: { name: 'Signal Watch', icon: 'ellipse-outline', errorName: 'False tap' },
  interference: { name: 'Interference', icon: 'swap-horizontal', errorName: 'Wrong answer' },
  tracking: { name: 'Tracking', icon: 'locate', errorName: 'Wrong pick' },
  holdTheLine: { name: 'Hold the Line', icon: 'hand-left', errorName: 'False release' },
  drift: { name: 'Drift', icon: 'planet', errorName: 'False tap' },
  bait: { name: 'Bait', icon: 'fish', errorName: 'Wrong shape' },
  wait: { name: 'Wait', icon: 'hourglass', errorName: 'False start' },
  metronome: { name: 'Metronome', icon: 'pulse', errorName: 'Off-beat tap' },
  sequence: { name: 'Sequence', icon: 'apps', errorName: 'Wrong tile' },
  feed: { name: 'The Feed', icon: 'newspaper', errorName: 'Wrong post' },
};

export const CIRCUIT_LENGTH_NAMES: Record<CircuitLength, string> = {
  quick: 'Quick',
  standard: 'Standard',
  extended: 'Extended',
};
