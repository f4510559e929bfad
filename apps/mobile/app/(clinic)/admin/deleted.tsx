export { DeletedPatientsScreen as default } from '@/features/admin/DeletedPatientsScreen';
