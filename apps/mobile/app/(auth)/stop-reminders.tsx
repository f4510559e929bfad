export { StopRemindersScreen as default } from '@/features/account/sign-in/StopRemindersScreen';
