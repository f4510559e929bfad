import {
  applyWrite,
  auditEntriesFor,
  can,
  demand,
  invalid,
  ledgerOf,
  type Ledger,
  parseOrRefuse,
  receiptsOf,
  Refusal,
  rowsNeededBy,
  ruleOf,
  type Chart,
  type Receipt,
  type Ref,
  type Rows,
  type Table,
  type Write,
} from '@dermomap/core';
import type { Db } from '../../platform/db/schema';
import { practiceInstruments } from '../instruments/queries';
import { queueUpdateMail } from '../notifications/updateMail';
import { removeDiscardedFiles } from './discardedFiles';
import { once, type Outcome } from '../../platform/http/idempotency';
import type { Store } from '../../platform/store/store';
import { missing } from './load';
import { idTaken, lockCharts, saveChanges } from './save';

/** The record that a write names, as it now is or, after a deletion, as it was. A patient gets a receipt. */
export type WriteReply = Rows[Table] | Receipt;

/** The patients whose charts hold these rows. */
async function patientsHolding(store: Store, refs: Ref[]): Promise<string[]> {
  const patients: string[] = [];
  for (const ref of refs) {
    const entry = await store.select('record_ids').selectAll().where('id', '=', ref.id).executeTakeFirst();
    if (entry?.table_name !== ref.table || entry.deleted) throw missing(ref);
    patients.push(entry.patient_id);
  }
  return patients;
}

/** Locks the charts that hold these rows, also when a refile moves one to another patient while we wait. */
async function lockHolders(store: Store, refs: Ref[], locked: string[] = []): Promise<Chart[]> {
  const wanted = [...locked, ...(await patientsHolding(store, refs))];
  const charts = await lockCharts(store, wanted);
  const holders = await patientsHolding(store, refs);
  return holders.every((id) => wanted.includes(id)) ? charts : lockHolders(store, refs, wanted);
}

/** An id is used once on the whole server, and another practice's looks like any record that is not there. */
async function refuseUsedId({ actor }: Store, db: Db, ledger: Ledger, ref: Ref): Promise<void> {
  if (ledger.find(ref.table, ref.id)) return;
  const used = await db
    .selectFrom('record_ids')
    .select('practice_id')
    .where('id', '=', ref.id)
    .executeTakeFirst();
  if (used) throw used.practice_id === actor.practice_id ? idTaken() : missing(ref);
}

function replyIn(ledger: Ledger, write: Write): Outcome<WriteReply> | undefined {
  const { table, permission } = ruleOf(write.kind);
  const row = ledger.find(table, write.id);
  if (!row) return undefined;
  const patient_id = 'patient_id' in row ? row.patient_id : row.id;
  if (permission !== 'companion') return { reply: row, patient_id };
  const chart = ledger.chart(patient_id);
  const reply = chart && receiptsOf(chart).find(({ id }) => id === write.id);
  return reply && { reply, patient_id };
}

async function decide(store: Store, db: Db, write: Write, resent: boolean): Promise<Outcome<WriteReply>> {
  const { method, table, permission } = ruleOf(write.kind);
  const named = { table, id: write.id };
  const needed = rowsNeededBy(write);
  if (permission === 'companion' && 'patient_id' in write.body) {
    const id = write.body.patient_id;
    if (!store.actor.companion_of.includes(id)) throw missing({ table: 'patients', id });
  }

  // A new patient has no parent to lead to a chart, but a repeat of the PUT must find the first.
  const ledger = ledgerOf(
    write.kind === 'patient.create' ? await lockCharts(store, [write.id]) : await lockHolders(store, needed),
  );
  if (method === 'PUT') await refuseUsedId(store, db, ledger, named);
  const before = method === 'DELETE' ? replyIn(ledger, write) : undefined;
  const instruments =
    can(store.actor, 'document') || permission === 'companion' ? await practiceInstruments(store) : [];

  let changes;
  try {
    changes = applyWrite(ledger, write, {
      actor: store.actor,
      now: store.now(),
      instruments,
      side: 'server',
    });
  } catch (error) {
    throw error instanceof Refusal && error.code === 'not_found' ? missing(needed[0] ?? named) : error;
  }
  const outcome = replyIn(ledger, write) ?? before;
  if (!outcome) throw missing(named);

  await saveChanges(store, ledger, changes);
  const events = auditEntriesFor(write, changes);
  await store.audit(
    ...(resent ? events.map((event) => ({ ...event, detail: { ...event.detail, resent } })) : events),
  );
  await queueUpdateMail(store, changes);
  return outcome;
}

/** Several times what any write needs. Parsing and hashing recurse, so an unbounded depth would overflow the stack. */
const MOST_DEPTH = 24;

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((part) => isDeeperThan(depth - 1, part));
}

/**
 * The one way that a user's write reaches a chart: routes, the demo and the benchmarks all call it. The change, its
 * audit events and its idempotency key commit together. Throws a `Refusal`.
 */
export async function submitWrite(
  store: Store,
  sent: Write,
  idempotencyKey?: string,
  { resent = false } = {},
): Promise<WriteReply> {
  const rule = ruleOf(sent.kind);
  demand(store.actor, rule.permission);
  if (isDeeperThan(MOST_DEPTH, sent.body))
    throw invalid({ field: 'body', message: 'The request is nested too deeply.' });
  const write = { ...sent, body: parseOrRefuse(rule.body, sent.body) } as Write;
  const reply = await once<WriteReply>(store, { key: idempotencyKey, request: write }, (locked, db) =>
    decide(locked, db, write, resent),
  );
  // The write stands even if a file cannot be removed yet: housekeeping tries again, and logs a failure.
  if (rule.method === 'DELETE') await removeDiscardedFiles(store).catch(() => undefined);
  return reply;
}
