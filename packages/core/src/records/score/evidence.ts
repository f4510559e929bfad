import { z } from 'zod';
import { tracedLoss, tracingInput } from '../../imaging/tracing';
import { BUILT_IN_DEFINITIONS } from '../../instruments/definitions';
import {
  isTraceable,
  itemsJudgedOn,
  versionsOf,
  type Definition,
} from '../../instruments/definitions/schema';
import { itemOf } from '../../instruments/engine';
import { idSchema } from '../../values/fields';
import { invalid } from '../../values/refusal';
import type { Departure } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';
import { codeInput, keyedInput } from './instrument';
import type { ScoreEntry } from './schema';

const photoIds = z.array(idSchema).max(250);

export const evidenceInput = z
  .object({
    evidence_ids: photoIds,
    evidence_by_item: keyedInput('evidence_by_item', codeInput, photoIds),
    /** By photo id. Photos left out keep their tracings, and null takes one away. */
    tracings: keyedInput('Tracings', z.string().max(60).toLowerCase(), tracingInput.nullable()),
  })
  .partial();

type Sent = z.output<typeof evidenceInput>;
export type Cited = Pick<ScoreEntry, 'evidence_ids' | 'evidence_by_item' | 'tracings'>;

export const NOTHING_CITED: Cited = { evidence_ids: [], evidence_by_item: {}, tracings: {} };

export function citesPhotos({ evidence_ids, evidence_by_item, tracings }: Sent): boolean {
  return (evidence_ids ?? evidence_by_item ?? tracings) !== undefined;
}

/** `byItem` with one photo supporting just these items. */
function supporting(
  byItem: Cited['evidence_by_item'],
  photoId: string,
  itemIds: readonly string[],
): Cited['evidence_by_item'] {
  const entries = [...new Set([...Object.keys(byItem), ...itemIds])].map((item) => {
    const ids = byItem[item] ?? [];
    return [
      item,
      itemIds.includes(item) ? [...new Set([...ids, photoId])] : ids.filter((id) => id !== photoId),
    ] as const;
  });
  return Object.fromEntries(entries.filter(([, ids]) => ids.length > 0));
}

export function itemsSupportedBy(byItem: Cited['evidence_by_item'], photoId: string): string[] {
  return Object.keys(byItem).filter((item) => byItem[item]?.includes(photoId));
}

function refuseStray(ledger: Ledger, encounterId: string, id: string): void {
  const photo = ledger.find('global_photos', id) ?? ledger.find('close_ups', id);
  const refuse = (message: string): Error => invalid({ field: 'evidence_ids', message });
  if (photo?.encounter_id !== encounterId) throw refuse('A supporting photo is not in this encounter.');
  if (photo.upload_state === 'failed') throw refuse('A photo whose file was refused cannot support a score.');
  if (ledger.where('addenda', (row) => row.in_error_id === id).length > 0)
    throw refuse('A photo that was entered in error cannot support a score.');
}

/**
 * What a score rests on after a write. Sending only `evidence_ids` keeps each remaining photo's items. A traced photo
 * supports its view, and its figure is worked out here whatever the client made of it.
 */
export function citedAfter(
  ledger: Ledger,
  definition: Definition,
  encounterId: string,
  earlier: Cited,
  sent: Sent,
): Cited {
  const ids = sent.evidence_ids ?? earlier.evidence_ids;
  let byItem = sent.evidence_by_item ?? earlier.evidence_by_item;
  if (!sent.evidence_by_item)
    for (const id of earlier.evidence_ids) if (!ids.includes(id)) byItem = supporting(byItem, id, []);
  for (const itemId of Object.keys(byItem)) itemOf(definition, itemId, 'evidence_by_item');

  const tracings: Cited['tracings'] = {};
  for (const id of Object.keys({ ...earlier.tracings, ...sent.tracings })) {
    const tracing = sent.tracings?.[id];
    const traced = tracing ? { tracing, percent: tracedLoss(tracing) ?? 0 } : earlier.tracings[id];
    if (tracing === null || !traced) continue;
    const photo = ledger.find('global_photos', id);
    const views = photo ? itemsJudgedOn(definition, photo).filter(isTraceable) : [];
    if (tracing && views.length === 0)
      throw invalid({
        field: `tracings.${id}`,
        message: `${definition.name} has no view to trace on that photo.`,
      });
    tracings[id] = traced;
    byItem = supporting(byItem, id, [...itemsSupportedBy(byItem, id), ...views.map((view) => view.id)]);
  }

  const evidence_ids = [...new Set([...ids, ...Object.values(byItem).flat(), ...Object.keys(tracings)])];
  for (const id of evidence_ids) if (!earlier.evidence_ids.includes(id)) refuseStray(ledger, encounterId, id);
  const evidence_by_item = Object.fromEntries(
    Object.entries(byItem).filter(([, photos]) => photos.length > 0),
  );
  return { evidence_ids, evidence_by_item, tracings };
}

/**
 * A photo that leaves the encounter supports no score there. One that changes its angle keeps its tracing, and goes
 * over to the items of its new angle unless someone chose its items. No answer ever moves.
 */
export function evidenceLeftBy(ledger: Ledger, { table, row, move }: Departure): void {
  for (const score of ledger.where('score_entries', (entry) => entry.evidence_ids.includes(row.id))) {
    const { [row.id]: _dropped, ...tracings } = score.tracings;
    const [definition] = versionsOf(BUILT_IN_DEFINITIONS, score.instrument_code);
    if (!move || move.leaves) {
      const evidence_ids = score.evidence_ids.filter((id) => id !== row.id);
      ledger.update('score_entries', score, {
        evidence_ids,
        evidence_by_item: supporting(score.evidence_by_item, row.id, []),
        tracings,
      });
    } else if (table === 'global_photos' && move.slot && definition) {
      const idsFor = (photo: typeof row): string[] => itemsJudgedOn(definition, photo).map(({ id }) => id);
      const chosen =
        itemsSupportedBy(score.evidence_by_item, row.id).sort().join() !== idsFor(row).sort().join();
      const items = idsFor(ledger.get(table, row.id));
      if (!chosen)
        ledger.update('score_entries', score, {
          evidence_by_item: supporting(score.evidence_by_item, row.id, items),
        });
    }
  }
}
