import { recordKind, STAYS } from '../ledger/kind';
import { photoAlignmentSchema, sharedAlignmentSchema } from './schema';
import { alignmentWrites } from './writes';

export const alignmentKind = recordKind('alignments', {
  entity: 'alignment',
  schema: photoAlignmentSchema,
  references: {},
  writes: alignmentWrites,
  describe: ({ by_hand }) => ({ title: by_hand ? 'Two photos lined up by hand' : 'Two photos lined up' }),
  place: null,
  signed: null,
  refiling: {
    ...STAYS,
    // It holds for two files wherever they are filed, but never joins two patients.
    leftBy(ledger, { table, row, move }) {
      if (table !== 'global_photos' && table !== 'close_ups') return;
      if (move?.target.patient_id === row.patient_id) return;
      const resting = ledger.where('alignments', (one) =>
        [one.from_photo_id, one.to_photo_id].includes(row.id),
      );
      for (const { id } of resting) ledger.remove('alignments', id);
    },
  },
  strikable: false,
  shared: sharedAlignmentSchema,
});
