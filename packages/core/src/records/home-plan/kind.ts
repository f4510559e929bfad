import { recordKind, STAYS } from '../ledger/kind';
import { homePlanSchema, sharedHomePlanSchema } from './schema';
import { homePlanWrites } from './writes';

export const homePlanKind = recordKind('home_plans', {
  entity: 'home_plan',
  schema: homePlanSchema,
  references: {},
  writes: homePlanWrites,
  describe: () => ({ title: 'Home plan' }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: sharedHomePlanSchema,
});
