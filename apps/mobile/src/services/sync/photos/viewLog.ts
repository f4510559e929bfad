import type { Api } from '../../api/client';
import { isRefused } from '../../api/errors';
import { inTurn } from '../../inTurn';
import type { Schedule } from '../../schedule';
import type { Vault } from '../../vault/vault';

const GATHER_MS = 2_000;

/** The photos opened at one moment. Its row's name is its Idempotency-Key. */
interface Views {
  photo_ids: string[];
  viewed_at?: string;
}

export interface ViewLogPorts {
  api: Api;
  schedule: Schedule;
  now(): string;
  newId(): string;
}

/** Photos opened from the device's cache, kept until the server has them in its audit log. */
export class ViewLog {
  private readonly turn = inTurn();
  /** A screen opens one photo at several sizes, which counts as one view. */
  private gathering: { key: string; views: Views } | undefined;
  private readonly unsent = new Map<string, Views>();

  constructor(
    private readonly vault: Vault,
    private readonly ports: ViewLogPorts,
  ) {}

  add(photoId: string): void {
    if (!this.gathering) {
      this.gathering = { key: this.ports.newId(), views: { photo_ids: [], viewed_at: this.ports.now() } };
      this.ports.schedule(() => {
        this.gathering = undefined;
        void this.send();
      }, GATHER_MS);
    }
    const { key, views } = this.gathering;
    if (views.photo_ids.includes(photoId)) return;
    views.photo_ids.push(photoId);
    // If the device is full, the views are still sent from memory.
    this.unsent.set(key, views);
    this.vault.commit({ [key]: views }).catch(() => undefined);
  }

  /** What cannot be sent now waits for the next view, reconnection or launch. */
  send(): Promise<void> {
    return this.turn(async () => {
      const rows = await this.vault.entries<Views>('');
      for (const [key, views] of new Map([...rows, ...this.unsent])) {
        if (key === this.gathering?.key) continue;
        await this.ports.api.post('/image-views', views, key).catch((error) => {
          if (!isRefused(error)) throw error;
        });
        this.unsent.delete(key);
        await this.vault.commit({ [key]: undefined });
      }
    }).catch(() => undefined);
  }
}
