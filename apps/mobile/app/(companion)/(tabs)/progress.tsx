export { ProgressScreen as default } from '@/features/companion/ProgressScreen';
