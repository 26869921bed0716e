export { AssessmentScreen as default } from '@/features/assessment/AssessmentScreen';
