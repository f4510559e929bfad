import { recordKind, STAYS } from '../ledger/kind';
import { homeReviewSchema, sharedReplySchema } from './schema';
import { homeReviewWrites } from './writes';

export const homeReviewKind = recordKind('home_reviews', {
  entity: 'home_review',
  schema: homeReviewSchema,
  references: {},
  writes: homeReviewWrites,
  describe: ({ text }) => ({ title: 'Review of a home set', content: text }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: sharedReplySchema,
});
