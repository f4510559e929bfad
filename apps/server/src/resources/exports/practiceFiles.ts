import type { Db } from '../../platform/db/schema';
import type { Store } from '../../platform/store/store';
import { loadChart } from '../charts/load';
import { practiceInstruments } from '../instruments/queries';
import { auditExport, auditPracticeExport, type Export } from './audit';
import { jsonOf, recordFiles, storedPhotoIds } from './recordFiles';
import { pathMaker, plainName, type ZipEntry } from './zip';

const EVENTS_AT_ONCE = 2000;
/** Beside the charts and the log. The practice's other tables hold only secrets, or what follows from these. */
const OWN_TABLES = ['memberships', 'companion_links', 'openings', 'sent_reminders', 'calibrations'] as const;

async function* auditLines(store: Store): AsyncGenerator<string> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page = store.select('audit_events').selectAll().orderBy('id').limit(EVENTS_AT_ONCE);
    const events: { id: string }[] = await page.where('id', '>', after).execute();
    yield events.map((event) => `${JSON.stringify(event)}\n`).join('');
    after = events.at(-1)?.id;
  }
}

/** The practice's own rows. Of an account it gives the name and address, and nothing that signs anyone in. */
async function practiceRows(store: Store, db: Db): Promise<object> {
  const users = db
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where(({ eb, or }) =>
      or(
        (['memberships', 'companion_links'] as const).map((table) =>
          eb('id', 'in', store.select(table).select('user_id')),
        ),
      ),
    );
  return {
    practice: await store.practice(),
    users: await users.execute(),
    ...Object.fromEntries(
      await Promise.all(
        OWN_TABLES.map(async (table) => [table, await store.select(table).selectAll().execute()]),
      ),
    ),
    instruments: await practiceInstruments(store),
  };
}

/** Everything that a practice holds, a patient at a time. Deleted patients that are not yet purged are included. */
export async function* practiceFiles(
  store: Store,
  db: Db,
  onPatient: (done: number, total: number) => void,
): AsyncGenerator<ZipEntry> {
  const made: Export = { format: 'zip', what: 'record', practice_wide: true };
  await auditPracticeExport(store, made);
  yield [
    'practice.json',
    jsonOf({ format: 1, exported_at: store.now(), ...(await practiceRows(store, db)) }),
  ];

  const instruments = await practiceInstruments(store);
  const patients = await store.select('patients').select('id').orderBy('search_text').execute();
  const pathOf = pathMaker();
  for (const [index, { id }] of patients.entries()) {
    const chart = await loadChart(store, id);
    if (!chart) continue;
    const { deleted_at, chart_no, display_name } = chart.patient;
    const folder = pathOf(
      `${deleted_at ? 'Deleted patients' : 'Patients'}/${plainName(`${chart_no} ${display_name}`)}`,
    );
    await auditExport(store, id, made, storedPhotoIds(chart));
    yield* recordFiles(store, chart, instruments, `${folder}/`);
    onPatient(index + 1, patients.length);
  }
  yield ['audit-events.jsonl', auditLines(store)];
}
