import { addSeconds } from 'date-fns/addSeconds';

import { AMBIENCES } from '@/domain/focus/records';
import { completeSession, type Session, type SessionOfKind } from '@/domain/session';

import type { SessionSimulator } from '../simulateHistory';

const TASK_NAMES = ['Read chapter four', 'Clear the inbox', 'Plan next week', 'Study Spanish'];

interface FocusOptions extends Partial<SessionOfKind<'focus'>['result']> {
  status?: Session['status'];
}

export function createFocusSimulator(options: FocusOptions = {}): SessionSimulator {
  const { status = 'completed', plannedMin = 25, ...resultOverrides } = options;
  return (start, { random }) => {
    const result = {
      taskName: random.drawItem(TASK_NAMES),
      ambience: random.drawItem(AMBIENCES),
      plannedMin,
      actualSec: plannedMin * 60,
      pausedSec: 0,
      ...resultOverrides,
    };
    const endDate = addSeconds(start.startedAt, result.actualSec + result.pausedSec);
    return { kind: 'focus', ...completeSession(start, endDate), status, result };
  };
}
