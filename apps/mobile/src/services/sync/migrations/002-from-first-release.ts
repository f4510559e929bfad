// Frozen. It names no type or schema of today's, since it must go on reading what 0.1.0 wrote.
import { derivedId, hashOf } from '@dermomap/core';

type Fields = Record<string, unknown>;
type Row = Fields & { id: string };

interface Item {
  key: string;
  seq: number;
  lane: string;
  write: { kind: string; id: string; body: Fields };
  queued_at: string;
  patient_ids: string[];
  subject: { encounter_id?: string; row?: Row; site?: Row };
  hold?: object;
}

const PHOTO = { undated: false, moved_from: null };

/** The new fields of each table, as the server's migrations fill them. */
const ADDED: Record<string, Fields> = {
  encounters: {
    notes_author_id: null,
    notes_author_name: null,
    released_at: null,
    signed_device_at: null,
    shared_shot_ids: [],
  },
  global_photos: { ...PHOTO, label: null },
  close_ups: PHOTO,
  sites: { former_sites: [] },
  density_entries: { count: null },
  score_entries: { rated: true, tracings: {} },
};

const ITEMS: Record<string, string[]> = {
  SALT: ['vertex', 'right', 'left', 'posterior'],
  LPPAI: [
    'pruritus',
    'pain',
    'burning',
    'scalp_erythema',
    'perifollicular_erythema',
    'perifollicular_scale',
    'pull_test',
    'spreading',
  ],
  FFASS: [
    'frontal_cm',
    'temporal_left_cm',
    'temporal_right_cm',
    'eyebrows',
    'erythema_severity',
    'erythema_extent',
    'hyperkeratosis_severity',
    'hyperkeratosis_extent',
    'pruritus_severity',
    'pruritus_frequency',
    'pain_severity',
    'pain_frequency',
  ],
  HAIRLINE: ['glabella_cm', 'temple_left_cm', 'temple_right_cm'],
};

/** By the first word of a write's kind. */
const TABLE_OF: Record<string, string> = {
  patient: 'patients',
  encounter: 'encounters',
  home_set: 'encounters',
  global_photo: 'global_photos',
  close_up: 'close_ups',
  site: 'sites',
  density: 'density_entries',
  score: 'score_entries',
  baseline: 'baselines',
};

/** A page that was left open through the server's upgrade has cached rows in the new form, which stay as they are. */
function newRow(table: string, row: Row): Row {
  const filled = { ...ADDED[table], ...row };
  if (table === 'baselines')
    return { outside_score_id: row.outside_date ? derivedId(row.id, 'outside score') : null, ...row };
  if (table === 'score_entries') {
    const rater = { name: row.entered_by_name, reported_on: null };
    return {
      answered_by: Object.fromEntries(Object.keys(row.inputs as Fields).map((item) => [item, rater])),
      ...filled,
    };
  }
  if (table !== 'encounters') return filled;
  const replaced = (row.overwritten_notes as unknown[]).map((text) =>
    typeof text === 'string' ? { text, author_id: null, author_name: null } : text,
  );
  return { ...filled, overwritten_notes: replaced };
}

/** A home set, its review and its retake request were fields of an encounter. These ids last until the next fetch. */
function homeRecords(chart: Fields): Fields {
  const sets = (chart.encounters as Row[]).filter(({ source }) => source === 'patient');
  sets.sort((a, b) => String(a.created_at).localeCompare(String(b.created_at)));
  const of = ({ id, practice_id, patient_id }: Row, table: string, created_at: unknown): Fields => ({
    id: derivedId(id, table),
    practice_id,
    patient_id,
    created_at,
    set_id: id,
  });
  const reviewed = sets.filter(({ reviewed_at }) => reviewed_at);
  return {
    home_sets: sets.map((set, index) => ({
      ...of(set, 'home_sets', set.created_at),
      ...{ date: set.date, seq: index + 1, sent_by: null, moved_ids: [], moved_from: null, altered_at: null },
      photo_ids: (chart.global_photos as Row[]).flatMap((photo) =>
        photo.encounter_id === set.id && photo.origin === 'patient' ? photo.id : [],
      ),
    })),
    home_reviews: reviewed.map((set) => ({
      ...of(set, 'home_reviews', set.reviewed_at),
      author_name: null,
      text: '',
      withdrawn: false,
    })),
    retake_requests: reviewed
      .map((set) => ({
        ...of(set, 'retake_requests', set.reviewed_at),
        ...{ author_id: null, author_name: null, reason: set.retake_reason },
        views: (set.retake_angles as string[]).map((angle_code) => ({ angle_code, label: null })),
        after_seq: sets.filter((other) => String(other.created_at) <= String(set.reviewed_at)).length,
      }))
      .filter(({ views }) => views.length > 0),
  };
}

function newChart(chart: Fields): Fields {
  const parts = Object.entries(chart).map(([table, rows]) => [
    table,
    Array.isArray(rows) ? rows.map((row) => newRow(table, row)) : rows,
  ]);
  const outside_scores = (chart.baselines as Row[]).flatMap(
    ({ id, outside_date: date, outside_result: result, outside_source: source, score_id, ...rest }) =>
      date ? { ...rest, id: derivedId(id, 'outside score'), date, result, source } : [],
  );
  return { outside_scores, ...homeRecords(chart), ...Object.fromEntries(parts) };
}

/** Until they are fetched again, only clinicians answer, as before. */
function newInstrument(instrument: Fields): Fields {
  const items = (instrument.items as Fields[]).map((item) => ({
    everyday: item.label,
    source: 'clinician',
    ...item,
  }));
  return { ...instrument, items };
}

function newItem(item: Item): Item & { earlier_digest?: unknown } {
  const { write, subject } = item;
  const row = subject.row && newRow(TABLE_OF[write.kind.split('.')[0] ?? ''] ?? '', subject.row);
  const next = { ...item, subject: { ...subject, row, site: subject.site && newRow('sites', subject.site) } };
  const withBody = (body: Fields): Item => ({ ...next, write: { ...write, body } });
  if (write.kind === 'encounter.sign')
    return { ...withBody({ device_time: item.queued_at }), earlier_digest: write.body.digest };
  if (write.kind !== 'score.update' || !write.body.inputs) return next;
  // An update replaced all the answers. It now changes only those that it names.
  const blanks = (ITEMS[String(row?.instrument_code)] ?? []).map((id) => [id, null]);
  return withBody({ ...write.body, inputs: { ...Object.fromEntries(blanks), ...write.body.inputs } });
}

/** A site and its first close-up were two writes. As one, a refusal leaves no empty site. */
function joinSites(rows: Fields, items: Item[]): void {
  for (const [index, site] of items.entries()) {
    const next = items[index + 1];
    const isPair =
      site.write.kind === 'site.create' &&
      next?.write.kind === 'close_up.create' &&
      next.write.body.site_id === site.write.id;
    if (!isPair || site.hold || next.hold) continue;
    const { label, angle_code } = site.write.body;
    rows[`outbox.${site.key}`] = undefined;
    rows[`outbox.${next.key}`] = {
      ...next,
      write: { ...next.write, body: { ...next.write.body, new_site: { label, angle_code } } },
    };
  }
}

/** A draft's row is named by the hash of its key, so its encounter is found by trying each that the device knows. */
function labelDrafts(rows: Fields, patientOf: Map<string, string>): void {
  const labels = new Map<string, object>([
    [hashOf('home-photos'), { title: 'Home photos', route: '/home-photos' }],
  ]);
  for (const [id, patient_id] of patientOf) {
    const route = `/patients/${patient_id}/encounters/${id}`;
    labels.set(hashOf(`notes ${id}`), { title: 'Notes', patient_id, route });
    labels.set(hashOf(`scores ${id}`), { title: 'Score answers', patient_id, route });
  }
  for (const [name, value] of Object.entries(rows).filter(([name]) => name.startsWith('drafts.'))) {
    const { work, ...draft } = value as { work?: boolean; files: string[] };
    const label = labels.get(name.slice('drafts.'.length)) ?? { title: 'Notes or score answers' };
    rows[name] = work || draft.files.length > 0 ? { ...draft, work: label } : draft;
  }
  // The lock's password check no longer lives in a workspace.
  rows[`drafts.${hashOf('lock')}`] = undefined;
}

export function fromFirstRelease(rows: Fields): void {
  const patientOf = new Map<string, string>();
  const items: Item[] = [];
  for (const [name, value] of Object.entries(rows)) {
    if (name.startsWith('outbox.')) {
      const item = newItem(value as Item);
      rows[name] = item;
      items.push(item);
      if (item.subject.encounter_id && item.patient_ids[0])
        patientOf.set(item.subject.encounter_id, item.patient_ids[0]);
    } else if (name.startsWith('copy.')) {
      const copy = value as { chart: Fields & { encounters: Row[] } };
      rows[name] = { ...copy, chart: newChart(copy.chart) };
      for (const { id } of copy.chart.encounters) patientOf.set(id, name.slice('copy.'.length));
    } else if (name === 'instruments') rows[name] = (value as Fields[]).map(newInstrument);
    else if (name.startsWith('views.') && typeof value === 'string') rows[name] = { photo_ids: [value] };
  }
  joinSites(
    rows,
    items.filter(({ lane }) => lane === 'record').sort((a, b) => a.seq - b.seq),
  );
  labelDrafts(rows, patientOf);
}
