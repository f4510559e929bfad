export { HomePhotosScreen as default } from '@/features/home-photos/HomePhotosScreen';
