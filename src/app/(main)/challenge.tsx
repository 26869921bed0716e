export { PracticeChallengeScreen as default } from '@/features/challenge/PracticeChallengeScreen';
