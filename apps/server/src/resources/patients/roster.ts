import {
  can,
  demand,
  EMPTY_SUMMARY,
  readingsOf,
  type ChartSummary,
  type Page,
  type Patient,
  type RosterDelta,
  type RosterEntry,
} from '@dermomap/core';
import { sql } from 'kysely';
import { PATIENT_FIELDS } from '../charts/load';
import { beyond, pageOf } from '../../platform/http/paging';
import type { Store } from '../../platform/store/store';
import { candidatesFor } from '../charts/searchIndex';

const DELTA_PAGE = 2000;

function entryFor(
  { actor }: Store,
  { summary, ...patient }: Patient & { summary: ChartSummary },
): RosterEntry {
  return { ...patient, ...(can(actor, 'view_record') && !patient.deleted_at ? summary : EMPTY_SUMMARY) };
}

export interface PatientSearch {
  q?: string;
  deleted?: boolean;
  cursor?: string;
  limit: number;
}

/** By name. It matches as core's `matching` does: folded terms hold only letters and digits, so no wildcard. */
export async function searchPatients(store: Store, search: PatientSearch): Promise<Page<RosterEntry>> {
  const { q = '', deleted, cursor, limit } = search;
  if (deleted) demand(store.actor, 'administer');
  let rows = store.select('patients').where('deleted_at', deleted ? 'is not' : 'is', null);
  const readings = readingsOf(q);
  const lists = await Promise.all(readings.map((reading) => candidatesFor(store, reading)));
  const candidates = lists.every((list) => list !== undefined) ? lists.flat() : undefined;
  if (candidates?.length === 0) return { items: [], next: null };
  if (candidates) rows = rows.where('id', 'in', candidates);
  rows = rows.where(({ and, or, eb }) =>
    or(
      readings.map(({ terms, born }) =>
        and([
          ...(born ? [eb('birth_date', 'in', born)] : []),
          ...terms.map((term) => eb('search_text', 'like', `%${term}%`)),
        ]),
      ),
    ),
  );
  if (cursor) {
    const last = store.select('patients').select(['search_text', 'id']).where('id', '=', cursor);
    rows = rows.where(beyond('>', await last.executeTakeFirst()));
  }
  const found = await rows
    .select([...PATIENT_FIELDS, 'summary'])
    // With candidates, appending nothing keeps the planner from walking the whole index of names.
    .orderBy(candidates ? sql`search_text || ''` : sql`search_text`)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return pageOf(
    found.map((row) => entryFor(store, row)),
    limit,
  );
}

/** What changed in the patient list after a sync token. A token that no longer fits starts the list afresh. */
export function rosterSince(outer: Store, token = ''): Promise<RosterDelta> {
  return outer.snapshot(async (store) => {
    const roster = await store.select('rosters').selectAll().executeTakeFirst();
    const series = `${roster?.epoch ?? 'empty'}.${can(store.actor, 'view_record') ? 'full' : 'plain'}.`;
    const version = token.startsWith(series) ? Number(token.slice(series.length)) : NaN;
    const reset = !Number.isSafeInteger(version) || version > (roster?.counter ?? 0);
    const since = reset ? 0 : version;

    const rows = await store
      .select('patients')
      .select([...PATIENT_FIELDS, 'summary', 'roster_version'])
      .where('roster_version', '>', since)
      .orderBy('roster_version')
      .limit(DELTA_PAGE)
      .execute();
    const sync_token = series + (rows.at(-1)?.roster_version ?? since);
    return {
      reset,
      items: rows.filter((row) => !row.deleted_at).map((row) => entryFor(store, row)),
      removed: rows.filter((row) => row.deleted_at).map((row) => row.id),
      next: rows.length === DELTA_PAGE ? sync_token : null,
      sync_token,
    };
  });
}
