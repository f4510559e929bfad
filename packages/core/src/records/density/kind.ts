import { recordKind, STAYS } from '../ledger/kind';
import { densityEntrySchema } from './schema';
import { densityLine } from './wording';
import { densityWrites } from './writes';

export const densityKind = recordKind('density_entries', {
  entity: 'density_entry',
  schema: densityEntrySchema,
  references: { encounter_id: 'encounters', closeup_id: 'close_ups' },
  writes: densityWrites,
  describe: (entry) => ({ title: 'Density entry', content: densityLine(entry) }),
  place: (entry) => entry.closeup_id,
  signed: ({ superseded, closeup_id, hairs_per_cm2, fu_per_cm2, thin_pct, count }) =>
    superseded ? undefined : [closeup_id, hairs_per_cm2, fu_per_cm2, thin_pct, ...(count ? [count] : [])],
  refiling: {
    ...STAYS,
    travelsWith: (entry) => entry.closeup_id,
    leftBy(ledger, { table, row, move }) {
      if (table !== 'close_ups' || move) return;
      for (const entry of ledger.where('density_entries', (one) => one.closeup_id === row.id)) {
        ledger.remove('density_entries', entry.id);
      }
    },
  },
  strikable: false,
  shared: null,
});
