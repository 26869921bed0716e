export { SessionScreen as default } from '@/features/results/SessionScreen';
