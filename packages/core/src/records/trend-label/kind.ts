import { recordKind, STAYS } from '../ledger/kind';
import { trendLabelSchema } from './schema';
import { trendLabelWrites } from './writes';

export const trendLabelKind = recordKind('trend_labels', {
  entity: 'trend_label',
  schema: trendLabelSchema,
  references: {},
  writes: trendLabelWrites,
  describe: ({ text }) => ({ title: 'Trend label', content: text }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: null,
});
