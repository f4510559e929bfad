export { SwitchScreen as default } from '@/features/auth/SwitchScreen';
