import { recordKind, STAYS } from '../ledger/kind';
import { baselineChoiceSchema } from './schema';
import { baselineWrites } from './writes';

export const baselineKind = recordKind('baselines', {
  entity: 'baseline',
  schema: baselineChoiceSchema,
  references: { score_id: 'score_entries' },
  writes: baselineWrites,
  describe: () => ({ title: 'Baseline' }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
