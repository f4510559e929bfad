import { expect, test } from 'vitest';
import { seeded } from '../../../../apps/server/src/demo/drawing/random';
import {
  contentsOf,
  keptIn,
  slotsOf,
  angleMapOf,
  applyWrite,
  CHART_TABLES,
  KINDS,
  ledgerOf,
  Refusal,
  replacedNotesOf,
  ruleOf,
  siteFinder,
  slotKey,
  type Chart,
} from '..';
import { clinic, CLINICIAN, INSTRUMENTS } from '../testing/clinic';
import { nextTurn, type Turn } from '../testing/mending';

const STAFF = { ...CLINICIAN, user_id: 'staff', name: 'Test Nurse', roles: ['staff'] };
const all = (charts: Chart[], table: string) => charts.flatMap((chart) => chart[table]);
const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** What somebody entered, by the id of its row. No move may change any of it. */
const ENTERED = {
  global_photos: (row) => row.sha256,
  close_ups: (row) => [row.sha256, row.x, row.y].join(),
  density_entries: (row) => row.hairs_per_cm2,
  score_entries: (row) => JSON.stringify([row.inputs, row.result]),
};

function sitesOfCloseUps(charts: Chart[]) {
  return byId(
    charts.flatMap((chart) =>
      chart.close_ups.map((row) => {
        const site = siteFinder(chart.sites)(row.site_id);
        return { id: row.id, encounter_id: row.encounter_id, site_id: site.id, label: site.label };
      }),
    ),
  );
}

/** Each row's references lead into its own chart, and its own encounter where both have one. */
function strays(chart: Chart): string[] {
  const rows = byId(CHART_TABLES.flatMap((table) => chart[table]));
  const pinnedAstray = chart.close_ups.filter(
    (row) =>
      row.global_photo_id && rows.get(row.global_photo_id)?.angle_code !== rows.get(row.site_id)?.angle_code,
  );
  const astray = CHART_TABLES.flatMap((table) =>
    chart[table].filter((row) => {
      const linked = [
        ...Object.keys(KINDS[table].references),
        'evidence_ids',
        'from_photo_id',
        'to_photo_id',
      ];
      return linked
        .flatMap((field) => row[field] ?? [])
        .some(
          (id) =>
            !rows.has(id) ||
            (row.encounter_id && (rows.get(id).encounter_id ?? row.encounter_id) !== row.encounter_id),
        );
    }),
  );
  return [...pinnedAstray, ...astray].map(({ id }) => id);
}

/** The images and entries that no screen of their encounter leads to. */
function outOfSight(chart: Chart): string[] {
  return chart.encounters.flatMap(({ id }) => {
    const slots = slotsOf(chart, id).filter(({ hasMap }) => hasMap);
    const maps = slots.map(({ key }) => angleMapOf(chart, id, key));
    const shown = byId([
      ...slots.flatMap(({ photo }) => photo ?? []),
      ...maps.flatMap(({ pins, setAside }) => [...pins, ...setAside]),
      ...keptIn(chart, id, INSTRUMENTS),
      ...contentsOf(chart, id, INSTRUMENTS).filter(({ photo, earlier }) => !photo && !earlier),
    ]);
    return Object.keys(ENTERED).flatMap((table) =>
      chart[table].filter((row) => row.encounter_id === id && !shown.has(row.id)).map((row) => row.id),
    );
  });
}

function expectNothingLost(before: Chart[], after: Chart[], { write }: Turn) {
  const deleted = ruleOf(write.kind).method === 'DELETE' ? write.id : undefined;
  for (const [table, entered] of Object.entries(ENTERED)) {
    if (ruleOf(write.kind).table === 'score_entries' && table === 'score_entries') continue;
    const now = byId(all(after, table));
    const kept = all(before, table).filter(
      (row) => row.id !== deleted && (!deleted || row.closeup_id !== deleted),
    );
    expect(kept.map(({ id }) => now.has(id) && entered(now.get(id)))).toEqual(kept.map(entered));
  }
  if (write.kind === 'site.merge' || 'site_id' in write.body) return;
  const [was, is] = [before, after].map(sitesOfCloseUps);
  // A close-up that rejoins a site takes that site's label.
  const known = all(before, 'sites').flatMap((site) => [site, ...site.former_sites].map(({ id }) => id));
  for (const { id, label, site_id } of was.values()) {
    const [typed] = label.match(/^(Scar edge|Mole \w+)/) ?? [];
    const now = is.get(id);
    if (typed && now && (now.site_id === site_id || !known.includes(now.site_id)))
      expect(now.label).toContain(typed);
  }
}

/** A current photo takes its whole slot to the other encounter, unless it is on its way back from one. */
function expectWholeAngleMoved(before: Chart[], after: Chart[], { write }: Turn) {
  const photo = all(before, 'global_photos').find(({ id }) => id === write.id);
  if (write.kind !== 'global_photo.refile' || !write.body.encounter_id || photo.superseded) return;
  const beside = all(before, 'global_photos').filter(
    (row) => row.encounter_id === photo.encounter_id && slotKey(row) === slotKey(photo),
  );
  const now = byId([...all(after, 'global_photos'), ...all(after, 'close_ups')]);
  if (beside.some(({ moved_from }) => moved_from?.startsWith(now.get(photo.id).encounter_id))) return;
  const closeUps = all(before, 'close_ups').filter(
    (row) =>
      row.encounter_id === photo.encounter_id &&
      byId(all(before, 'sites')).get(row.site_id).angle_code === photo.angle_code,
  );
  const { patient_id } = byId(all(after, 'encounters')).get(write.body.encounter_id);
  const { encounter_id } = now.get(photo.id);
  for (const { id } of [...beside, ...closeUps])
    expect(now.get(id)).toMatchObject({ patient_id, encounter_id });
}

function expectMoveBackRestoresSites(before: Chart[], after: Chart[], { back }: Turn) {
  const ledger = ledgerOf(after);
  applyWrite(ledger, back, {
    actor: CLINICIAN,
    now: '2027-01-07T00:00:00.000Z',
    instruments: INSTRUMENTS,
    side: 'server',
  });
  const [was, moved, is] = [before, after, after.map(({ patient }) => ledger.chart(patient.id))].map(
    sitesOfCloseUps,
  );
  const went = [...was.values()].filter(
    (row) => moved.get(row.id).site_id !== row.site_id || moved.get(row.id).encounter_id !== row.encounter_id,
  );
  expect(went.map(({ id }) => is.get(id))).toEqual(went);
}

test('no order of capturing and mending hides, misfiles or changes what was entered', () => {
  const played = new Set<string>();
  const [first, last] = [
    Number(process.env.SEED ?? 1),
    Number(process.env.LAST_SEED ?? process.env.SEED ?? 8),
  ];
  for (let seed = first; seed <= last; seed++) {
    const at = clinic();
    const patients = [at.patient, at.addPatient()];
    const dice = { random: seeded(seed), newId: at.newId, file: at.file };
    const guardian = { ...STAFF, user_id: 'patient', roles: [], companion_of: patients.map(({ id }) => id) };
    const actors = { clinician: CLINICIAN, staff: STAFF, patient: guardian };
    const notes: [encounterId: string, text: string][] = [];
    let charts = patients.map((patient) => at.chart(patient));

    for (let step = 0; step < 110; step++) {
      const turn = nextTurn(charts, dice);
      const { kind, id, body } = turn.write;
      try {
        at.write(kind, id, body, actors[turn.by ?? 'clinician']);
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      for (const table of ['global_photos', 'close_ups'] as const) {
        for (const row of at.ledger.where(table, (one) => one.upload_state === 'queued'))
          at.ledger.update(table, row, { upload_state: 'stored' });
      }
      if ('notes' in body) notes.push([id, body.notes]);
      const before = charts;
      charts = patients.map((patient) => at.chart(patient));
      for (const table of CHART_TABLES) if (all(charts, table).length > 0) played.add(table);

      try {
        expect(charts.flatMap(strays)).toEqual([]);
        expect(charts.flatMap(outOfSight)).toEqual([]);
        expectNothingLost(before, charts, turn);
        expectWholeAngleMoved(before, charts, turn);
        if (turn.back) expectMoveBackRestoresSites(before, charts, turn);
        for (const [encounterId, text] of notes) {
          const encounter = at.ledger.get('encounters', encounterId);
          expect([encounter.notes, ...replacedNotesOf(encounter).map((note) => note.text)]).toContain(text);
        }
      } catch (error) {
        error.message = `SEED=${seed}, step ${step}, ${JSON.stringify(turn.write)}: ${error.message}`;
        throw error;
      }
    }
  }
  // A new kind of record needs a turn in `nextTurn`.
  expect([...played].sort()).toEqual(CHART_TABLES);
}, 600_000);
