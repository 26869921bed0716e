import type { ChallengeSession } from '@/domain/session';

export const CHALLENGE_NAMES: Record<ChallengeSession['kind'], string> = {
  daily: 'Daily challenge',
  practice_challenge: 'Practice challenge',
};
