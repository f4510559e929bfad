import { CHART_TABLES, companionPhotoIds, withChanges, type Chart } from '@dermomap/core';
import { LRUCache } from 'lru-cache';
import type { Store } from '../../platform/store/store';
import { loadChanges, loadChart, loadPatient } from './load';

// The charts in use stay in memory, so that a write costs no more in a long record than in a short one. Each use checks
// the revision in the database and reads only the rows that changed, so several servers always agree.

/** About 40 MB. */
const MOST_ROWS = 50_000;
const KEPT_MS = 30 * 60_000;

const caches = new WeakMap<object, LRUCache<string, Chart>>();
const uncommitted = new WeakSet<Store>();
const sharedPhotos = new WeakMap<Chart, Map<string, Set<string>>>();

function cacheOf({ services }: Store): LRUCache<string, Chart> {
  const cache =
    caches.get(services) ??
    new LRUCache<string, Chart>({
      maxSize: MOST_ROWS,
      sizeCalculation: (chart) => CHART_TABLES.reduce((rows, table) => rows + chart[table].length, 1),
      ttl: KEPT_MS,
      ttlAutopurge: true,
    });
  caches.set(services, cache);
  return cache;
}

/** This transaction has changed a chart and may yet roll back, so nothing that it reads is kept. */
export function noteUncommitted(store: Store): void {
  uncommitted.add(store);
}

/** As `loadChart`. The result is shared, so it must not be altered. */
export function recentChart(outer: Store, patientId: string): Promise<Chart | undefined> {
  const cache = cacheOf(outer);
  return outer.snapshot(async (store) => {
    const head = await loadPatient(store, patientId);
    if (!head) return undefined;
    const known = cache.get(patientId);
    if (known?.revision === head.revision) return known;
    const chart =
      known && known.revision < head.revision
        ? withChanges(known, await loadChanges(store, head, known.revision))
        : await loadChart(store, patientId);
    if (!uncommitted.has(store)) cache.set(patientId, chart);
    return chart;
  });
}

/** The photos of a patient that the caller may open through a companion link. */
export async function linkedPhotoIds(store: Store, patientId: string): Promise<ReadonlySet<string>> {
  const chart = store.actor.companion_of.includes(patientId) && (await recentChart(store, patientId));
  if (!chart) return new Set();
  const { user_id } = store.actor;
  const byReader = sharedPhotos.get(chart) ?? new Map<string, Set<string>>();
  const ids = byReader.get(user_id) ?? companionPhotoIds(chart, user_id);
  sharedPhotos.set(chart, byReader.set(user_id, ids));
  return ids;
}
