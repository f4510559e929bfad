export { PhotosScreen as default } from '@/features/companion/PhotosScreen';
