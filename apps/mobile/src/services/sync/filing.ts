import { calendarDateOf, type Chart, type CloseUp, type Photo, type Write } from '@dermomap/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { isRefused } from '../api/errors';
import type { Engine } from './engine';
import type { LocalPhoto } from './photos/photoStore';
import { viewOf } from './replica/view';
import { rowOf } from './outbox/describe';
import type { Item } from './queue/items';
import { draftWorkIn, type HeldNotice } from './outbox/notices';

/**
 * Builds the writes of a new draft. A photo that the work rests on is copied, since a signed one cannot move. If it
 * has been deleted, a close-up is filed with no pin, and a score without that evidence.
 */
class NewDraft {
  readonly writes: Write[] = [];
  readonly photos: LocalPhoto[] = [];
  /** Changes to a photo that has been deleted, which have nowhere to go. */
  readonly stranded: Item[] = [];
  readonly id: string;
  private readonly copied = new Map<string, string>();

  constructor(
    private readonly engine: Engine,
    private readonly chart: Chart,
    private readonly work: Item[],
    private readonly newId: () => string,
  ) {
    this.id = newId();
  }

  async build(date: string): Promise<void> {
    const { work, id: encounter_id } = this;
    const notes = work.flatMap((item) => rowOf(item, 'encounters')?.notes ?? []).at(-1);
    this.writes.push({
      kind: 'encounter.create',
      id: encounter_id,
      body: { patient_id: this.chart.patient.id, date, notes },
    });

    // Photos that are only rested on go first, so that a retake made offline ends up current.
    const rested = work.flatMap((item) =>
      [
        rowOf(item, 'close_ups')?.global_photo_id ?? [],
        rowOf(item, 'density_entries')?.closeup_id ?? [],
        rowOf(item, 'score_entries')?.evidence_ids ?? [],
      ].flat(),
    );
    for (const id of rested) if (!work.some(({ write }) => write.id === id)) await this.photo(id);

    for (const item of work) {
      const [density, score] = [rowOf(item, 'density_entries'), rowOf(item, 'score_entries')];
      if (density) {
        const { hairs_per_cm2, fu_per_cm2, thin_pct } = density;
        const closeup_id = await this.photo(density.closeup_id);
        if (!closeup_id) this.stranded.push(item);
        else {
          const body = { closeup_id, hairs_per_cm2, fu_per_cm2, thin_pct };
          this.writes.push({ kind: 'density.create', id: this.newId(), body });
        }
      } else if (score) {
        const { instrument_code, instrument_version, inputs } = score;
        for (const id of score.evidence_ids) await this.photo(id);
        const moved = (ids: string[]): string[] => ids.flatMap((id) => this.copied.get(id) ?? []);
        const evidence_by_item = Object.fromEntries(
          Object.entries(score.evidence_by_item).map(([name, ids]) => [name, moved(ids)]),
        );
        const body = {
          encounter_id,
          instrument_code,
          instrument_version,
          inputs,
          evidence_by_item,
          evidence_ids: moved(score.evidence_ids),
        };
        this.writes.push({ kind: 'score.create', id: this.newId(), body });
      } else if (!rowOf(item, 'encounters') && !(await this.photo(item.write.id))) this.stranded.push(item);
    }
  }

  /** The id that a photo or close-up has in the new draft, or null if it is gone. */
  private async photo(oldId: string | null): Promise<string | null> {
    if (!oldId) return null;
    const known = this.copied.get(oldId);
    if (known) return known;
    const held = this.work.find(({ write }) => write.id === oldId);
    const charted = [...this.chart.global_photos, ...this.chart.close_ups].find(({ id }) => id === oldId);
    const row = (held && (rowOf(held, 'global_photos') ?? rowOf(held, 'close_ups'))) ?? charted;
    const file = (await this.engine.photos.local(oldId)) ?? (charted && (await this.storedFile(charted)));
    if (!row || !file) return null;

    const id = this.newId();
    const { width, height, captured_at } = row;
    const shared = {
      encounter_id: this.id,
      sha256: bytesToHex(sha256(file.bytes)),
      width,
      height,
      captured_at,
    };
    if ('site_id' in row) {
      const { x, y, magnification, device_note } = row;
      const pin = {
        global_photo_id: await this.photo(row.global_photo_id),
        site_id: this.site(row, held),
      };
      this.writes.push({
        kind: 'close_up.create',
        id,
        body: { ...shared, ...pin, x, y, magnification, device_note },
      });
    } else
      this.writes.push({ kind: 'global_photo.create', id, body: { ...shared, angle_code: row.angle_code } });
    this.photos.push({ ...file, id });
    this.copied.set(oldId, id);
    return id;
  }

  private site({ site_id }: CloseUp, held: Item | undefined): string {
    const site = held?.subject.site;
    if (!site || this.chart.sites.some(({ id }) => id === site_id)) return site_id;
    const id = this.copied.get(site_id) ?? this.newId();
    const { patient_id, label, angle_code } = site;
    this.writes.push({ kind: 'site.create', id, body: { patient_id, label, angle_code } });
    this.copied.set(site_id, id);
    return id;
  }

  private async storedFile({ id, media_key, upload_state }: Photo): Promise<LocalPhoto | undefined> {
    if (upload_state === 'failed') return undefined;
    if (!media_key)
      throw new Error('A photo that this work rests on has not been uploaded yet. Try again later.');
    const [bytes, preview] = await Promise.all([
      this.engine.photos.fetch(id, media_key, 'full'),
      this.engine.photos.fetch(id, media_key, 'preview'),
    ]);
    return { id, bytes, preview };
  }
}

/** Moves a notice's notes, photos, measurements and scores into a new draft, and resolves with the draft's id. */
export async function fileIntoNewDraft(
  engine: Engine,
  { first, items }: HeldNotice,
  newId: () => string,
): Promise<string> {
  const [patientId = ''] = first.patient_ids;
  const failure = await engine.fetcher.patient(patientId).catch((error: unknown) => error);
  const { chart, partial } = viewOf(engine.store.held, patientId) ?? {};
  // Without the whole chart, a photo that is merely not on this device would be taken for a deleted one.
  if (failure && !isRefused(failure) && (!chart || partial)) throw failure;
  if (!chart) throw new Error('This patient is no longer in the practice. An admin can restore them.');
  const date = chart.encounters.find(({ id }) => id === first.subject.encounter_id)?.date;
  const work = draftWorkIn(items);
  const draft = new NewDraft(engine, chart, work, newId);
  await draft.build(date ?? first.subject.date ?? calendarDateOf(new Date(first.queued_at)));
  if (draft.stranded.length === work.length)
    throw new Error('The photo that this belongs to has been deleted from the record.');
  // An addendum belongs to the signed encounter, so it stays in the notice.
  const filed = items.filter(
    (item) => item.write.kind !== 'addendum.create' && !draft.stranded.includes(item),
  );
  await engine.outbox.submit(draft.writes, draft.photos, filed);
  return draft.id;
}
