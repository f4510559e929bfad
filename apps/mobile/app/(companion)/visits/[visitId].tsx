export { VisitScreen as default } from '@/features/companion/VisitScreen';
