import { can, type Actor } from '@dermomap/core';
import type { Api } from '../api/client';
import { offlineSetOf } from './photos/offlineSet';
import { PhotoStore } from './photos/photoStore';
import { ViewLog } from './photos/viewLog';
import type { Schedule } from '../schedule';
import { Outbox } from './outbox/outbox';
import { Fetcher } from './replica/fetcher';
import { RecentCharts } from './replica/recent';
import { HeldStore } from './replica/store';
import { Drafts } from '../vault/drafts';
import type { Vault } from '../vault/vault';
import type { Workspace } from './workspaces';

export interface EnginePorts {
  api: Api;
  now(): string;
  newId(): string;
  schedule: Schedule;
  photoCacheBytes: number;
  mostCharts: number;
}

/** One user's data in one workspace: its copies, outbox, photos and drafts. */
export interface Engine {
  /** Differs for each opening, so that nothing cached in memory is shared between two. */
  scope: string;
  workspace: Workspace;
  api: Api;
  vault: Vault;
  store: HeldStore;
  fetcher: Fetcher;
  outbox: Outbox;
  photos: PhotoStore;
  views: ViewLog;
  drafts: Drafts;
  /** Fetches the photos that this patient's next visit needs offline. */
  prefetch(patientId: string): Promise<void>;
  /** Clears the charts and photos of a member whose role no longer includes them. */
  dropForbidden(): Promise<void>;
  /** Tries everything that is waiting, at once. */
  resume(): Promise<void>;
  close(): void;
}

export async function openEngine(
  vault: Vault,
  workspace: Workspace,
  actor: Actor,
  ports: EnginePorts,
): Promise<Engine> {
  const { api } = ports;
  const companion = workspace.kind === 'companion';
  const store = await HeldStore.open(vault, actor);
  const views = new ViewLog(vault.within('views'), ports);
  const photos = await PhotoStore.open(
    vault.within('photos'),
    { api, capBytes: ports.photoCacheBytes, onViewed: (id) => views.add(id) },
    store.held.items.flatMap((item) => item.photo_ids),
  );
  const recent = new RecentCharts(vault, store, ports.mostCharts);
  const fetcher = new Fetcher(store, { api, companion, recent, forgetPhotos: (ids) => photos.forget(ids) });
  const outbox = new Outbox(store, {
    ...ports,
    photos,
    onAnswered: (ids) => fetcher.acknowledged(ids),
    onQuiet(ids) {
      if (!companion && !can(store.held.actor, 'view_record')) return;
      // If this fails the amended copy stands, until a screen asks again.
      for (const id of ids) fetcher.patient(id).catch(() => undefined);
    },
  });

  const prefetching = new Map<string, Promise<void>>();
  return {
    ...{ scope: ports.newId(), workspace, api, vault, store, fetcher, outbox, photos, views },
    drafts: await Drafts.open(vault.within('drafts'), ports.newId),
    prefetch(patientId) {
      const run = (prefetching.get(patientId) ?? Promise.resolve()).then(() => {
        const copy = store.held.copies.get(patientId);
        return copy && photos.prefetch(offlineSetOf(copy));
      });
      prefetching.set(patientId, run);
      return run;
    },
    async dropForbidden() {
      const ids = companion || can(store.held.actor, 'view_record') ? [] : await store.storedPatientIds();
      if (ids.length === 0) return;
      await fetcher.forget(ids);
      await store.update(() => ({ rosterToken: '' }));
    },
    async resume() {
      await Promise.all([outbox.restart(), views.send()]);
    },
    close() {
      outbox.stop();
      vault.close();
    },
  };
}
