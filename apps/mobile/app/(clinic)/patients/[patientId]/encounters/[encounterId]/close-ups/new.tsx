export { NewCloseUpScreen as default } from '@/features/close-ups';
