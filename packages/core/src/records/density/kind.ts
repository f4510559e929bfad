import { recordKind, STAYS } from '../ledger/kind';
import { densityEntrySchema } from './schema';
import { densityWrites } from './writes';

export const densityKind = recordKind('density_entries', {
  entity: 'density_entry',
  schema: densityEntrySchema,
  references: { encounter_id: 'encounters', closeup_id: 'close_ups' },
  writes: densityWrites,
  describe: ({ hairs_per_cm2, fu_per_cm2, thin_pct }) => ({
    title: 'Density entry',
    content: Object.entries({
      'hairs per cm²': hairs_per_cm2,
      'follicular units per cm²': fu_per_cm2,
      '% thin': thin_pct,
    })
      .flatMap(([unit, value]) => (value === null ? [] : `${value} ${unit}`))
      .join(', '),
  }),
  place: (entry) => entry.closeup_id,
  signed: (row) =>
    row.superseded ? undefined : [row.closeup_id, row.hairs_per_cm2, row.fu_per_cm2, row.thin_pct],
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
