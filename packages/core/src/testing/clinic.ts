import { expect } from 'vitest';
import { applyWrite, BUILT_IN_DEFINITIONS, derivedId, ledgerOf, Refusal, ruleOf } from '..';

export const CLINICIAN = {
  user_id: 'clinician',
  name: 'Test Clinician',
  practice_id: 'practice',
  roles: ['clinician'],
  clinical_lead: false,
  companion_of: [],
};
export const INSTRUMENTS = BUILT_IN_DEFINITIONS.map((definition) => ({
  ...definition,
  approved_at: '2026-01-01T00:00:00Z',
  approved_by_name: 'Test Lead',
}));
export const SALT_INPUTS = { vertex: 50, right: 20, left: 20, posterior: 10 };

/** A practice held in memory, with one patient, written to through the real rules. */
export function clinic() {
  const ledger = ledgerOf([]);
  let count = 0;
  const newId = () => derivedId(String(++count));

  function write(kind, id, body = {}, actor = CLINICIAN) {
    const now = new Date(Date.UTC(2027, 0, 6, 9, 0, ++count)).toISOString();
    return applyWrite(ledger, { kind, id, body }, { actor, now, instruments: INSTRUMENTS, side: 'server' });
  }

  function create(kind, body, actor) {
    const id = newId();
    write(kind, id, body, actor);
    return ledger.get(ruleOf(kind).table, id);
  }

  const file = () => ({ sha256: newId().replaceAll('-', '').repeat(2) });
  const addPatient = () =>
    create('patient.create', {
      display_name: 'Test Patient',
      chart_no: `${count}`,
      birth_date: '1988-03-14',
      sex: 'female',
    });
  const patient = addPatient();

  function stored(table, row) {
    ledger.update(table, row, { upload_state: 'stored', media_key: `key-${row.id}` });
    return ledger.get(table, row.id);
  }

  return {
    ledger,
    write,
    create,
    newId,
    file,
    patient,
    addPatient,
    chart: (of = patient) => ledger.chart(of.id),
    encounter: (date = '2027-01-06', of = patient) => create('encounter.create', { patient_id: of.id, date }),
    photo: (encounter, angle_code = 'vertex') =>
      stored(
        'global_photos',
        create('global_photo.create', { encounter_id: encounter.id, angle_code, ...file() }),
      ),
    site: (label = 'Vertex 1', angle_code = 'vertex') =>
      create('site.create', { patient_id: patient.id, label, angle_code }),
    closeUp: (photo, site, x = 0.5, y = 0.5) =>
      stored(
        'close_ups',
        create('close_up.create', {
          encounter_id: photo.encounter_id,
          global_photo_id: photo.id,
          site_id: site.id,
          x,
          y,
          ...file(),
        }),
      ),
    salt: (encounter, inputs = SALT_INPUTS, evidence = {}) =>
      create('score.create', { encounter_id: encounter.id, instrument_code: 'SALT', inputs, ...evidence }),
    sign: (encounter) => write('encounter.sign', encounter.id),
  };
}

export function refusalOf(action) {
  try {
    action();
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return error;
  }
  throw new Error('The write was accepted.');
}
