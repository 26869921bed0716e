export { MethodologyScreen as default } from '@/features/settings/methodology/MethodologyScreen';
