import {
  can,
  changesBetween,
  ledgerOf,
  type Ledger,
  replayPending,
  ruleOf,
  type Photo,
} from '@dermomap/core';
import { copyOf, serverChartOf, type Copy, type Held } from '../replica/copies';
import { withCopies } from '../replica/fetcher';
import type { Update } from '../replica/store';
import type { Item } from '../queue/items';

// What an acknowledgement changes. The result goes into the stored copy in the commit that takes the item out of
// the outbox, so it shows exactly once whether or not a fresh copy can be fetched.

const chartsOf = (held: Held, item: Item): Copy['chart'][] =>
  item.patient_ids.flatMap((id) => copyOf(held, id)?.chart ?? []);

const findPhoto = (ledger: Ledger, id: string): (Photo & { encounter_id: string }) | undefined =>
  ledger.find('global_photos', id) ?? ledger.find('close_ups', id);

function amendedCopies(held: Held, item: Item, ledger: Ledger): Update {
  const copies = new Map<string, Copy | undefined>();
  for (const id of item.patient_ids) {
    const chart = ledger.chart(id);
    const before = item.write.kind === 'patient.create' ? undefined : copyOf(held, id);
    const served = before?.record ? undefined : serverChartOf(before);
    if (chart)
      copies.set(id, { ...before, chart, amended: true, undo: served && changesBetween(chart, served) });
  }
  const update = withCopies(held, copies);
  // An admin has the patient list and no charts.
  const keepsCharts = can(held.actor, 'view_record') || item.write.kind.startsWith('home_set.');
  return keepsCharts ? update : { roster: update.roster };
}

export function writeStored(held: Held, item: Item): Update {
  const charts = chartsOf(held, item);
  const before = ledgerOf(charts);
  const { ledger } = replayPending(charts, [item], {
    actor: held.actor,
    instruments: held.instruments ?? [],
  });
  const files = item.photo_ids.map((id): Item => ({ ...item, key: id, lane: 'file', photo_ids: [id] }));

  // The write may have deleted a photo whose file has yet to go, or moved it to another encounter.
  const remove = [item];
  const deletes = ruleOf(item.write.kind).method === 'DELETE';
  for (const file of held.items.filter(({ lane }) => lane === 'file')) {
    const [was, is] = [findPhoto(before, file.key), findPhoto(ledger, file.key)];
    // A fetch can have brought the deletion into the copy ahead of this answer.
    const named = deletes && [file.key, file.subject.encounter_id].includes(item.write.id);
    if (named || (was && !is)) remove.push(file);
    else if (is && is.encounter_id !== file.subject.encounter_id) {
      const subject = {
        ...file.subject,
        patient_name: item.subject.patient_name,
        encounter_id: is.encounter_id,
      };
      files.push({ ...file, patient_ids: item.patient_ids, subject });
    }
  }
  return { ...amendedCopies(held, item, ledger), remove, put: files };
}

export function fileStored(held: Held, item: Item, mediaKey: string): Update {
  const ledger = ledgerOf(chartsOf(held, item));
  for (const table of ['global_photos', 'close_ups'] as const) {
    const row = ledger.find(table, item.key);
    if (row) ledger.update(table, row, { media_key: mediaKey, upload_state: 'stored' });
  }
  return { ...amendedCopies(held, item, ledger), remove: [item] };
}
