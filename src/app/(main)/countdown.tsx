export { CountdownScreen as default } from '@/features/focus/countdown/CountdownScreen';
