import {
  ASSESSMENT_NAMES,
  describeDelta,
  INVALID_REASON_TITLES,
} from '@/components/content/assessment';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { DRILL_CONTENT } from '@/components/content/drills';
import { formatShortFocusTime } from '@/components/content/focus';
import type { IconName } from '@/components/Icon';
import { getCircuitName } from '@/components/practice/circuitText';
import { formatAccuracy } from '@/components/practice/formatAccuracy';
import { formatCount } from '@/core/format';
import type { AssessmentResult } from '@/domain/assessment/records';
import { CELL_COUNT } from '@/domain/challenge/records';
import { getFocusOutcome, type FocusSession } from '@/domain/focus/session';
import { DRILL_CATEGORIES } from '@/domain/practice/catalog';
import type { DrillRun } from '@/domain/practice/records';
import { getMeanAccuracy } from '@/domain/practice/run';
import type { AssessmentSession, ChallengeSession, Session, SessionOfKind } from '@/domain/session';
import type { ColorName } from '@/theme/themes';

interface SessionSummary {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  subtitle: string;
  value: string;
}

function describeAssessment(result: AssessmentResult): string {
  if (!result.valid) {
    return result.invalidReasons.map((reason) => INVALID_REASON_TITLES[reason]).join(' · ');
  }
  return result.familiarityFlag
    ? `${describeDelta(result)} · may be familiarity`
    : describeDelta(result);
}

function summarizeAssessment({ kind, result }: AssessmentSession): SessionSummary {
  return {
    icon: kind === 'weekly' ? 'calendar-clear' : 'eye',
    iconColor: 'primary',
    title: ASSESSMENT_NAMES[kind],
    subtitle: describeAssessment(result),
    value: String(result.index),
  };
}

function summarizeChallenge(
  { kind, status, result }: ChallengeSession,
  startTime: string,
): SessionSummary {
  return {
    icon: kind === 'daily' ? 'flash' : 'flash-outline',
    iconColor: 'consistency',
    title: CHALLENGE_NAMES[kind],
    subtitle: status === 'completed' ? startTime : `${startTime} · left early`,
    value: `${result.hits}/${CELL_COUNT}`,
  };
}

function describeLevel({ levelBefore, levelAfter }: DrillRun): string {
  if (levelAfter === levelBefore) return `level ${levelAfter}`;
  return `${levelAfter > levelBefore ? 'up' : 'down'} to level ${levelAfter}`;
}

function summarizeDrill({ result }: SessionOfKind<'drill'>): SessionSummary {
  const { icon, name } = DRILL_CONTENT[result.drillId];
  return {
    icon,
    iconColor: DRILL_CATEGORIES[result.drillId],
    title: name,
    subtitle: `Drill · ${describeLevel(result)}`,
    value: formatAccuracy(result.accuracy),
  };
}

function summarizeCircuit({ status, result }: SessionOfKind<'circuit'>): SessionSummary {
  const { length, drillIds, runs } = result;
  const plannedDrills = formatCount(drillIds.length, 'drill');
  return {
    icon: 'repeat',
    iconColor: 'responseControl',
    title: getCircuitName(length),
    subtitle:
      status === 'completed' ? plannedDrills : `${runs.length} of ${plannedDrills} · ended early`,
    value: formatAccuracy(getMeanAccuracy(runs)),
  };
}

function describeFocus(session: FocusSession, startTime: string): string {
  switch (getFocusOutcome(session)) {
    case 'completed':
      return `Focus · ${startTime}`;
    case 'endedEarly':
      return 'Focus · ended early';
    case 'recoveredInFull':
      return `${session.result.plannedMin} min · app was closed`;
  }
}

function summarizeFocus(session: FocusSession, startTime: string): SessionSummary {
  const { taskName, actualSec } = session.result;
  return {
    icon: 'timer',
    iconColor: 'tracking',
    title: taskName,
    subtitle: describeFocus(session, startTime),
    value: formatShortFocusTime(actualSec),
  };
}

/** Returns the content of the row for `session`. `startTime` is its formatted time of day. */
export function summarizeSession(session: Session, startTime: string): SessionSummary {
  switch (session.kind) {
    case 'assessment':
    case 'weekly':
      return summarizeAssessment(session);
    case 'daily':
    case 'practice_challenge':
      return summarizeChallenge(session, startTime);
    case 'drill':
      return summarizeDrill(session);
    case 'circuit':
      return summarizeCircuit(session);
    case 'focus':
      return summarizeFocus(session, startTime);
  }
}
