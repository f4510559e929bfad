import { z } from 'zod';
import { alignmentSchema } from '../../imaging/alignment';
import { idSchema } from '../../values/fields';
import { invalid } from '../../values/refusal';
import { newInChart, routesOf, rule } from '../ledger/rule';

export const alignmentWrites = {
  // It is a way of viewing, so a signature neither covers nor locks it.
  'alignment.create': rule({
    ...routesOf('alignments').create,
    permission: 'document',
    body: z.object({
      photos: z.enum(['global_photos', 'close_ups'], 'photos must be global_photos or close_ups.'),
      from_photo_id: idSchema,
      to_photo_id: idSchema,
      alignment: alignmentSchema,
      by_hand: z.boolean('by_hand must be true or false.'),
    }),
    refs: ({ photos, from_photo_id, to_photo_id }) =>
      [from_photo_id, to_photo_id].map((id) => ({ table: photos, id })),
    repeats({ ledger, id, body }) {
      const [kept, sent] = [ledger.get('alignments', id), body].map((one) =>
        JSON.stringify([one.from_photo_id, one.to_photo_id, one.alignment, one.by_hand]),
      );
      return kept === sent;
    },
    apply(step) {
      const { ledger } = step;
      const { photos, ...pair } = step.body;
      const [from, to] = [ledger.get(photos, pair.from_photo_id), ledger.get(photos, pair.to_photo_id)];
      if (from.id === to.id || from.patient_id !== to.patient_id) {
        throw invalid({ field: 'to_photo_id', message: 'Choose another photo of the same patient.' });
      }
      if (photos === 'close_ups' && !pair.by_hand) {
        throw invalid({ field: 'by_hand', message: 'Close-ups can only be lined up by hand.' });
      }
      const ids = [from.id, to.id];
      const replaced = ledger.where(
        'alignments',
        (row) =>
          ids.includes(row.from_photo_id) && ids.includes(row.to_photo_id) && (pair.by_hand || !row.by_hand),
      );
      for (const row of replaced) ledger.remove('alignments', row.id);
      ledger.insert('alignments', { ...pair, ...newInChart(step, from.patient_id) });
    },
  }),
};
