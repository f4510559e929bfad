export { InvitationScreen as default } from '@/features/account/sign-in/InvitationScreen';
