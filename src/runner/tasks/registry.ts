import type { DrillId } from '@/domain/practice/records';

import type { TaskDefinition } from '../task';
import { baitDefinition } from './bait/definition';
import { driftDefinition } from './drift/definition';
import { feedDefinition } from './feed/definition';
import { holdTheLineDefinition } from './holdTheLine/definition';
import { interferenceDefinition } from './interference/definition';
import { metronomeDefinition } from './metronome/definition';
import { sequenceDefinition } from './sequence/definition';
import { signalWatchDefinition } from './signalWatch/definition';
import { trackingDefinition } from './tracking/definition';
import { waitDefinition } from './wait/definition';

export const TASKS: Record<DrillId, TaskDefinition> = {
  signal: signalWatchDefinition,
  interference: interferenceDefinition,
  tracking: trackingDefinition,
  holdTheLine: holdTheLineDefinition,
  drift: driftDefinition,
  bait: baitDefinition,
  wait: waitDefinition,
  metronome: metronomeDefinition,
  sequence: sequenceDefinition,
  feed: feedDefinition,
};
