import { recordKind, STAYS } from '../ledger/kind';
import { outsideScoreSchema } from './schema';
import { outsideScoreWrites } from './writes';

export const outsideScoreKind = recordKind('outside_scores', {
  entity: 'outside_score',
  schema: outsideScoreSchema,
  references: {},
  writes: outsideScoreWrites,
  describe: ({ instrument_code, result, date, source }) => ({
    title: `Outside ${instrument_code} score`,
    content: `${result} on ${date}: ${source}`,
  }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
