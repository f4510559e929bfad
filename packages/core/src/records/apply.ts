import { demand } from '../accounts/permissions';
import { KINDS, ledgerOf } from './kinds';
import type { Chart } from './ledger/rows';
import { parseOrRefuse, Refusal } from '../values/refusal';
import { ruleOf, type Write } from './catalogue';
import type { Change, Ledger } from './ledger/ledger';
import type { Step, WriteContext } from './ledger/rule';

/** The server measures these again, so a repeat may differ in them. */
const MEASURED = ['width', 'height'];

function sameFields(row: Record<string, unknown>, body: unknown): boolean {
  return Object.entries(body as object).every(
    ([field, value]) =>
      value === undefined || !(field in row) || MEASURED.includes(field) || row[field] === value,
  );
}

/**
 * Decides one write, on the device and on the server alike. It returns the rows that changed, or throws a
 * `Refusal` and leaves the ledger as it was. A repeated PUT changes nothing, even in a signed encounter.
 */
export function applyWrite(ledger: Ledger, write: Write, context: WriteContext): Change[] {
  const rule = ruleOf(write.kind);
  demand(context.actor, rule.permission);
  const step: Step<unknown> = {
    ...context,
    ledger,
    id: write.id,
    body: parseOrRefuse(rule.body, write.body),
  };

  if (rule.method === 'PUT' && ledger.find(rule.table, write.id)) {
    if (rule.repeats?.(step) ?? sameFields(ledger.get(rule.table, write.id), step.body)) return [];
    throw new Refusal('id_taken', 'That id belongs to a record with other content.');
  }
  return ledger.transact(() => rule.apply(step));
}

export interface Replayed {
  /** Holds the charts as a screen shows them: see `Ledger.chart`. */
  ledger: Ledger;
  /** The rows that a pending write makes or changes. */
  pendingIds: Set<string>;
}

/**
 * The last server copies with the pending writes applied over them, in order. A write that no longer fits is
 * passed over here; the server has the last word on it.
 */
export function replayPending(
  charts: readonly Chart[],
  pending: readonly { write: Write; queued_at: string }[],
  context: Pick<WriteContext, 'actor' | 'instruments'>,
): Replayed {
  const ledger = ledgerOf(charts);
  const pendingIds = new Set<string>();
  for (const { write, queued_at } of pending) {
    pendingIds.add(write.id);
    try {
      const changes = applyWrite(ledger, write, { ...context, now: queued_at, side: 'device' });
      for (const change of changes) if (!change.before) pendingIds.add(change.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return { ledger, pendingIds };
}

export interface AuditEntry {
  action: string;
  entity: string;
  entity_id: string;
  /** Ids and field names only, so that the event can outlive a purge. */
  detail: { patient_id: string; fields?: string[] };
}

/** An audit entry for each changed row. The row that the write names gets the write's own action. */
export function auditEntriesFor(write: Write, changes: readonly Change[]): AuditEntry[] {
  const { table, action } = ruleOf(write.kind);
  return changes.flatMap((change) => {
    const before: Record<string, unknown> | undefined = change.before;
    const after: Record<string, unknown> | undefined = change.after;
    const fields =
      before &&
      after &&
      Object.keys(after).filter((key) => JSON.stringify(after[key]) !== JSON.stringify(before[key]));
    const plainAction = !before ? 'create' : !after ? 'delete' : 'update';
    // A row that moves to another patient shows in the log of both.
    const patientIds = new Set(
      [before, after].flatMap((row) => (row ? String(row.patient_id ?? change.id) : [])),
    );
    return [...patientIds].map((patient_id) => ({
      action: change.table === table && change.id === write.id ? action : plainAction,
      entity: KINDS[change.table].entity,
      entity_id: change.id,
      detail: { patient_id, ...(fields && { fields }) },
    }));
  });
}
