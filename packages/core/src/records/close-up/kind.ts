import { siteAfterMove } from '../site/move';
import { siteFinder } from '../site/sites';
import { recordKind } from '../ledger/kind';
import { closeUpSchema, sharedCloseUpSchema } from './schema';
import { closeUpWrites } from './writes';

export const closeUpKind = recordKind('close_ups', {
  entity: 'close_up',
  schema: closeUpSchema,
  references: { encounter_id: 'encounters', site_id: 'sites', global_photo_id: 'global_photos' },
  writes: closeUpWrites,
  describe: ({ site_id, device_note }, { siteLabel }) => ({
    title: siteLabel(site_id) ? `Close-up of ${siteLabel(site_id)}` : 'Close-up',
    content: device_note,
  }),
  place: (closeUp) => closeUp.site_id,
  signed: (row, chart) =>
    row.superseded
      ? undefined
      : [
          [row.sha256, row.magnification, row.device_note],
          [row.site_id, siteFinder(chart.sites)(row.site_id)?.label, row.global_photo_id, row.x, row.y],
        ],
  refiling: {
    travelsWith: (closeUp) => closeUp.global_photo_id,
    arrive: (ledger, closeUp, move) => ({ site_id: siteAfterMove(ledger, closeUp, move) }),
    // A close-up is never lost with its photo: it stays, unplaced.
    leftBy(ledger, { table, row, move }) {
      if (table !== 'global_photos' || move) return;
      for (const closeUp of ledger.where('close_ups', (one) => one.global_photo_id === row.id)) {
        ledger.update('close_ups', closeUp, { global_photo_id: null });
      }
    },
  },
  strikable: true,
  shared: sharedCloseUpSchema,
});
