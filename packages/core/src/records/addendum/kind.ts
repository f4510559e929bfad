import { recordKind, STAYS } from '../ledger/kind';
import { addendumSchema } from './schema';
import { addendumWrites } from './writes';

export const addendumKind = recordKind('addenda', {
  entity: 'addendum',
  schema: addendumSchema,
  references: { encounter_id: 'encounters' },
  writes: addendumWrites,
  describe: ({ text }) => ({ title: 'Addendum', content: text }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
