import { can, type Actor } from '@dermomap/core';
import type { Api } from '../api/client';
import { offlineSetOf } from './photos/offlineSet';
import { PhotoStore } from './photos/photoStore';
import { ViewLog } from './photos/viewLog';
import type { Schedule } from '../schedule';
import { Outbox } from './outbox/outbox';
import type { Connection } from '../network/connection';
import { SentLog } from './queue/sent';
import { Recovery } from './restore/recovery';
import { Fetcher } from './replica/fetcher';
import { RecentCharts } from './replica/recent';
import { HeldStore } from './replica/store';
import { Drafts } from '../vault/drafts';
import type { Vault } from '../vault/vault';
import type { Workspace } from './workspaces';

export interface EnginePorts {
  api: Api;
  connection: Pick<Connection, 'watchRestores'>;
  now(): string;
  newId(): string;
  schedule: Schedule;
  photoCacheBytes: number;
  sentPhotoBytes: number;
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
  recovery: Recovery;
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
  const restored = await Recovery.stateIn(vault);
  const sent = await SentLog.open(vault, {
    now: ports.now,
    capBytes: ports.sentPhotoBytes,
    // A restore can have put a photo back in the outbox.
    dropFiles: (ids) => photos.dropUploaded(ids.filter((id) => !unsentIds().includes(id))),
  });
  const unsentIds = (): string[] => store.held.items.flatMap((item) => item.photo_ids);
  const photos: PhotoStore = await PhotoStore.open(
    vault.within('photos'),
    { api, capBytes: ports.photoCacheBytes, onViewed: (id) => views.add(id) },
    [...unsentIds(), ...sent.photoIds],
  );
  const fetcher = new Fetcher(store, {
    api,
    companion,
    recent: new RecentCharts(vault, store, ports.mostCharts),
    forgetPhotos(ids) {
      const missing = new Set(
        Object.values(restored.getState().missing).flatMap(({ lines }) => lines.map(({ id }) => id)),
      );
      return photos.forget(ids.filter((id) => !missing.has(id)));
    },
    onForgotten: (ids) => sent.forget((item) => item.patient_ids.every((id) => ids.includes(id))),
  });
  const outbox = new Outbox(store, {
    ...ports,
    photos,
    sent,
    restoreMark: () => restored.getState().mark,
    onAnswered: (ids) => fetcher.acknowledged(ids),
    onQuiet(ids) {
      if (!companion && !can(store.held.actor, 'view_record')) return;
      // If this fails the amended copy stands, until a screen asks again.
      for (const id of ids) fetcher.patient(id).catch(() => undefined);
    },
  });

  const drafts = await Drafts.open(vault.within('drafts'), ports.newId);
  const recovery = new Recovery(restored, {
    store,
    sent,
    fetcher,
    outbox,
    companion,
    schedule: ports.schedule,
  });
  const stopWatching = ports.connection.watchRestores(async (mark) => {
    await recovery.heard(mark);
    sent.expire().catch(() => undefined);
  });

  const prefetching = new Map<string, Promise<void>>();
  return {
    ...{ scope: ports.newId(), workspace, api, vault, store, fetcher, outbox, photos, views },
    ...{ drafts, recovery },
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
      await recovery.dismiss();
      await fetcher.forget(ids);
      await store.update(() => ({ rosterToken: '' }));
    },
    async resume() {
      await Promise.all([outbox.restart(), views.send()]);
      await recovery.review();
      // Held work can become an addendum only once the copy shows the signature that it met.
      const overtaken = store.held.items.filter(
        ({ hold, subject, patient_ids: [id = ''] }) =>
          hold?.code === 'encounter_signed' &&
          store.held.copies
            .get(id)
            ?.chart.encounters.some((one) => one.id === subject.encounter_id && one.state === 'draft'),
      );
      for (const id of new Set(overtaken.flatMap((item) => item.patient_ids)))
        await fetcher.patient(id).catch(() => undefined);
    },
    close() {
      stopWatching();
      recovery.stop();
      outbox.stop();
      vault.close();
    },
  };
}
