export { TrendScreen as default } from '@/features/trends/TrendScreen';
