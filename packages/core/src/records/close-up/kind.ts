import { siteAfterMove } from '../site/move';
import { siteFinder } from '../site/sites';
import { recordKind, STAYS } from '../ledger/kind';
import { movedFrom, whereabouts } from '../photo/shots';
import { closeUpSchema, sharedCloseUpSchema } from './schema';
import { closeUpWrites, unpinIfApart } from './writes';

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
  signed: (row, chart) => [
    [row.sha256, row.magnification, row.device_note, row.superseded],
    [row.site_id, siteFinder(chart.sites)(row.site_id)?.label, row.global_photo_id, row.x, row.y],
  ],
  // A site's close-ups move together, wherever each is pinned: see `closeUpsMovingWith`.
  refiling: {
    ...STAYS,
    arrive: (ledger, closeUp, move) => ({
      site_id: move.site_id ?? siteAfterMove(ledger, closeUp, move),
      moved_from: movedFrom(whereabouts(closeUp.encounter_id, closeUp.site_id), move.now),
    }),
    leftBy(ledger, { row }) {
      for (const closeUp of ledger.where('close_ups', (one) =>
        [one.id, one.global_photo_id].includes(row.id),
      )) {
        unpinIfApart(ledger, closeUp);
      }
    },
  },
  strikable: true,
  shared: sharedCloseUpSchema,
});
