import { recordKind, STAYS } from '../ledger/kind';
import { baselineChoiceSchema } from './schema';
import { baselineWrites } from './writes';

export const baselineKind = recordKind('baselines', {
  entity: 'baseline',
  schema: baselineChoiceSchema,
  references: { score_id: 'score_entries', outside_score_id: 'outside_scores' },
  writes: baselineWrites,
  describe: ({ instrument_code }) => ({ title: `${instrument_code} baseline` }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
