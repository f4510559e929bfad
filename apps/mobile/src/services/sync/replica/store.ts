import { sortedBy, type Actor, type Instrument, type RosterEntry } from '@dermomap/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inTurn } from '../../inTurn';
import type { Item } from '../queue/items';
import { NotSaved, type Changes, type Vault } from '../../vault/vault';
import type { Copy, Held } from './copies';

/** A change to what is held. In its maps, an undefined value removes the entry. */
export interface Update {
  put?: readonly Item[];
  remove?: readonly Item[];
  copies?: Map<string, Copy | undefined>;
  roster?: Map<string, RosterEntry | undefined>;
  rosterToken?: string;
  instruments?: Instrument[];
  /** Other rows of the vault, to change in the same commit. */
  rows?: Changes;
}

/** The list is stored in 16 parts, so that a change to one of 10,000 patients does not rewrite them all. */
const partOf = (patientId: string): string => `roster.${patientId[0]}`;

function merged<Value>(
  map: ReadonlyMap<string, Value>,
  changes: Map<string, Value | undefined> | undefined,
): ReadonlyMap<string, Value> {
  if (!changes?.size) return map;
  const next = new Map(map);
  for (const [id, value] of changes) {
    if (value) next.set(id, value);
    else next.delete(id);
  }
  return next;
}

function applied(held: Held, { put = [], remove = [], ...update }: Update): Held {
  const touched = new Set([...put, ...remove].map((item) => item.key));
  const kept = held.items.filter((item) => !touched.has(item.key));
  return {
    actor: held.actor,
    items: touched.size > 0 ? sortedBy([...kept, ...put], (item) => item.seq) : held.items,
    copies: merged(held.copies, update.copies),
    roster: merged(held.roster, update.roster),
    rosterToken: update.rosterToken ?? held.rosterToken,
    instruments: update.instruments ?? held.instruments,
  };
}

function rowsOf(update: Update, after: Held): Changes {
  const rows: Changes = { ...update.rows };
  for (const item of update.remove ?? []) rows[`outbox.${item.key}`] = undefined;
  for (const item of update.put ?? []) rows[`outbox.${item.key}`] = item;
  for (const [id, copy] of update.copies ?? []) rows[`copy.${id}`] = copy;
  for (const part of new Set([...(update.roster?.keys() ?? [])].map(partOf)))
    rows[part] = [...after.roster.values()].filter(({ id }) => partOf(id) === part);
  if (update.rosterToken !== undefined) rows['roster-token'] = update.rosterToken;
  if (update.instruments) rows.instruments = update.instruments;
  return rows;
}

/** The outbox and the server's copies, changed together: on disk first, then on screen. */
export class HeldStore {
  private readonly turn = inTurn();

  private constructor(
    private readonly vault: Vault,
    readonly state: StoreApi<Held>,
  ) {}

  static async open(vault: Vault, actor: Actor): Promise<HeldStore> {
    const [items, parts, rosterToken, instruments] = await Promise.all([
      vault.entries<Item>('outbox.'),
      vault.entries<RosterEntry[]>('roster.'),
      vault.read<string>('roster-token'),
      vault.read<Instrument[]>('instruments'),
    ]);
    const held: Held = {
      actor,
      items: sortedBy(
        items.map(([, item]) => item),
        (item) => item.seq,
      ),
      copies: new Map(),
      roster: new Map(parts.flatMap(([, entries]) => entries.map((entry) => [entry.id, entry] as const))),
      rosterToken,
      instruments,
    };
    const store = new HeldStore(
      vault,
      createStore(() => held),
    );
    await store.load(held.items.flatMap((item) => item.patient_ids));
    return store;
  }

  get held(): Held {
    return this.state.getState();
  }

  /** Brings stored copies into memory. */
  load(patientIds: readonly string[]): Promise<void> {
    return this.turn(async () => {
      const found = new Map<string, Copy>();
      for (const id of new Set(patientIds)) {
        const copy = this.held.copies.has(id) ? undefined : await this.vault.read<Copy>(`copy.${id}`);
        if (copy) found.set(id, copy);
      }
      if (found.size > 0) this.state.setState({ copies: merged(this.held.copies, found) });
    });
  }

  async storedPatientIds(): Promise<string[]> {
    return (await this.vault.names('copy.')).map((name) => name.slice('copy.'.length));
  }

  /** Decides a change from what is held, with no other change in between. If storing fails, nothing changes. */
  update(decide: (held: Held) => Update | undefined | Promise<Update | undefined>): Promise<void> {
    return this.turn(async () => this.save(await decide(this.held)));
  }

  /** As `update`, for what came from the server: a full device still shows it, until the app is closed. */
  receive(decide: (held: Held) => Update | undefined): Promise<void> {
    return this.turn(async () => {
      const update = decide(this.held);
      await this.save(update).catch((error: unknown) => {
        if (!(error instanceof NotSaved)) throw error;
        // With the old token, the list's changes come again until they are stored.
        this.state.setState(applied(this.held, { ...update, rosterToken: undefined }));
      });
    });
  }

  private async save(update: Update | undefined): Promise<void> {
    if (!update) return;
    const after = applied(this.held, update);
    await this.vault.commit(rowsOf(update, after));
    this.state.setState({ ...after, actor: this.held.actor });
  }
}
