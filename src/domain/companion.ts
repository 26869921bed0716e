import { sum } from 'simple-statistics';

import { countWhere } from '@/core/array';

import { isAssessmentSession } from './assessment/comparison';
import type { Session } from './session';

export const MAX_CLARITY = 100;
export const CLARITY_PER_ASSESSMENT = 5;
export const CLARITY_PER_MILESTONE = 10;
export const FOCUS_MINUTES_PER_CLARITY = 10;

export interface Milestone {
  id: 'firstAssessment' | 'dailyChallenges' | 'focusHours';
  count: number;
  requiredCount: number;
  isReached: boolean;
}

export interface CompanionProgress {
  clarity: number;
  assessmentsDone: number;
  assessmentClarity: number;
  focusMinutes: number;
  focusClarity: number;
  milestones: Milestone[];
  reachedMilestoneCount: number;
}

function createMilestone(id: Milestone['id'], count: number, requiredCount: number): Milestone {
  return { id, count, requiredCount, isReached: count >= requiredCount };
}

/** Derives the companion from participation in `sessions`. It reads no score. */
export function deriveCompanion(sessions: readonly Session[]): CompanionProgress {
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  const assessmentsDone = countWhere(completedSessions, isAssessmentSession);
  const dailyCount = countWhere(completedSessions, (session) => session.kind === 'daily');
  const focusSessions = sessions.filter((session) => session.kind === 'focus');
  const focusMinutes = Math.floor(sum(focusSessions.map(({ result }) => result.actualSec)) / 60);

  const milestones = [
    createMilestone('firstAssessment', assessmentsDone, 1),
    createMilestone('dailyChallenges', dailyCount, 7),
    createMilestone('focusHours', Math.floor(focusMinutes / 60), 10),
  ];
  const reachedMilestoneCount = countWhere(milestones, (milestone) => milestone.isReached);
  const assessmentClarity = assessmentsDone * CLARITY_PER_ASSESSMENT;
  const focusClarity = Math.floor(focusMinutes / FOCUS_MINUTES_PER_CLARITY);
  const milestoneClarity = reachedMilestoneCount * CLARITY_PER_MILESTONE;

  return {
    clarity: Math.min(MAX_CLARITY, assessmentClarity + focusClarity + milestoneClarity),
    assessmentsDone,
    assessmentClarity,
    focusMinutes,
    focusClarity,
    milestones,
    reachedMilestoneCount,
  };
}
