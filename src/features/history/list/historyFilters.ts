import type { Session, SessionKind } from '@/domain/session';

export const HISTORY_FILTERS = ['all', 'assessments', 'daily', 'practice', 'focus'] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export const FILTER_CONTENT: Record<HistoryFilter, { label: string; emptyMessage: string }> = {
  all: {
    label: 'All',
    emptyMessage: 'Tests, challenges, drills and focus sessions will all be kept here.',
  },
  assessments: { label: 'Tests', emptyMessage: 'No tests yet.' },
  daily: { label: 'Daily', emptyMessage: 'No daily challenges yet.' },
  practice: {
    label: 'Practice',
    emptyMessage: 'No practice yet.',
  },
  focus: { label: 'Focus', emptyMessage: 'No focus sessions yet.' },
};

const FILTER_BY_KIND: Record<SessionKind, HistoryFilter> = {
  assessment: 'assessments',
  weekly: 'assessments',
  daily: 'daily',
  practice_challenge: 'practice',
  drill: 'practice',
  circuit: 'practice',
  focus: 'focus',
};

export function filterSessions(sessions: readonly Session[], filter: HistoryFilter): Session[] {
  return sessions.filter(({ kind }) => filter === 'all' || filter === FILTER_BY_KIND[kind]);
}
