export { SetupScreen as default } from '@/features/account/sign-in/SetupScreen';
