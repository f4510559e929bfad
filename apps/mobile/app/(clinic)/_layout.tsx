export { ClinicLayout as default } from '@/features/shell/ClinicLayout';
