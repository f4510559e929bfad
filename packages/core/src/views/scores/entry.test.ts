import { describe, expect, it } from 'vitest';
import {
  assessmentsOf,
  candidatesOf,
  chartTrends,
  draftRestingOn,
  methodOf,
  scoreWrite,
  signingDigest,
  supportIn,
  takenSince,
  tracedLoss,
  unsavedPart,
  visitsOf,
} from '../..';
import { clinic, CLINICIAN, INSTRUMENTS, refusalOf, SALT_INPUTS } from '../../testing/clinic';

const STAFF = { ...CLINICIAN, user_id: 'staff', name: 'Test Nurse', roles: ['staff'] };
const SYMPTOMS = { pruritus: 2, pain: 1, burning: 0 };
const SIGNS = {
  scalp_erythema: 1,
  perifollicular_erythema: 2,
  perifollicular_scale: 2,
  pull_test: 1,
  spreading: 1,
};

const circle = (radius, x = 5000, y = 5000) =>
  Array.from({ length: 96 }, (_, index) => {
    const turn = (index / 96) * 2 * Math.PI;
    return [Math.round(x + radius * Math.cos(turn)), Math.round(y + radius * Math.sin(turn))];
  });

/** A round region with one patch of this radius, as a share of the region's. */
const roundTracing = (share, x = 5000) => ({
  method: 1,
  region: circle(4000),
  patches: [{ outline: circle(4000 * share, x), loss: 100 }],
});

function visit(code = 'SALT') {
  const at = clinic();
  const encounter = at.encounter();
  const definition = INSTRUMENTS.find((each) => each.code === code);
  const saved = () => at.chart().score_entries.findLast(({ superseded }) => !superseded);
  /** The form as a device that has the chart at this moment would hold it. */
  function form(changes = {}, role = 'rater') {
    const draft = { version: '1', typed: {}, support: {}, ...changes };
    const photos = candidatesOf(at.chart(), encounter.id, [
      ...(saved()?.evidence_ids ?? []),
      ...Object.keys(draft.tracings ?? {}),
    ]);
    return { encounterId: encounter.id, definition, saved: saved(), draft, photos, role };
  }
  function save(scoring) {
    const { kind, id, body } = scoreWrite(scoring, at.newId);
    return at.write(kind, id, body, scoring.role === 'staff' ? STAFF : CLINICIAN);
  }
  const put = (body, actor) =>
    at.create('score.create', { encounter_id: encounter.id, instrument_code: code, ...body }, actor);
  const methods = () => definition.items.map((item) => methodOf(visitsOf(at.chart())[0].scores[0], item));
  return { at, encounter, saved, form, save, put, methods };
}

describe('two devices', () => {
  it('keep each other’s answers, whichever began the entry', () => {
    const { saved, form, save } = visit();
    const [first, second] = [form({ typed: { vertex: '50' } }), form({ typed: { right: '20' } })];
    save(first);
    const stale = form({ typed: { left: '20', posterior: '15' } });
    save(second);
    save(stale);
    const [third, fourth] = [form({ typed: { posterior: '10' } }), form({ typed: { vertex: '50.0' } })];
    save(third);
    save(fourth);
    expect(saved()).toMatchObject({ inputs: SALT_INPUTS, result: 29.6 });
    save(form({ typed: { left: '' } }));
    expect(saved()).toMatchObject({ result: null });
  });

  it('keep as a draft only what differs from the record', () => {
    const { put, form } = visit();
    const saved = put({ inputs: SALT_INPUTS });
    expect(unsavedPart(form({ typed: { vertex: '50', left: '5' } }).draft, saved).typed).toEqual({
      left: '5',
    });
    expect(unsavedPart(form({ typed: { vertex: '50' } }).draft, saved)).toBeUndefined();
  });
});

describe('staff', () => {
  it('give answers that are no score until a clinician saves them, and keep the credit', () => {
    const { at, encounter, saved, put, form, save } = visit('LPPAI');
    put({ inputs: SYMPTOMS, reported_on: { pain: '2027-01-03' } }, STAFF);
    expect(chartTrends(at.chart(), INSTRUMENTS)).toEqual([]);
    expect(assessmentsOf(at.chart(), encounter, INSTRUMENTS, {}, [])[1]).toMatchObject({
      state: 'unrated',
      value: '3 of 8',
    });
    save(form({ typed: SIGNS }));
    expect(saved()).toMatchObject({
      result: 5.92,
      entered_by_name: 'Test Clinician',
      answered_by: {
        pain: { name: 'Test Nurse', reported_on: '2027-01-03' },
        spreading: { name: 'Test Clinician' },
      },
    });
  });

  it('do not lose an answer that a clinician replaces, seen or not', () => {
    const { at, saved, put, form, save } = visit('LPPAI');
    put({ inputs: { pain: 3 } }, STAFF);
    save(form({ typed: { pain: '0' } }));
    save(form({ typed: { pain: '1' } }));
    expect(saved().inputs).toEqual({ pain: 1 });
    expect(at.chart().score_entries.filter(({ superseded }) => superseded)).toMatchObject([
      { inputs: { pain: 3 }, entered_by_name: 'Test Nurse' },
    ]);
  });

  it('hand a score back to the clinician by changing an answer, but not by repeating one', () => {
    const { saved, put, form, save } = visit('LPPAI');
    put({ inputs: { ...SYMPTOMS, ...SIGNS } });
    put({ inputs: SYMPTOMS }, STAFF);
    expect(saved()).toMatchObject({ rated: true, result: 5.92, entered_by_name: 'Test Clinician' });
    save(form({ typed: { burning: '3' } }, 'staff'));
    expect(saved()).toMatchObject({ rated: false, result: null });
    save(form());
    expect(saved()).toMatchObject({ rated: true, result: 6.92 });
  });

  it.each([{ inputs: { pull_test: 1 } }, { inputs: { spreading: null } }, { inputs: {}, evidence_ids: [] }])(
    'cannot send %j',
    (body) => {
      const { at, put } = visit('LPPAI');
      const { id } = put({ inputs: SIGNS });
      expect(refusalOf(() => put(body, STAFF)).code).toBe('forbidden');
      expect(refusalOf(() => at.write('score.update', id, body, STAFF)).code).toBe('forbidden');
    },
  );
});

describe('photos', () => {
  it('attach themselves to the items that are judged on them, an eyebrows photo too', () => {
    const { at, encounter, saved, form, save } = visit('FFASS');
    const [left] = [at.photo(encounter, 'left'), at.photo(encounter, 'vertex')];
    at.closeUp(left, at.site('Left 1', 'left'));
    const brows = at.create('global_photo.create', {
      encounter_id: encounter.id,
      label: 'eyebrows',
      ...at.file(),
    });
    save(form({ typed: { eyebrows: '1' } }));
    expect(saved().evidence_by_item).toEqual({ temporal_left_cm: [left.id], eyebrows: [brows.id] });
  });

  it('taken after a save are offered, and never shown as attached', () => {
    const { at, encounter, saved, put, form, save } = visit();
    put({ inputs: SALT_INPUTS });
    const vertex = at.photo(encounter);
    expect(supportIn(form())).toEqual({ [vertex.id]: null });
    save(form(draftRestingOn(takenSince(at.chart(), form()), form())));
    expect(saved().evidence_by_item).toEqual({ vertex: [vertex.id] });
  });

  it('can be attached by a correction, which must change something', () => {
    const { at, encounter, saved, put, form, save } = visit();
    const vertex = at.photo(encounter);
    put({ inputs: SALT_INPUTS });
    at.sign(encounter);
    expect(refusalOf(() => save(form({ reason: 'Nothing' }, 'corrector'))).message).toContain('must change');
    save(form({ reason: 'Photo left out', support: { [vertex.id]: ['vertex'] } }, 'corrector'));
    expect(saved()).toMatchObject({ result: 29.6, evidence_by_item: { vertex: [vertex.id] } });
  });
});

describe('a tracing', () => {
  const tracing = roundTracing(0.5);
  const percent = tracedLoss(tracing);
  function traced(angle = 'vertex') {
    const scene = visit();
    const photo = scene.at.photo(scene.encounter, angle);
    scene.put({ inputs: { ...SALT_INPUTS, [angle]: percent }, tracings: { [photo.id]: tracing } });
    return { ...scene, photo };
  }

  it('makes its view traced while the answer is its figure, and is kept when another is typed', () => {
    const { photo, saved, form, save, methods } = traced();
    expect(methods()).toEqual(['traced', 'estimated', 'estimated', 'estimated']);
    save(form({ typed: { vertex: '25' } }));
    expect(methods()[0]).toBe('estimated');
    expect(saved().tracings).toEqual({ [photo.id]: { tracing, percent } });
  });

  it('is under the signature', () => {
    const { at, encounter, photo, saved } = traced();
    const before = signingDigest(at.chart(), encounter.id);
    at.write('score.update', saved().id, { tracings: { [photo.id]: roundTracing(0.5, 5100) } });
    expect(signingDigest(at.chart(), encounter.id)).not.toBe(before);
  });

  it('is not inherited by a retake', () => {
    const { at, encounter, photo, saved, form, save, methods } = traced();
    const retake = at.photo(encounter);
    expect(Object.keys(saved().tracings)).toEqual([photo.id]);
    save(form(draftRestingOn(takenSince(at.chart(), form()), form())));
    expect([saved().evidence_ids, saved().tracings, methods()[0]]).toEqual([[retake.id], {}, 'estimated']);
  });

  it('follows its photo to another angle and back, and moves no answer', () => {
    const { at, photo, saved } = traced('left');
    const before = saved();
    at.write('global_photo.refile', photo.id, { angle_code: 'right' });
    expect(saved()).toEqual({ ...before, evidence_by_item: { right: [photo.id] } });
    for (const angle_code of ['frontal', 'left']) at.write('global_photo.refile', photo.id, { angle_code });
    expect(saved()).toEqual(before);
  });

  it('stays with the original when its photo is struck and the score corrected', () => {
    const { at, encounter, photo, form, save } = traced();
    at.sign(encounter);
    at.create('addendum.create', {
      encounter_id: encounter.id,
      text: 'Not this patient',
      in_error_id: photo.id,
    });
    save(form({ reason: 'Estimated instead' }, 'corrector'));
    expect(at.chart().score_entries.map(({ tracings }) => Object.keys(tracings))).toEqual([[photo.id], []]);
    expect(visitsOf(at.chart())[0].scores[0].evidence_in_error).toBe(false);
  });

  it('is refused on a photo of no view', () => {
    const { at, encounter, put } = visit();
    const tracings = { [at.photo(encounter, 'frontal').id]: tracing };
    expect(refusalOf(() => put({ inputs: {}, tracings })).message).toBe(
      'SALT has no view to trace on that photo.',
    );
  });
});

it('leads the panel with what the patient has had, and leaves out what the practice does not use', () => {
  const { at, encounter, put } = visit('LUDWIG');
  put({ inputs: { grade: 2 } });
  at.sign(encounter);
  const unused = ['LPPAI', 'FFASS', 'NORWOOD', 'SINCLAIR', 'BROWLASH'];
  const codes = assessmentsOf(at.chart(), at.encounter(), INSTRUMENTS, {}, unused).map(
    ({ instrument }) => instrument.code,
  );
  expect(codes).toEqual(['LUDWIG', 'SALT', 'HAIRLINE']);
});
