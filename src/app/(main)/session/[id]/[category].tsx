export { CategoryDetailScreen as default } from '@/features/results/assessment/CategoryDetailScreen';
