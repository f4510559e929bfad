import { NEVER_RESTORED, restoredTo } from '@dermomap/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRefused } from '../../api/errors';
import { inTurn } from '../../inTurn';
import type { Schedule } from '../../schedule';
import type { Vault } from '../../vault/vault';
import type { Outbox } from '../outbox/outbox';
import type { Item } from '../queue/items';
import type { SentLog } from '../queue/sent';
import { distrusted, type Held } from '../replica/copies';
import type { Fetcher } from '../replica/fetcher';
import type { HeldStore } from '../replica/store';
import { viewOf } from '../replica/view';
import { linesNotIn, linesOf, type MissingRecords } from './missing';
import { requeued } from './resend';

export interface RestoreState {
  /** The server's last restore that this device has dealt with. */
  mark: string;
  /** Shown until it is dismissed. */
  notice?: { restored_to: string; resent: number };
  /** By patient id. */
  missing: Record<string, MissingRecords>;
}

export interface RecoveryPorts {
  store: HeldStore;
  sent: SentLog;
  fetcher: Fetcher;
  outbox: Outbox;
  schedule: Schedule;
  companion: boolean;
}

const ROW = 'restore';
/** The device knows the server's clock to about a minute. Sending too much again is harmless. */
const MARGIN_MS = 5 * 60_000;
const REVIEW_MS = 30_000;

/** Refused after a restore, perhaps only because a colleague's device has yet to send what it rests on. */
const awaitsOthers = ({ restore, hold }: Item): boolean =>
  Boolean(restore && hold && hold.code !== 'set_aside');

/** What a device does when its server has gone back to a backup: it sends its work again, and keeps the rest readable. */
export class Recovery {
  private readonly turn = inTurn();
  private readonly reviews = inTurn();
  /** Each chart's revision when its refused work was last tried. */
  private readonly triedAt = new Map<string, number>();
  private cancelReview: (() => void) | undefined;
  private stopped = false;

  constructor(
    readonly state: StoreApi<RestoreState>,
    private readonly ports: RecoveryPorts,
  ) {}

  static async stateIn(vault: Vault): Promise<StoreApi<RestoreState>> {
    const stored = await vault.read<RestoreState>(ROW);
    return createStore(() => stored ?? { mark: NEVER_RESTORED, missing: {} });
  }

  /** Takes the mark of each answer. A new one is dealt with in one commit, before any copy can be replaced. */
  async heard(mark: string): Promise<void> {
    if (mark === this.state.getState().mark) return;
    await this.turn(async () => {
      if (mark === this.state.getState().mark) return;
      const { store, sent, fetcher, outbox } = this.ports;
      const restored_to = restoredTo(mark);
      const since = restored_to ? Date.parse(restored_to) - MARGIN_MS : Infinity;
      await store.load(await store.storedPatientIds());
      await sent.takeSince(since, async (acknowledged, rows) => {
        let next = this.state.getState();
        await store.update((held) => {
          const { put, remove } = requeued(acknowledged, held.items);
          const resent = put.filter(({ restore, hold }) => restore === 'resent' && !hold).length;
          const wasInUse = held.rosterToken !== undefined || held.copies.size + acknowledged.length > 0;
          const notice = wasInUse && restored_to ? { restored_to, resent } : undefined;
          next = { mark, notice, missing: this.withNewerCopies(held, since) };
          fetcher.acknowledged([...held.copies.keys()]);
          const copies = new Map([...held.copies].map(([id, copy]) => [id, distrusted(copy)]));
          return { put, remove, copies, rows: { ...rows, [ROW]: next } };
        });
        this.state.setState(next, true);
      });
      void outbox.restart().then(() => this.review());
    });
  }

  /** Tries refused work again once its chart has moved on, and strikes off what has come back. It never rejects. */
  review(): Promise<void> {
    return this.reviews(async () => {
      this.cancelReview?.();
      if (this.stopped || this.outstanding().length === 0) return;
      this.cancelReview = this.ports.schedule(() => void this.review(), REVIEW_MS);
      const { store, fetcher, companion } = this.ports;
      if (!companion) await fetcher.roster();
      for (const id of this.outstanding()) {
        // Asking for a patient who is not there would fill the audit log.
        if (companion || store.held.roster.has(id) || store.held.copies.has(id)) {
          await fetcher.patient(id).catch((error: unknown) => {
            if (!isRefused(error)) throw error;
          });
          await this.tryAgain(id);
        }
        await this.compare(id);
      }
    }).catch(() => undefined);
  }

  /** Deletes what is kept of one patient or, with no id, the whole notice. */
  dismiss(patientId?: string): Promise<void> {
    return this.change(({ mark, notice, missing: { [patientId ?? '']: gone, ...others } }) =>
      patientId ? { mark, notice, missing: others } : { mark, missing: {} },
    );
  }

  stop(): void {
    this.stopped = true;
    this.cancelReview?.();
  }

  private outstanding(): string[] {
    const refused = this.ports.store.held.items.filter(awaitsOthers).flatMap((item) => item.patient_ids);
    return [...new Set([...refused, ...Object.keys(this.state.getState().missing)])];
  }

  /** A revision is the time of the chart's last change. A companion's copy holds nothing of its own but home sets. */
  private withNewerCopies({ copies, instruments = [] }: Held, since: number): RestoreState['missing'] {
    const missing = { ...this.state.getState().missing };
    for (const [id, { chart, amended, record }] of copies) {
      if (record || (chart.revision < since && !amended)) continue;
      const [earlier = [], lines] = [missing[id]?.lines, linesOf(chart, instruments)];
      missing[id] = {
        patient_name: chart.patient.display_name,
        lines: [...earlier, ...linesNotIn(lines, earlier)],
        compared: false,
      };
    }
    return missing;
  }

  private async tryAgain(patientId: string): Promise<void> {
    const { store, outbox } = this.ports;
    const chart = store.held.copies.get(patientId)?.chart;
    if (!chart || this.triedAt.get(patientId) === chart.revision) return;
    this.triedAt.set(patientId, chart.revision);
    const refused = store.held.items.filter(
      (item) => awaitsOthers(item) && item.patient_ids.includes(patientId),
    );
    const releases = refused.filter(({ hold }) => hold?.code === 'restored');
    const inForce = releases.filter(({ write }) =>
      chart.encounters.some(({ id, released }) => id === write.id && released),
    );
    if (inForce.length > 0) await outbox.discard(inForce);
    if (refused.length > releases.length)
      await outbox.retry(refused.filter((item) => !releases.includes(item)));
  }

  private compare(patientId: string): Promise<void> {
    return this.change((state) => {
      const { [patientId]: kept, ...others } = state.missing;
      const { held } = this.ports.store;
      const view = viewOf(held, patientId);
      if (!kept || held.copies.get(patientId)?.amended || view?.partial) return state;
      const lines = linesNotIn(kept.lines, view ? linesOf(view.chart, held.instruments ?? []) : []);
      if (kept.compared && lines.length === kept.lines.length) return state;
      return {
        ...state,
        missing: lines.length > 0 ? { ...others, [patientId]: { ...kept, lines, compared: true } } : others,
      };
    });
  }

  private change(decide: (state: RestoreState) => RestoreState): Promise<void> {
    return this.turn(async () => {
      const next = decide(this.state.getState());
      if (next === this.state.getState()) return;
      await this.ports.store.update(() => ({ rows: { [ROW]: next } }));
      this.state.setState(next, true);
    });
  }
}
