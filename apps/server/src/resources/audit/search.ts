import { foldText, idSchema, searchTerms, type AuditEvent, type Page } from '@dermomap/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema';
import { AUDITED_PATIENT } from '../../platform/db/tables/ledgers';
import { beyond, pageOf } from '../../platform/http/paging';
import type { Store } from '../../platform/store/store';
import { candidatesFor, FEW } from '../charts/searchIndex';

type Event = Tables['audit_events'];

/** What an index answers in time order, so that a page costs the same however long the log is. */
type Lookup = Partial<
  Pick<Event, 'id' | 'actor_id' | 'action' | 'entity' | 'entity_id'> & {
    patient_id: string;
    /** A term in so many patients' names that reading the log in order fills a page sooner. */
    common_name: string;
    /** Exports of the whole practice since then that have no event for each patient, as 0.1.0 logged them. */
    unlisted_exports_since: string;
  }
>;

export interface AuditSearch {
  entity_id?: string;
  patient_id?: string;
  action?: string;
  q?: string;
  cursor?: string;
  limit: number;
}

/** The distinct values of a column, found by hopping through its index rather than by reading the log. */
async function valuesOf(store: Store, db: Db, column: 'action' | 'entity' | 'actor_id'): Promise<string[]> {
  const least = store.select('audit_events').select(({ fn }) => fn.min(column).as('least'));
  const after = (value: unknown) => least.where(column, '>', value as string);
  const { rows } = await sql<{ found: string }>`
    with recursive hops(found) as (
      select ${after('')} union all select ${after(sql.ref('found'))} from hops where found is not null
    ) select found from hops where found is not null`.execute(db);
  return rows.map((row) => row.found);
}

export async function namesOf(db: Db, userIds: (string | null)[]): Promise<Map<string | null, string>> {
  const ids = [...new Set(userIds.flatMap((id) => id ?? []))];
  if (ids.length === 0) return new Map();
  const users = await db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute();
  return new Map(users.map(({ id, name }) => [id, name]));
}

async function patientNamesOf(store: Store, events: Event[]): Promise<Map<unknown, string>> {
  const ids = [
    ...new Set(events.flatMap(({ detail }) => (detail.patient_id ? String(detail.patient_id) : []))),
  ];
  if (ids.length === 0) return new Map();
  const patients = await store
    .select('patients')
    .select(['id', 'display_name'])
    .where('id', 'in', ids)
    .execute();
  return new Map(patients.map(({ id, display_name }) => [id, display_name]));
}

/** The ways in which an event can concern one patient. */
export async function concerning(store: Store, patient_id: string): Promise<Lookup[]> {
  const patient = await store
    .select('patients')
    .select('created_at')
    .where('id', '=', patient_id)
    .executeTakeFirst();
  return [{ patient_id }, ...(patient ? [{ unlisted_exports_since: patient.created_at }] : [])];
}

const patientsWith = (store: Store, term: string) =>
  store.select('patients').select('id').where('search_text', 'like', `%${term}%`);

/** Deleted patients are found too. */
async function patientsNamed(store: Store, term: string): Promise<Lookup[]> {
  const candidates = await candidatesFor(store, { terms: [term] });
  if (!candidates) return [{ common_name: term }];
  if (candidates.length === 0) return [];
  const found = await patientsWith(store, term).select('created_at').where('id', 'in', candidates).execute();
  const [first] = found.map(({ created_at }) => created_at).sort();
  return [
    ...found.map(({ id }) => ({ patient_id: id })),
    ...(first ? [{ unlisted_exports_since: first }] : []),
  ];
}

/** For each word of the query, the ways in which an event can match it. */
async function readQuery(store: Store, db: Db, q: string): Promise<Lookup[][]> {
  if (q.trim() === '') return [];
  const actions = await valuesOf(store, db, 'action');
  const exact: Lookup[][] = [];
  const terms: string[] = [];
  for (const word of q.toLowerCase().split(/\s+/)) {
    const id = idSchema.safeParse(word).data;
    if (id) exact.push([{ entity_id: id }, ...(await concerning(store, id)), { actor_id: id }, { id }]);
    // An action's whole name means that action, and not its parts: `view_image` is no `cache_image` by a Mr Viewer.
    else if (actions.includes(word)) exact.push([{ action: word }]);
    else terms.push(...searchTerms(word));
  }
  if (terms.length === 0) return exact;

  const actors = await namesOf(db, await valuesOf(store, db, 'actor_id'));
  const known: [string, Lookup][] = [
    ...[...actors].map(([actor_id, name]): [string, Lookup] => [name, { actor_id }]),
    ...actions.map((action): [string, Lookup] => [action, { action }]),
    ...(await valuesOf(store, db, 'entity')).map((entity): [string, Lookup] => [entity, { entity }]),
  ];
  const byTerm: Lookup[][] = [];
  for (const term of terms) {
    const named = known.filter(([label]) => foldText(label).includes(term)).map(([, lookup]) => lookup);
    byTerm.push([...named, ...(await patientsNamed(store, term)), ...(await idsStartingWith(store, term))]);
  }
  return [...exact, ...byTerm, ...(await fewWithAll(store, byTerm))];
}

/** Each of two common names is in much of the log, though few patients have both. This says so, and excludes no more. */
async function fewWithAll(store: Store, byTerm: Lookup[][]): Promise<Lookup[][]> {
  const common = byTerm.filter((ways) => ways.some((way) => way.common_name)).flat();
  const [first, ...others] = common.flatMap((way) => way.common_name ?? []);
  if (!first || others.length === 0) return [];
  const withAll = others.reduce(
    (query, term) => query.where('search_text', 'like', `%${term}%`),
    patientsWith(store, first),
  );
  const patients = await withAll.limit(FEW).execute();
  if (patients.length === FEW) return [];
  return [[...patients.map(({ id }) => ({ patient_id: id })), ...common.filter((way) => !way.common_name)]];
}

/** Screens show an id by its first digits. */
async function idsStartingWith(store: Store, term: string): Promise<Lookup[]> {
  if (!/^[0-9a-f]{6,8}$/.test(term)) return [];
  return store
    .select('audit_events')
    .select('entity_id')
    .distinct()
    .where('entity_id', '>=', term)
    .where('entity_id', '<', `${term}~`)
    .limit(20)
    .execute();
}

/** The fewest events share an id, and the most share an entity. */
const BREADTH: (keyof Lookup)[] = [
  'id',
  'entity_id',
  'unlisted_exports_since',
  'patient_id',
  'actor_id',
  'action',
  'entity',
  'common_name',
];

function breadthOf(ways: Lookup[]): number {
  return Math.max(-1, ...ways.map((way) => BREADTH.findIndex((column) => column in way)));
}

/** Appending nothing hides a column from the planner, which might otherwise choose its wider index. */
export function testsOf(store: Store, way: Lookup, { indexed }: { indexed: boolean }): Expression<SqlBool>[] {
  if (way.common_name)
    return [sql`exists ${patientsWith(store, way.common_name).where('id', '=', AUDITED_PATIENT)}`];
  if (way.unlisted_exports_since) {
    return [
      sql`(entity_id = ${store.actor.practice_id} and action || '' = 'export' and at >= ${way.unlisted_exports_since}
        and (json(detail) ->> 'itemised') is null)`,
    ];
  }
  return Object.entries(way).map(([name, value]) => {
    const column = name === 'patient_id' ? AUDITED_PATIENT : sql.ref(name);
    return indexed ? sql`${column} = ${value}` : sql`${column} || '' = ${value}`;
  });
}

/** Newest first. Each word of `q` must match the name of the actor or the patient, the action, the entity or an id. */
export function searchAudit(outer: Store, search: AuditSearch): Promise<Page<AuditEvent>> {
  const { entity_id, patient_id, action, q = '', cursor, limit } = search;
  return outer.transaction(async (store, db) => {
    const [narrowest = [{}], ...others] = [
      ...(entity_id ? [[{ entity_id }]] : []),
      ...(patient_id ? [await concerning(store, patient_id)] : []),
      ...(action ? [[{ action }]] : []),
      ...(await readQuery(store, db, q)),
    ].sort((a, b) => breadthOf(a) - breadthOf(b));

    let events = store.select('audit_events').selectAll();
    for (const ways of others) {
      events = events.where((row) => row.or(ways.flatMap((way) => testsOf(store, way, { indexed: false }))));
    }
    if (cursor) {
      const last = store.select('audit_events').select(['at', 'id']).where('id', '=', cursor);
      events = events.where(beyond('<', await last.executeTakeFirst()));
    }
    events = events
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1);

    const found = new Map<string, Event>();
    for (const way of narrowest) {
      const matching = events.where((row) => row.and(testsOf(store, way, { indexed: true })));
      for (const event of await matching.execute()) found.set(event.at + event.id, event);
    }
    const newestFirst = [...found].sort(([a], [b]) => (a < b ? 1 : -1)).map(([, event]) => event);
    const { items, next } = pageOf(newestFirst, limit);
    const names = await namesOf(
      db,
      items.map((event) => event.actor_id),
    );
    const patients = await patientNamesOf(store, items);
    return {
      items: items.map((event) => ({
        ...event,
        actor_name: names.get(event.actor_id) ?? null,
        patient_name: patients.get(event.detail.patient_id) ?? null,
      })),
      next,
    };
  });
}
