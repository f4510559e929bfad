export { ReportScreen as default } from '@/features/trends/ReportScreen';
