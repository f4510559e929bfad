export { CloseUpScreen as default } from '@/features/close-ups';
