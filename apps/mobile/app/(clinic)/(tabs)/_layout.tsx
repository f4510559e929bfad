export { ClinicTabs as default } from '@/features/shell/ClinicTabs';
