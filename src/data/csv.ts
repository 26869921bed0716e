import Papa from 'papaparse';

import { isAssessmentSession } from '@/domain/assessment/comparison';
import { sortSessions, type Session } from '@/domain/session';

const COLUMNS = [
  'kind',
  'date',
  'status',
  'scale',
  'index',
  'sustained',
  'response_control',
  'consistency',
  'distractor',
  'tracking',
  'valid',
  'delta',
  'focus_minutes',
] as const;

/** A missing or null cell is written empty. */
type Cells = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>>;

function getResultCells(session: Session): Cells {
  if (session.kind === 'focus') return { focus_minutes: Math.floor(session.result.actualSec / 60) };
  if (!isAssessmentSession(session)) return {};

  const { result } = session;
  return {
    index: result.index,
    sustained: result.sustained,
    response_control: result.responseControl,
    consistency: result.consistency,
    distractor: result.distractor,
    tracking: result.tracking,
    valid: result.valid,
    delta: result.deltaVsPrev,
  };
}

function getCells(session: Session): Cells {
  return {
    kind: session.kind,
    date: session.startedAt,
    status: session.status,
    scale: session.scaleVersion,
    ...getResultCells(session),
  };
}

/** Returns a header and one row for each of `sessions`, oldest first. */
export function formatHistoryCsv(sessions: readonly Session[]): string {
  const rows = sortSessions(sessions)
    .map(getCells)
    .map((cells) => COLUMNS.map((column) => cells[column]));
  return Papa.unparse([COLUMNS, ...rows]);
}
