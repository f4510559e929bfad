export { PatientFormScreen as default } from '@/features/patients/PatientFormScreen';
