import { createHash } from 'node:crypto';
import type { BlobStore } from '../../platform/blobs';
import type { Db } from '../../platform/db/schema';
import { blobNamesOf } from '../../platform/images/library';
import { SetupError } from '../../platform/settings/config';
import { PHOTO_TABLES } from '../../resources/media/records';
import { readOrNull } from './snapshot';

/** The photo store during a restore. */
export class RestoredPhotos {
  /** The SHA-256 of each blob that was written, as it reads back from its new place. */
  readonly #written = new Map<string, string | null>();

  private constructor(
    private readonly blobs: BlobStore,
    private readonly existing: Set<string>,
  ) {}

  /** A folder or bucket that has outlived its database may hold the only good copy of a photo, so that stays. */
  static async into(blobs: BlobStore): Promise<RestoredPhotos> {
    const existing = new Set<string>();
    for await (const name of blobs.list()) existing.add(name);
    return new RestoredPhotos(blobs, existing);
  }

  async #digestOf(name: string): Promise<string | null> {
    const stored = await readOrNull(this.blobs, name);
    return stored && createHash('sha256').update(stored).digest('hex');
  }

  async put(name: string, bytes: Buffer): Promise<void> {
    this.#written.set(name, null);
    await this.blobs.put(name, bytes);
    this.#written.set(name, await this.#digestOf(name));
  }

  /** Checks each original against its record. A photo with no file waits for one again, since a device may have it. */
  async matchRecords(db: Db): Promise<{ needed: Set<string>; photos: number; lost: string[] }> {
    const matched = { needed: new Set<string>(), photos: 0, lost: [] as string[] };
    for (const table of PHOTO_TABLES) {
      const rows = await db.selectFrom(table).select(['id', 'patient_id', 'media_key', 'sha256']).execute();
      for (const { id, patient_id, media_key, sha256 } of rows) {
        if (!media_key) continue;
        const names = blobNamesOf(media_key);
        const written = this.#written.get(names[0]);
        if ((written ?? (await this.#digestOf(names[0]))) === sha256) {
          matched.photos += 1;
          for (const name of names) matched.needed.add(name);
          continue;
        }
        if (written !== undefined)
          throw new SetupError(`Photo ${id} does not match its record. Nothing was restored.`);
        matched.lost.push(id);
        await db
          .updateTable(table)
          .set({ media_key: null, upload_state: 'queued' })
          .where('id', '=', id)
          .execute();
        await db.updateTable('patients').set({ revision: Date.now() }).where('id', '=', patient_id).execute();
      }
    }
    return matched;
  }

  async removeAllBut(needed: Set<string>): Promise<void> {
    for (const name of this.#written.keys()) {
      if (!needed.has(name) && !this.existing.has(name)) await this.blobs.delete(name);
    }
  }
}
