import { homeSetWrites } from './homeSets';
import { recordKind, STAYS } from '../ledger/kind';
import { encounterSchema, sharedEncounterSchema } from './schema';
import { encounterWrites } from './writes';

export const encounterKind = recordKind('encounters', {
  entity: 'encounter',
  schema: encounterSchema,
  references: {},
  writes: { ...encounterWrites, ...homeSetWrites },
  describe: () => ({ title: 'Encounter' }),
  place: null,
  signed: ({ date, notes, patient_note }) => [date, notes, patient_note],
  refiling: STAYS,
  strikable: true,
  shared: sharedEncounterSchema,
});
