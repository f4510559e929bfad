import type { Api } from '../api/client';
import { isRefused } from '../api/errors';
import { inTurn } from '../inTurn';
import type { Schedule } from '../outbox/lane';
import type { Vault } from '../vault/vault';

const GATHER_MS = 2_000;
const BATCH = 100;

/** Photos opened from the device's cache, kept until the server has them in its audit log. */
export class ViewLog {
  private readonly turn = inTurn();
  /** A screen opens one photo at several sizes, which counts as one view. */
  private readonly gathering = new Set<string>();

  constructor(
    private readonly vault: Vault,
    private readonly ports: { api: Api; schedule: Schedule; newId(): string },
  ) {}

  add(photoId: string): void {
    if (this.gathering.has(photoId)) return;
    if (this.gathering.size === 0) {
      this.ports.schedule(() => {
        this.gathering.clear();
        void this.send();
      }, GATHER_MS);
    }
    this.gathering.add(photoId);
    this.vault.commit({ [this.ports.newId()]: photoId }).catch(() => this.gathering.delete(photoId));
  }

  /** What cannot be sent now waits for the next view, reconnection or launch. */
  send(): Promise<void> {
    return this.turn(async () => {
      const views = await this.vault.entries<string>('');
      while (views.length > 0) {
        const batch = views.splice(0, BATCH);
        await this.ports.api.post('/image-views', { photo_ids: batch.map(([, id]) => id) }).catch((error) => {
          if (!isRefused(error)) throw error;
        });
        await this.vault.commit(Object.fromEntries(batch.map(([name]) => [name, undefined])));
      }
    }).catch(() => undefined);
  }
}
