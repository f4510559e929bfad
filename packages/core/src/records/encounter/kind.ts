import { replacedNotesOf } from './notes';
import { recordKind, STAYS } from '../ledger/kind';
import { encounterSchema, sharedEncounterSchema } from './schema';
import { encounterWrites } from './writes';

export const encounterKind = recordKind('encounters', {
  entity: 'encounter',
  schema: encounterSchema,
  references: {},
  writes: encounterWrites,
  describe: () => ({ title: 'Encounter' }),
  place: null,
  signed: (row) => [
    row.patient_id,
    row.date,
    row.notes,
    row.patient_note,
    replacedNotesOf(row).map(({ text }) => text),
  ],
  refiling: STAYS,
  strikable: true,
  shared: sharedEncounterSchema,
});
