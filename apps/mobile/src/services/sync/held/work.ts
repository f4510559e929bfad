import {
  applyWrite,
  emptyChart,
  ledgerOf,
  Refusal,
  ruleOf,
  sortedBy,
  type Patient,
  type Rows,
  type Table,
  type Write,
} from '@dermomap/core';
import type { Item } from '../queue/items';
import { copyOf, type Held } from '../replica/copies';

export const CONTENT_TABLES = ['global_photos', 'close_ups', 'density_entries', 'score_entries'] as const;
export type ContentTable = (typeof CONTENT_TABLES)[number];

/** A photo, measurement or score as its user last left it. `id` is what their writes call it. */
export type Piece = {
  [T in ContentTable]: {
    table: T;
    id: string;
    row: Partial<Rows[T]>;
    site?: Pick<Rows['sites'], 'label' | 'angle_code'>;
  };
}[ContentTable];

const isContent = (table: Table): table is ContentTable =>
  (CONTENT_TABLES as readonly Table[]).includes(table);

/** The last held change to each row of a draft, and to its notes, leaving out rows that the user went on to delete. */
export function draftWorkIn(items: readonly Item[]): Item[] {
  const latest = new Map<string, Item>();
  for (const item of items) {
    const { kind, id, body } = item.write;
    const { table, method } = ruleOf(kind);
    if (method === 'DELETE') latest.delete(id);
    else if (table === 'encounters' ? 'notes' in body && body.notes : isContent(table)) latest.set(id, item);
  }
  return [...latest.values()];
}

/**
 * Plays held writes as if their patient and encounter were still open, since one write can change several rows. Where
 * even that fails, the row as it stood when the write was queued is used, or else the write's own body. `standIn`
 * takes the place of a patient who is gone.
 */
export function piecesIn(held: Held, items: readonly Item[], standIn: Patient, now: string): Piece[] {
  const patientIds = new Set(items.flatMap((item) => item.patient_ids));
  const ledger = ledgerOf(
    [...patientIds].map((id) => copyOf(held, id)?.chart ?? emptyChart({ ...standIn, id })),
  );
  const context = { actor: held.actor, instruments: held.instruments ?? [], now, side: 'device' } as const;
  const played = new Map<string, string>();
  function play(write: Write): void {
    try {
      const changed = applyWrite(ledger, write, context).filter(
        ({ table, after }) => after && table === ruleOf(write.kind).table,
      );
      const row = changed.find(({ id }) => id === write.id) ?? changed[0];
      if (row) played.set(write.id, row.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (ruleOf(write.kind).method !== 'POST') played.delete(write.id);
    }
  }

  for (const { write, subject, patient_ids } of items) {
    const { encounter_id: id } = subject;
    const encounter = id && ledger.find('encounters', id);
    if (encounter) ledger.update('encounters', encounter, { state: 'draft' });
    else if (id)
      play({
        kind: 'encounter.create',
        id,
        body: { patient_id: patient_ids[0] ?? '', date: now.slice(0, 10) },
      });
    play(write);
  }

  const pieces = draftWorkIn(items).flatMap(({ write, subject }): Piece[] => {
    const { table } = ruleOf(write.kind);
    if (!isContent(table)) return [];
    const bodies = items.filter((item) => item.write.id === write.id).map((item) => item.write.body);
    const sent = Object.assign({ encounter_id: subject.encounter_id }, ...bodies);
    const row = ledger.find(table, played.get(write.id) ?? '') ?? subject.row ?? sent;
    const site = ledger.find('sites', row.site_id) ?? subject.site ?? sent.new_site;
    return [{ table, id: write.id, row, site }];
  });
  // Of two rivals, the one filed last becomes current.
  return sortedBy(pieces, ({ row }) => (row.superseded ? 0 : 1));
}
