export { EncounterScreen as default } from '@/features/encounter/EncounterScreen';
