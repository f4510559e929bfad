import { recordKind, STAYS } from '../ledger/kind';
import { patientSchema, sharedPatientSchema } from './schema';
import { patientWrites } from './writes';

export const patientKind = recordKind('patients', {
  entity: 'patient',
  schema: patientSchema,
  references: {},
  writes: patientWrites,
  describe: () => ({ title: 'Patient' }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: sharedPatientSchema,
});
