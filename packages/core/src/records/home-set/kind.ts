import { recordKind } from '../ledger/kind';
import { homeSetRefiling } from './refiling';
import { homeSetSchema, sharedHomeSetSchema } from './schema';
import { homeSetWrites } from './writes';

export const homeSetKind = recordKind('home_sets', {
  entity: 'home_set',
  schema: homeSetSchema,
  references: {},
  writes: homeSetWrites,
  describe: () => ({ title: 'Home set' }),
  place: null,
  signed: null,
  refiling: homeSetRefiling,
  strikable: false,
  shared: sharedHomeSetSchema,
});
