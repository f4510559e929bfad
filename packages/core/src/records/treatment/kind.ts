import { recordKind, STAYS } from '../ledger/kind';
import { treatmentSchema } from './schema';
import { treatmentWrites } from './writes';

export const treatmentKind = recordKind('treatments', {
  entity: 'treatment',
  schema: treatmentSchema,
  references: {},
  writes: treatmentWrites,
  describe: ({ name, dose, start_date, end_date }) => ({
    title: 'Treatment',
    content: [name, dose, `from ${start_date}`, end_date && `to ${end_date}`].filter(Boolean).join(' '),
  }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
