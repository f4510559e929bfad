import { ANGLE_CODES, BUILT_IN_DEFINITIONS, type Chart, type Write } from '..';

export interface Dice {
  random: () => number;
  newId: () => string;
  /** A new file's `sha256`. */
  file: (id: string) => { sha256: string };
}

export interface Turn {
  write: Write;
  /** A clinician, unless it says otherwise. */
  by?: 'staff' | 'patient';
  /** For a move: the write that takes it back. */
  back?: Write;
}

const SALT = BUILT_IN_DEFINITIONS.find(({ code }) => code === 'SALT')!;
const SLOTS = [...ANGLE_CODES.slice(1, 4).map((angle_code) => ({ angle_code })), { label: 'Eyebrows' }];
const slotIn = ({ angle_code, label }) => (angle_code ? { angle_code } : { label });

/** One thing that a clinic might do next to two patients' charts. The rules may refuse it. */
export function nextTurn(charts: Chart[], { random, newId, file }: Dice): Turn {
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const upTo = (most: number) => Math.floor(random() * (most + 1));
  const chart = pick(charts);
  const other = charts.find((one) => one !== chart)!;
  const patient_id = chart.patient.id;
  const draftIn = ({ encounters }: Chart) => pick(encounters.filter(({ state }) => state === 'draft'));
  const draft = draftIn(chart);
  const signed = pick(chart.encounters.filter(({ state }) => state === 'signed'));
  const inside = (rows, encounter) => rows.filter((row) => row.encounter_id === encounter?.id);
  const [photos, closeUps] = [inside(chart.global_photos, draft), inside(chart.close_ups, draft)];
  const [photo, closeUp, score] = [pick(photos), pick(closeUps), pick(inside(chart.score_entries, draft))];
  const site = pick(chart.sites);
  const elsewhere = draftIn(pick([chart, other, other]));
  const id = newId();
  const date = `2026-0${1 + upTo(8)}-1${upTo(9)}`;
  const inputs = () => Object.fromEntries(SALT.items.map((item) => [item.id, upTo(100)]));

  const turn = (kind, rowId, body = {}, backBody?): Turn => ({
    write: { kind, id: rowId, body },
    back: backBody && { kind, id: rowId, body: backBody },
  });
  const capture = () =>
    draft && turn('global_photo.create', id, { encounter_id: draft.id, ...pick(SLOTS), ...file(id) });
  function pin() {
    if (!photo?.angle_code) return undefined;
    const { angle_code } = photo;
    const known = pick([undefined, ...chart.sites.filter((one) => one.angle_code === angle_code)]);
    const new_site = known
      ? undefined
      : { angle_code, label: pick(['Scar edge', 'Vertex 1', `Mole ${id.slice(0, 4)}`]) };
    const place = { encounter_id: draft.id, global_photo_id: photo.id, x: random(), y: random() };
    return turn('close_up.create', id, { ...place, ...file(id), site_id: known?.id ?? newId(), new_site });
  }
  function correct() {
    const entry = pick(inside(chart.score_entries, signed));
    const correction = { id: newId(), inputs: inputs() };
    return (
      entry &&
      turn('addendum.create', id, {
        encounter_id: signed.id,
        text: 'Corrected',
        in_error_id: entry.id,
        correction,
      })
    );
  }
  function strike() {
    const row = pick(inside([...chart.global_photos, ...chart.close_ups, ...chart.score_entries], signed));
    return (
      row && turn('addendum.create', id, { encounter_id: signed.id, text: 'Struck', in_error_id: row.id })
    );
  }
  function sendFromHome(): Turn {
    const photoId = newId();
    const photos = [{ id: photoId, angle_code: 'vertex', ...file(photoId) }];
    return {
      ...turn('home_set.send', id, { patient_id, date, photos, answers: { LPPAI: { pain: 1 } } }),
      by: 'patient',
    };
  }
  function reviewHomeSet() {
    const set = pick(chart.encounters.filter(({ source }) => source === 'patient'));
    return (
      set &&
      turn('home_set.review', set.id, {
        reply: 'Thank you',
        retake_angles: ['vertex'],
        retake_reason: 'Too dark',
      })
    );
  }
  function refileElsewhere() {
    if (!photo || !elsewhere) return undefined;
    // A photo from home goes to a home set of its own, whichever draft is named.
    const fromHome = photos.some(({ origin }) => origin === 'patient');
    return turn(
      'global_photo.refile',
      photo.id,
      { encounter_id: elsewhere.id },
      fromHome ? undefined : { encounter_id: draft.id },
    );
  }
  function lineUp() {
    const alignment = { from_aspect: 1, to_aspect: 1, scale: 1, turn: 5, x: 0.05, y: 0 };
    const pair = { from_photo_id: pick(chart.global_photos)?.id, to_photo_id: photo?.id };
    return (
      photo && turn('alignment.create', id, { photos: 'global_photos', ...pair, alignment, by_hand: true })
    );
  }

  const choices: [weight: number, make: () => Turn | undefined][] = [
    [draft ? 1 : 9, () => turn('encounter.create', id, { patient_id, date })],
    [8, capture],
    [8, pin],
    [2, () => closeUp && turn('density.create', id, { closeup_id: closeUp.id, hairs_per_cm2: upTo(300) })],
    [
      3,
      () =>
        photo &&
        turn('score.create', id, {
          encounter_id: draft.id,
          instrument_code: 'SALT',
          inputs: inputs(),
          evidence_by_item: { vertex: [photo.id] },
          evidence_ids: closeUp ? [closeUp.id] : [],
        }),
    ],
    [
      2,
      () =>
        draft && {
          ...turn('encounter.update', draft.id, { notes: `Note ${id}`, seen_notes: '' }),
          by: pick(['staff', undefined] as const),
        },
    ],
    [3, () => photo && turn('global_photo.refile', photo.id, pick(SLOTS), slotIn(photo))],
    [3, refileElsewhere],
    [
      2,
      () =>
        photo &&
        ((with_id) => turn('global_photo.swap', photo.id, { with_id }, { with_id }))(pick(photos).id),
    ],
    [1, () => photo && turn('global_photo.make_current', photo.id)],
    [1, () => closeUp && turn('close_up.make_current', closeUp.id)],
    [1, () => closeUp && turn('close_up.refile', closeUp.id, { site_id: site.id })],
    [
      2,
      () =>
        closeUp &&
        elsewhere &&
        turn('close_up.refile', closeUp.id, { encounter_id: elsewhere.id }, { encounter_id: draft.id }),
    ],
    [1, () => draft && turn('encounter.refile', draft.id, { patient_id: other.patient.id }, { patient_id })],
    [2, () => site && turn('site.merge', site.id, { into_id: pick(chart.sites).id })],
    [1, () => photo && turn('global_photo.delete', photo.id)],
    [1, () => closeUp && turn('close_up.delete', closeUp.id)],
    [1, lineUp],
    [1, () => score && turn('score.update', score.id, { inputs: { vertex: upTo(100) } })],
    [1, sendFromHome],
    [1, reviewHomeSet],
    [1, () => turn('patient.plan_home_photos', patient_id, { home_interval_days: 28 })],
    [
      1,
      () =>
        turn('outside_score.create', id, {
          patient_id,
          instrument_code: 'SALT',
          date,
          result: upTo(100),
          source: 'Letter',
        }),
    ],
    [1, () => turn('condition.create', id, { patient_id, name: 'Alopecia areata' })],
    [1, () => turn('treatment.create', id, { patient_id, name: 'Minoxidil', start_date: date })],
    [3, () => score && turn('encounter.sign', draft.id)],
    [2, () => signed && turn('encounter.release', signed.id)],
    [2, correct],
    [1, strike],
    [
      1,
      () =>
        signed &&
        turn('baseline.choose', id, {
          patient_id,
          instrument_code: 'SALT',
          score_id: pick(inside(chart.score_entries, signed))?.id,
        }),
    ],
    [1, () => turn('trend_label.create', id, { patient_id, date, text: 'Started' })],
  ];
  const weighted = choices.flatMap(([weight, make]) => Array<typeof make>(weight).fill(make));
  for (;;) {
    const made = pick(weighted)();
    if (made) return made;
  }
}
