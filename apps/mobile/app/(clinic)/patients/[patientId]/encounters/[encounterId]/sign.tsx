export { SignScreen as default } from '@/features/encounter/SignScreen';
