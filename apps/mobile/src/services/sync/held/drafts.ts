import type {
  Chart,
  CloseUp,
  DensityEntry,
  GlobalPhoto,
  Photo,
  ScoreEntry,
  Write,
  WriteBody,
} from '@dermomap/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { LocalPhoto, PhotoStore } from '../photos/photoStore';
import type { Piece } from './work';

/**
 * Builds the writes that put held work into one draft. A photo that the work rests on is copied from the same
 * patient's chart, since a signed one cannot move. If it is gone, a close-up is filed with no pin, and a score without
 * that evidence.
 */
export class DraftBuilder {
  readonly writes: Write[] = [];
  readonly photos: LocalPhoto[] = [];
  /** The id that each held or copied row has in the draft. */
  readonly filed = new Map<string, string>();

  constructor(
    private readonly encounter_id: string,
    private readonly chart: Chart,
    private readonly pieces: readonly Piece[],
    private readonly ports: { photos: PhotoStore; newId(): string },
  ) {}

  async build(): Promise<void> {
    // Photos that are only rested on go first, so that a retake made offline ends up current.
    const rested = this.pieces.flatMap(({ table, row }) => {
      if (table === 'close_ups') return row.global_photo_id ?? [];
      if (table === 'density_entries') return row.closeup_id ?? [];
      return table === 'score_entries'
        ? [...(row.evidence_ids ?? []), ...Object.keys(row.tracings ?? {})]
        : [];
    });
    for (const id of rested) if (!this.pieces.some((piece) => piece.id === id)) await this.photo(id);
    for (const { table, id } of this.pieces)
      if (table === 'global_photos' || table === 'close_ups') await this.photo(id);
    for (const { table, id, row } of this.pieces) {
      if (table === 'density_entries') this.density(id, row);
      if (table === 'score_entries') this.score(id, row);
    }
  }

  private add(oldId: string, write: Omit<Write, 'id'>): string {
    const id = this.ports.newId();
    this.writes.push({ ...write, id } as Write);
    this.filed.set(oldId, id);
    return id;
  }

  private density(
    id: string,
    { closeup_id = '', hairs_per_cm2, fu_per_cm2, thin_pct, count }: Partial<DensityEntry>,
  ): void {
    const body = { closeup_id: this.filed.get(closeup_id) ?? '', hairs_per_cm2, fu_per_cm2, thin_pct, count };
    if (body.closeup_id) this.add(id, { kind: 'density.create', body });
  }

  private score(id: string, score: Partial<ScoreEntry>): void {
    const {
      instrument_code,
      instrument_version,
      inputs = {},
      evidence_ids = [],
      evidence_by_item = {},
    } = score;
    const { tracings = {} } = score;
    if (!instrument_code) return;
    const moved = (ids: string[]): string[] => ids.flatMap((old) => this.filed.get(old) ?? []);
    const body: WriteBody<'score.create'> = {
      ...{ encounter_id: this.encounter_id, instrument_code, instrument_version, inputs },
      // The draft may already have a colleague's answers.
      merge: true,
      evidence_ids: moved(evidence_ids),
      tracings: Object.fromEntries(
        // A write's body holds the tracing itself, and a row holds it beside its percent.
        Object.entries(tracings).flatMap(([photoId, traced]) =>
          moved([photoId]).map((to) => [to, traced?.tracing ?? traced]),
        ),
      ),
      evidence_by_item: Object.fromEntries(
        Object.entries(evidence_by_item).map(([item, ids]) => [item, moved(ids)]),
      ),
    };
    this.add(id, { kind: 'score.create', body });
  }

  /** The id that a photo or close-up has in the draft, or null if it is gone. */
  private async photo(oldId: string | null | undefined): Promise<string | null> {
    if (!oldId) return null;
    const piece = this.pieces.find(({ id }) => id === oldId);
    const charted = [...this.chart.global_photos, ...this.chart.close_ups].find(({ id }) => id === oldId);
    if (charted?.encounter_id === this.encounter_id) this.filed.set(oldId, oldId);
    const known = this.filed.get(oldId);
    if (known) return known;
    const row = (piece?.row ?? charted) as Partial<GlobalPhoto & CloseUp> | undefined;
    const file =
      row && ((await this.ports.photos.local(oldId)) ?? (charted && (await this.storedFile(charted))));
    if (!row || !file) return null;

    const {
      width,
      height,
      captured_at,
      undated,
      angle_code,
      label,
      site_id,
      x = 0.5,
      y = 0.5,
      magnification,
      device_note,
    } = row;
    const shared = {
      ...{ encounter_id: this.encounter_id, width, height },
      sha256: bytesToHex(sha256(file.bytes)),
      captured_at: undated ? undefined : captured_at,
    };
    const id = site_id
      ? this.add(oldId, {
          kind: 'close_up.create',
          body: {
            ...shared,
            ...(await this.pin(site_id, row.global_photo_id, piece?.site)),
            x,
            y,
            magnification,
            device_note,
          },
        })
      : this.add(oldId, { kind: 'global_photo.create', body: { ...shared, angle_code, label } });
    this.photos.push({ ...file, id });
    return id;
  }

  /** The close-up's own site or, if the patient has no such site, a new one of its name. */
  private async pin(
    siteId: string,
    photoId: string | null | undefined,
    heldSite: Piece['site'],
  ): Promise<Pick<WriteBody<'close_up.create'>, 'site_id' | 'new_site' | 'global_photo_id'>> {
    const existing = this.chart.sites.find(({ id }) => id === siteId);
    const { label, angle_code } = existing ?? heldSite ?? { label: 'Close-up', angle_code: 'vertex' };
    if (!existing && !this.filed.has(siteId)) this.filed.set(siteId, this.ports.newId());
    const photo = [...this.pieces.map(({ id, row }) => ({ ...row, id })), ...this.chart.global_photos].find(
      ({ id }) => id === photoId,
    );
    const onSameAngle = photo && 'angle_code' in photo && photo.angle_code === angle_code;
    return {
      site_id: this.filed.get(siteId) ?? siteId,
      new_site: existing ? undefined : { label, angle_code },
      global_photo_id: onSameAngle ? await this.photo(photoId) : null,
    };
  }

  private async storedFile({ id, media_key, upload_state }: Photo): Promise<LocalPhoto | undefined> {
    if (upload_state === 'failed') return undefined;
    if (!media_key)
      throw new Error('A photo that this work rests on has not been uploaded yet. Try again later.');
    const { photos } = this.ports;
    const [bytes, preview] = await Promise.all([
      photos.fetch(id, media_key, 'full'),
      photos.fetch(id, media_key, 'preview'),
    ]);
    return { id, bytes, preview };
  }
}
