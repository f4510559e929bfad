export { SetupScreen as default } from '@/features/auth/SetupScreen';
