export { PatientScreen as default } from '@/features/patients/PatientScreen';
