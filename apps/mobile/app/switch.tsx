export { SwitchScreen as default } from '@/features/account/settings/SwitchScreen';
