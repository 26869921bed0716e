export { DailyChallengeScreen as default } from '@/features/challenge/DailyChallengeScreen';
