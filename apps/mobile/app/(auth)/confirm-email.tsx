export { ConfirmEmailScreen as default } from '@/features/account/sign-in/ConfirmEmailScreen';
