import {
  chartOfRecord,
  hashOf,
  photoIdsIn,
  withChanges,
  type Chart,
  type ChartChanges,
  type CompanionRecord,
  type Instrument,
  type RosterDelta,
  type RosterEntry,
} from '@dermomap/core';
import { withQuery, type Api } from '../../api/client';
import { isRefused } from '../../api/errors';
import { distrusted, rosterEntryOf, serverChartOf, type Copy, type Held } from './copies';
import type { RecentCharts } from './recent';
import type { HeldStore, Update } from './store';

export interface FetcherPorts {
  api: Api;
  companion: boolean;
  recent: RecentCharts;
  /** These photos are no longer the user's to see. */
  forgetPhotos(photoIds: string[]): Promise<void>;
  /** These patients are deleted, or no longer the user's to see. */
  onForgotten(patientIds: string[]): Promise<void>;
}

function photosOf(copy: Copy | undefined): string[] {
  if (!copy) return [];
  const { global_photos, close_ups } = copy.chart;
  return [
    ...[...global_photos, ...close_ups].map(({ id }) => id),
    ...(copy.record ? photoIdsIn(copy.record) : []),
  ];
}

/** Stores copies, and brings the patient list into line with them. */
export function withCopies(held: Held, copies: Map<string, Copy | undefined>): Update {
  const roster = new Map<string, RosterEntry | undefined>();
  for (const [id, copy] of copies) {
    const listed = copy && !copy.record && !copy.chart.patient.deleted_at;
    const entry = listed ? rosterEntryOf(copy, held) : undefined;
    if (hashOf(entry ?? null) !== hashOf(held.roster.get(id) ?? null)) roster.set(id, entry);
  }
  return { copies, roster };
}

/** Fetches the server's copies. One that was asked for before an acknowledgement never replaces it. */
export class Fetcher {
  private moment = 0;
  /** For each patient, the moment of what the device holds. */
  private readonly heldAsOf = new Map<string, number>();
  private readonly amendedAt = new Map<string, number>();

  constructor(
    private readonly store: HeldStore,
    private readonly ports: FetcherPorts,
  ) {}

  /** Notes that the server has just acknowledged a change to these patients. */
  acknowledged(patientIds: readonly string[]): void {
    for (const id of patientIds) {
      this.heldAsOf.set(id, ++this.moment);
      this.amendedAt.set(id, this.moment);
    }
  }

  async patient(id: string): Promise<void> {
    await this.store.load([id]);
    try {
      await this.refresh(id);
    } finally {
      // Opening a chart offline counts too. If the order cannot be stored, the next opening tries again.
      await this.clearOldest(id).catch(() => undefined);
    }
  }

  /** Fetches what changed in the patient list since last time. */
  async roster(): Promise<void> {
    const asked = ++this.moment;
    const since = this.store.held.rosterToken;
    const changed = new Map<string, RosterEntry | undefined>();
    let page: RosterDelta | undefined;
    do {
      page = await this.ports.api.get<RosterDelta>(withQuery('/roster', 'since', page?.sync_token ?? since));
      if (page.reset) {
        for (const id of [...changed.keys(), ...this.store.held.roster.keys()]) changed.set(id, undefined);
        if (since) await this.distrustRevisions();
      }
      for (const entry of page.items) changed.set(entry.id, entry);
      for (const id of page.removed) changed.set(id, undefined);
    } while (page.next);

    const { sync_token } = page;
    await this.store.receive((held) => {
      if (held.rosterToken !== since) changed.clear();
      if (held.rosterToken !== since || (changed.size === 0 && sync_token === since)) return undefined;
      const overtaken = [...changed.keys()].filter((id) => (this.amendedAt.get(id) ?? 0) > asked);
      for (const id of overtaken) changed.delete(id);
      // With the old token, the entries passed over come again next time.
      return { roster: changed, rosterToken: overtaken.length > 0 ? (since ?? '') : sync_token };
    });
    const removed = [...changed].flatMap(([id, entry]) => (entry ? [] : id));
    if (removed.length > 0) await this.forget(removed);
  }

  async instruments(): Promise<void> {
    const instruments = await this.ports.api.all<Instrument>('/instruments');
    await this.store.receive((held) =>
      JSON.stringify(held.instruments) === JSON.stringify(instruments) ? undefined : { instruments },
    );
  }

  /** Clears the device's copy of these patients, with their photos. Unsent work stays in the outbox. */
  async forget(patientIds: string[]): Promise<void> {
    await this.store.load(patientIds);
    const { copies, roster } = this.store.held;
    const photoIds = patientIds.flatMap((id) => [
      ...photosOf(copies.get(id)),
      roster.get(id)?.thumbnail?.id ?? id,
    ]);
    await this.store.update((held) => withCopies(held, new Map(patientIds.map((id) => [id, undefined]))));
    await this.ports.forgetPhotos(photoIds);
    await this.ports.onForgotten(patientIds);
  }

  private async refresh(id: string): Promise<void> {
    for (let overtaken = true; overtaken;) {
      const unborn = this.store.held.items.some(
        ({ write }) => write.kind === 'patient.create' && write.id === id,
      );
      if (unborn) return;
      const asked = ++this.moment;
      const before = this.store.held.copies.get(id);
      const copy = await this.ask(id, before).catch(async (error: unknown) => {
        if (isRefused(error) && [403, 404].includes(error.status)) await this.forget([id]);
        throw error;
      });
      await this.store.receive((held) => {
        const outdated = (this.heldAsOf.get(id) ?? 0) > asked;
        overtaken = outdated && held.copies.get(id)?.amended !== false;
        if (outdated || !copy) return undefined;
        this.heldAsOf.set(id, asked);
        return withCopies(held, new Map([[id, copy]]));
      });
      if (!copy || overtaken) continue;
      const visible = new Set(photosOf(this.store.held.copies.get(id)));
      await this.ports.forgetPhotos(photosOf(before).filter((photoId) => !visible.has(photoId)));
    }
  }

  /** A data folder that was copied back by hand bears no mark of a restore, but starts the list afresh. */
  private async distrustRevisions(): Promise<void> {
    await this.store.load(await this.store.storedPatientIds());
    await this.store.update(({ copies }) => ({
      copies: new Map([...copies].map(([id, copy]) => [id, distrusted(copy)])),
    }));
  }

  /** Clears the charts beyond the cap, with their photos. The patients stay in the list. */
  private async clearOldest(openedId: string): Promise<void> {
    const oldest = await this.ports.recent.opened(openedId);
    if (oldest.length === 0) return;
    await this.store.load(oldest);
    let photoIds: string[] = [];
    await this.store.update(({ items, copies, roster }) => {
      const idle = oldest.filter((id) => !items.some((item) => item.patient_ids.includes(id)));
      photoIds = idle.flatMap((id) =>
        photosOf(copies.get(id)).filter((photoId) => photoId !== roster.get(id)?.thumbnail?.id),
      );
      return { copies: new Map(idle.map((id) => [id, undefined])) };
    });
    await this.ports.forgetPhotos(photoIds);
  }

  /** Undefined when the copy held is still the server's. */
  private async ask(id: string, held: Copy | undefined): Promise<Copy | undefined> {
    const current = held?.amended === false ? held : undefined;
    if (this.ports.companion) {
      const record = await this.ports.api.get<CompanionRecord>(`/companion/patients/${id}`);
      if (JSON.stringify(record) === JSON.stringify(current?.record)) return undefined;
      return { record, chart: chartOfRecord(record), amended: false };
    }
    const path = `/patients/${id}/chart`;
    const whole = async (): Promise<Copy> => ({
      chart: await this.ports.api.get<Chart>(path),
      amended: false,
    });
    const served = serverChartOf(held);
    if (!served) return whole();
    try {
      const changes = await this.ports.api.get<ChartChanges | undefined>(
        `${path}/changes?since=${served.revision}`,
      );
      if (!changes && current) return undefined;
      return { chart: changes ? withChanges(served, changes) : served, amended: false };
    } catch (error) {
      if (isRefused(error) && error.code === 'revision_unknown') return whole();
      throw error;
    }
  }
}
