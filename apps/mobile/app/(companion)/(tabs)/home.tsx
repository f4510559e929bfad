export { HomeScreen as default } from '@/features/companion/HomeScreen';
