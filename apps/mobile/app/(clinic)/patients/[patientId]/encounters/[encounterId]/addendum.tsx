export { AddendumScreen as default } from '@/features/encounter/AddendumScreen';
