export { CircuitScreen as default } from '@/features/practice/CircuitScreen';
