import {
  CHART_TABLES,
  chartSchema,
  companionRecordSchema,
  hashOf,
  instrumentSchema,
  KINDS,
  PROTOCOL,
  rosterEntrySchema,
  TABLES,
} from '@dermomap/core';
import type { Changes, Vault } from '../../vault/vault';
import { fromFirstRelease } from './002-from-first-release';

/**
 * In order: the first takes a store from version 1, which 0.1.0 wrote and did not number, to version 2. Each changes
 * one workspace's rows in place, and must carry over its outbox, sent work and drafts. A released one never changes.
 */
const MIGRATIONS: ((rows: Changes) => void)[] = [fromFirstRelease];

const ROW = 'store-version';
const VERSION = MIGRATIONS.length + 1;
/** A row of a workspace is named after its user, then the workspace. */
const IN_WORKSPACE = /^([0-9a-f]{24}\.[0-9a-f-]{36}\.)(.+)$/;

interface Stamp {
  version: number;
  /** Of what is cached. It changes by itself with any new kind of record or field. */
  shape: string;
}

/** A newer app has written this store. */
export class StoreTooNew extends Error {}

function cachedShape(): string {
  const schemas = [
    ...TABLES.map((table) => KINDS[table].schema),
    companionRecordSchema,
    instrumentSchema,
    rosterEntrySchema,
  ];
  return hashOf([PROTOCOL, TABLES, schemas.map(({ shape }) => Object.keys(shape))]);
}

/** Keeps the cached copies that today's code can show, until they have been fetched again. The rest go. */
function refitCache(rows: Changes): void {
  const names = (start: string): string[] =>
    Object.keys(rows).filter((name) => name.startsWith(start) && rows[name]);
  const lists = Object.fromEntries(CHART_TABLES.map((table) => [table, []]));
  for (const name of names('copy.')) {
    const copy = rows[name] as { chart: object; record?: object };
    const chart = { ...lists, ...copy.chart };
    const fits = copy.record ? companionRecordSchema.safeParse(copy.record) : chartSchema.safeParse(chart);
    rows[name] = fits.success ? { ...copy, chart, amended: true, undo: undefined } : undefined;
    // Without its chart, nothing would remove a photo that is withdrawn.
    if (!fits.success) rows['photos.index'] = undefined;
  }
  const listed = names('roster.').every((name) => rosterEntrySchema.array().safeParse(rows[name]).success);
  for (const name of listed ? [] : names('roster.')) rows[name] = undefined;
  rows['roster-token'] = listed && rows['roster-token'] !== undefined ? '' : undefined;
  if (!instrumentSchema.array().safeParse(rows.instruments).success) rows.instruments = undefined;
  rows.queries = undefined;
}

/** Brings every user's data on the device to today's form, in one commit. A launch that needs none writes nothing. */
export async function upgradeStore(vault: Vault): Promise<void> {
  const today: Stamp = { version: VERSION, shape: cachedShape() };
  const { version = 1, shape } = (await vault.read<Stamp>(ROW)) ?? {};
  if (version > VERSION) throw new StoreTooNew();
  if (version === VERSION && shape === today.shape) return;

  const workspaces = new Map<string, Changes>();
  for (const [name, value] of await vault.entries('')) {
    const [, prefix, within] = IN_WORKSPACE.exec(name) ?? [];
    if (prefix && within)
      workspaces.set(prefix, Object.assign(workspaces.get(prefix) ?? {}, { [within]: value }));
  }
  const changes: Changes = { [ROW]: today };
  for (const [prefix, before] of workspaces) {
    const rows = { ...before };
    for (const migrate of MIGRATIONS.slice(version - 1)) migrate(rows);
    refitCache(rows);
    for (const [name, value] of Object.entries(rows))
      if (value !== before[name]) changes[prefix + name] = value;
  }
  await vault.commit(changes);
}
