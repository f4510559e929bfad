import { recordKind, STAYS } from '../ledger/kind';
import { conditionSchema } from './schema';
import { conditionWrites } from './writes';

export const conditionKind = recordKind('conditions', {
  entity: 'condition',
  schema: conditionSchema,
  references: {},
  writes: conditionWrites,
  describe: ({ name, onset }) => ({ title: 'Condition', content: onset ? `${name}, onset ${onset}` : name }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
