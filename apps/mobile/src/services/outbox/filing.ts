import { calendarDateOf, type Chart, type CloseUp, type GlobalPhoto, type Write } from '@dermomap/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Engine } from '../device/engine';
import type { LocalPhoto } from '../media/photoStore';
import { viewOf } from '../replica/view';
import { rowOf } from './describe';
import type { Item } from './items';
import { draftWorkIn, type HeldNotice } from './notices';

/** Builds the writes of a new draft. A photo that the work rests on is copied, since a signed one cannot move. */
class NewDraft {
  readonly writes: Write[] = [];
  readonly photos: LocalPhoto[] = [];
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
        this.writes.push({
          kind: 'density.create',
          id: this.newId(),
          body: { closeup_id, hairs_per_cm2, fu_per_cm2, thin_pct },
        });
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
      } else if (!rowOf(item, 'encounters')) await this.photo(item.write.id);
    }
  }

  /** The id that a photo or close-up has in the new draft. */
  private async photo(oldId: string): Promise<string> {
    const known = this.copied.get(oldId);
    if (known) return known;
    const held = this.work.find(({ write }) => write.id === oldId);
    const charted = [...this.chart.global_photos, ...this.chart.close_ups].find(({ id }) => id === oldId);
    const row = (held && (rowOf(held, 'global_photos') ?? rowOf(held, 'close_ups'))) ?? charted;
    if (!row) throw new Error('A photo that this work rests on has been deleted from the record.');

    const id = this.newId();
    const file = await this.fileOf({ ...row, media_key: charted?.media_key ?? null });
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
        global_photo_id: await this.photo(row.global_photo_id ?? ''),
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

  private async fileOf(photo: GlobalPhoto | CloseUp): Promise<LocalPhoto> {
    const local = await this.engine.photos.local(photo.id);
    if (local) return local;
    if (!photo.media_key)
      throw new Error('A photo that this work rests on has not been uploaded yet. Try again later.');
    const [bytes, preview] = await Promise.all([
      this.engine.photos.open(photo, 'full'),
      this.engine.photos.open(photo, 'preview'),
    ]);
    return { id: photo.id, bytes: bytes as Uint8Array, preview: preview as Uint8Array };
  }
}

/** Moves a notice's notes, photos, measurements and scores into a new draft, and resolves with the draft's id. */
export async function fileIntoNewDraft(
  engine: Engine,
  { first, items }: HeldNotice,
  newId: () => string,
): Promise<string> {
  const chart = viewOf(engine.store.held, first.patient_ids[0] ?? '')?.chart;
  if (!chart) throw new Error('This patient is no longer in the practice. An admin can restore them.');
  const date = chart.encounters.find(({ id }) => id === first.subject.encounter_id)?.date;
  const draft = new NewDraft(engine, chart, draftWorkIn(items), newId);
  await draft.build(date ?? calendarDateOf(new Date(first.queued_at)));
  // An addendum belongs to the signed encounter, so it stays in the notice.
  const filed = items.filter(({ write }) => write.kind !== 'addendum.create');
  await engine.outbox.submit(draft.writes, draft.photos, filed);
  return draft.id;
}
