export { MagicLinkScreen as default } from '@/features/account/sign-in/MagicLinkScreen';
