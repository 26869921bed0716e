export { CompanionScreen as default } from '@/features/home/companion/CompanionScreen';
