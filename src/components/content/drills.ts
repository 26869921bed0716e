import type { CircuitLength, DrillId } from '@/domain/practice/records';

import type { IconName } from '../Icon';

interface DrillContent {
  name: string;
  icon: IconName;
  /** What the drill's `errorCount` counts, in the singular. */
  errorName: string;
  /** What the drill's `meanResponseMs` measures. */
  responseTimeName: 'reaction time' | 'timing error';
}

export const DRILL_CONTENT: Record<DrillId, DrillContent> = {
  signal: {
    name: 'Signal Watch',
    icon: 'ellipse-outline',
    errorName: 'False tap',
    responseTimeName: 'reaction time',
  },
  interference: {
    name: 'Interference',
    icon: 'swap-horizontal',
    errorName: 'Wrong answer',
    responseTimeName: 'reaction time',
  },
  tracking: {
    name: 'Tracking',
    icon: 'locate',
    errorName: 'Wrong pick',
    responseTimeName: 'reaction time',
  },
  holdTheLine: {
    name: 'Hold the Line',
    icon: 'hand-left',
    errorName: 'False release',
    responseTimeName: 'reaction time',
  },
  drift: {
    name: 'Drift',
    icon: 'planet',
    errorName: 'False tap',
    responseTimeName: 'reaction time',
  },
  bait: { name: 'Bait', icon: 'fish', errorName: 'Wrong shape', responseTimeName: 'reaction time' },
  wait: {
    name: 'Wait',
    icon: 'hourglass',
    errorName: 'False start',
    responseTimeName: 'reaction time',
  },
  metronome: {
    name: 'Metronome',
    icon: 'pulse',
    errorName: 'Off-beat tap',
    responseTimeName: 'timing error',
  },
  sequence: {
    name: 'Sequence',
    icon: 'apps',
    errorName: 'Wrong tile',
    responseTimeName: 'reaction time',
  },
  feed: {
    name: 'The Feed',
    icon: 'newspaper',
    errorName: 'Wrong post',
    responseTimeName: 'reaction time',
  },
};

export const CIRCUIT_LENGTH_NAMES: Record<CircuitLength, string> = {
  quick: 'Quick',
  standard: 'Standard',
  extended: 'Extended',
};
