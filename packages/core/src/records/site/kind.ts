import { isolated } from '../../values/text';
import { recordKind, STAYS } from '../ledger/kind';
import { siteSchema } from './schema';
import { removeSiteIfUnused, siteWrites } from './writes';

export const siteKind = recordKind('sites', {
  entity: 'site',
  schema: siteSchema,
  references: { merged_into: 'sites' },
  writes: siteWrites,
  describe: (site) => ({ title: `Site ${isolated(site.label)}` }),
  place: null,
  signed: null,
  refiling: {
    ...STAYS,
    leftBy(ledger, { table, row }) {
      if (table === 'close_ups') removeSiteIfUnused(ledger, row.site_id);
    },
  },
  strikable: false,
  shared: null,
});
