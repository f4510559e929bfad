import { calendarDateOf, KINDS, ruleOf, type Chart, type Table, type Write } from '@dermomap/core';
import { isRefused } from '../../api/errors';
import type { HeldNotice } from '../outbox/notices';
import type { Outbox } from '../outbox/outbox';
import type { LocalPhoto, PhotoStore } from '../photos/photoStore';
import type { Item } from '../queue/items';
import type { Fetcher } from '../replica/fetcher';
import type { HeldStore } from '../replica/store';
import { viewOf } from '../replica/view';
import { inWords, isAddendum } from './addenda';
import { DraftBuilder } from './drafts';
import { CONTENT_TABLES, draftWorkIn, piecesIn, type Piece } from './work';

export interface FilingPorts {
  store: HeldStore;
  fetcher: Fetcher;
  outbox: Outbox;
  photos: PhotoStore;
  now(): string;
  newId(): string;
}

const tableOf = ({ write }: Item): Table => ruleOf(write.kind).table;
const isContent = (item: Item): boolean => CONTENT_TABLES.some((table) => table === tableOf(item));

/** Labels, treatments and their like, which belong to a patient and to no encounter. */
function isPatientRecord(item: Item): boolean {
  const table = tableOf(item);
  return (
    !['patients', 'encounters', 'sites', 'alignments'].includes(table) &&
    !('encounter_id' in KINDS[table].schema.shape)
  );
}

/** Whether a notice holds anything that could go into a chart. */
export function isFileable({ items }: HeldNotice): boolean {
  const made = (item: Item): boolean => isPatientRecord(item) && ruleOf(item.write.kind).method === 'PUT';
  return draftWorkIn(items).length > 0 || items.some((item) => isAddendum(item) || made(item));
}

async function wholeChart(
  { store, fetcher }: FilingPorts,
  notice: HeldNotice,
  patientId: string,
): Promise<Chart> {
  const failure = await fetcher.patient(patientId).catch((error: unknown) => error);
  const items = store.held.items.filter(({ key }) => !notice.items.some((item) => item.key === key));
  const { chart, partial } = viewOf({ ...store.held, items }, patientId) ?? {};
  // Without the whole chart, a photo that is merely not on this device would be taken for a deleted one.
  if (failure && !isRefused(failure) && (!chart || partial)) throw failure;
  if (!chart)
    throw new Error('This patient is no longer in the practice. File the work under another patient.');
  return chart;
}

/** A piece that the user had already refiled to someone else waits to be filed under that patient. */
function piecesFor(patientId: string, sourceId: string | undefined, pieces: Piece[]): Piece[] {
  const of = (id: string | undefined): Piece[] =>
    pieces.filter(({ row }) => (row.patient_id ?? sourceId) === id);
  return of(patientId).length > 0 ? of(patientId) : of(sourceId);
}

/**
 * Moves a notice's work into a patient's chart, by default its own: each encounter's into that encounter if it is
 * still a draft there, and otherwise into a new one. What has nowhere to go stays in the notice. Resolves with the last
 * draft's id.
 */
export async function fileWork(
  ports: FilingPorts,
  notice: HeldNotice,
  patient_id = notice.first.patient_ids[0] ?? '',
): Promise<string | undefined> {
  const { items, first } = notice;
  const [sourceId] = first.patient_ids;
  const chart = await wholeChart(ports, notice, patient_id);
  const { held } = ports.store;
  const everyPiece = piecesIn(held, items, chart.patient, ports.now());
  const pieces = piecesFor(patient_id, sourceId, everyPiece);
  const writes: Write[] = [];
  const photos: LocalPhoto[] = [];
  const filed = new Set<string>();
  let draftId: string | undefined;

  const encounterOf = ({ id, row }: Piece): string | undefined =>
    row.encounter_id ?? items.find(({ write }) => write.id === id)?.subject.encounter_id;
  for (const oldId of new Set([
    ...items.map(({ subject }) => subject.encounter_id),
    ...pieces.map(encounterOf),
  ])) {
    const own = items.filter(({ subject }) => subject.encounter_id === oldId);
    const existing = chart.encounters.find(({ id }) => id === oldId);
    const id = existing?.state === 'draft' ? existing.id : ports.newId();
    const builder = new DraftBuilder(
      id,
      chart,
      pieces.filter((piece) => encounterOf(piece) === oldId),
      ports,
    );
    await builder.build();

    // An addendum belongs to its signed encounter, and becomes notes only where that is missing.
    const texts = [
      ...draftWorkIn(own).filter((item) => tableOf(item) === 'encounters'),
      ...(existing?.state === 'signed' ? [] : own.filter(isAddendum)),
    ];
    const notes = inWords(texts, held.instruments ?? []);
    if (!notes && !pieces.some((piece) => builder.filed.has(piece.id))) continue;
    const date = existing?.date ?? own.at(-1)?.subject.date ?? calendarDateOf(new Date(ports.now()));
    if (id !== existing?.id) writes.push({ kind: 'encounter.create', id, body: { patient_id, date, notes } });
    else if (notes) writes.push({ kind: 'encounter.update', id, body: { notes, seen_notes: '' } });
    writes.push(...builder.writes);
    photos.push(...builder.photos);
    for (const done of [...builder.filed.keys(), ...texts.map(({ write }) => write.id)]) filed.add(done);
    draftId = id;
  }

  for (const { write } of items.filter(isPatientRecord)) {
    const restsOnScore = 'score_id' in write.body && write.body.score_id;
    if (restsOnScore || (ruleOf(write.kind).method !== 'PUT' && !filed.has(write.id))) continue;
    writes.push({
      ...write,
      body: { ...write.body, ...('patient_id' in write.body && { patient_id }) },
    } as Write);
    filed.add(write.id);
  }
  if (writes.length === 0)
    throw new Error('The photo that this belongs to has been deleted from the record.');

  const holdsInput = (item: Item): boolean =>
    isContent(item)
      ? everyPiece.some(({ id }) => id === item.write.id)
      : isAddendum(item) || isPatientRecord(item);
  const isMessage = ({ write }: Item): boolean =>
    write.kind === 'encounter.release' && Boolean(write.body.message);
  const left = (item: Item): boolean => isMessage(item) || (holdsInput(item) && !filed.has(item.write.id));
  await ports.outbox.submit(
    writes,
    photos,
    items.filter((item) => !left(item)),
  );
  return draftId;
}
