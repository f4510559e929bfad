import { describe, expect, it } from 'vitest';
import { auditEntriesFor, dependsOn, replayPending, signingDigest, signingTimes, visitsOf } from '..';
import { clinic, CLINICIAN, INSTRUMENTS, refusalOf, SALT_INPUTS } from '../testing/clinic';

function fullVisit() {
  const at = clinic();
  const encounter = at.encounter();
  const photo = at.photo(encounter);
  const site = at.site();
  const closeUp = at.closeUp(photo, site);
  const density = at.create('density.create', { closeup_id: closeUp.id, hairs_per_cm2: '142,5' });
  const score = at.salt(encounter, SALT_INPUTS, {
    evidence_by_item: { vertex: [photo.id] },
    evidence_ids: [closeUp.id],
  });
  return {
    at,
    encounter,
    photo,
    site,
    closeUp,
    density,
    score,
    elsewhere: at.encounter('2027-01-06', at.addPatient()),
  };
}

function editsOf({ at, encounter, photo, site, closeUp, density, score, elsewhere }) {
  const pin = { encounter_id: encounter.id, global_photo_id: photo.id, site_id: site.id, x: 0.1, y: 0.1 };
  return {
    notes: ['encounter.update', encounter.id, { notes: 'Later' }],
    date: ['encounter.update', encounter.id, { date: '2026-01-01' }],
    'a new photo': [
      'global_photo.create',
      at.newId(),
      { encounter_id: encounter.id, angle_code: 'left', ...at.file() },
    ],
    'a refile': ['global_photo.refile', photo.id, { angle_code: 'left' }],
    'a refiled close-up': ['close_up.refile', closeUp.id, { encounter_id: elsewhere.id }],
    'a refiled draft': ['encounter.refile', encounter.id, { patient_id: elsewhere.patient_id }],
    'a deleted photo': ['global_photo.delete', photo.id],
    'a new close-up': ['close_up.create', at.newId(), { ...pin, ...at.file() }],
    'a moved pin': ['close_up.update', closeUp.id, { x: 0.2 }],
    'a deleted close-up': ['close_up.delete', closeUp.id],
    'a new density': ['density.create', at.newId(), { closeup_id: closeUp.id, hairs_per_cm2: 1 }],
    'a changed density': ['density.update', density.id, { thin_pct: 5 }],
    'a deleted density': ['density.delete', density.id],
    'a new score': [
      'score.create',
      at.newId(),
      { encounter_id: encounter.id, instrument_code: 'LPPAI', inputs: {} },
    ],
    'a changed score': ['score.update', score.id, { inputs: { vertex: 1 } }],
    'a deleted score': ['score.delete', score.id],
    'a discard': ['encounter.discard', encounter.id],
  };
}

describe.each(Object.keys(editsOf(fullVisit())))('%s', (name) => {
  it('is refused in a signed encounter', () => {
    const visit = fullVisit();
    visit.at.sign(visit.encounter);
    const before = visit.at.chart();
    expect(refusalOf(() => visit.at.write(...editsOf(visit)[name])).code).toBe('encounter_signed');
    expect(visit.at.chart()).toEqual(before);
  });

  it('changes the digest that a signature covers', () => {
    const visit = fullVisit();
    const reviewed = signingDigest(visit.at.chart(), visit.encounter.id);
    visit.at.write(...editsOf(visit)[name]);
    expect(signingDigest(visit.at.chart(), visit.encounter.id)).not.toBe(reviewed);
  });
});

describe('signing', () => {
  it('is refused when the content changed after the review', () => {
    const { at, encounter } = fullVisit();
    const digest = signingDigest(at.chart(), encounter.id);
    at.write('encounter.update', encounter.id, { notes: 'Added by a colleague' });
    expect(refusalOf(() => at.write('encounter.sign', encounter.id, { digest })).code).toBe(
      'changed_since_review',
    );
  });

  it('keeps the site labels that it was signed with', () => {
    const { at, encounter, site } = fullVisit();
    at.sign(encounter);
    at.write('site.update', site.id, { label: 'Renamed' });
    expect(visitsOf(at.chart())[0].close_ups[0].site_label).toBe('Vertex 1');
  });

  it("keeps the device's time beside the server's, and gives both when the days differ", () => {
    const { at, encounter } = fullVisit();
    at.write('encounter.sign', encounter.id, { device_time: '2026-12-06T11:00:00+01:00' });
    const [signed] = at.chart().encounters;
    const dayOf = (instant) => instant.slice(0, 10);
    expect(signingTimes(signed, dayOf)).toEqual({
      signed: '2026-12-06T10:00:00.000Z',
      received: signed.signed_at,
    });
    expect(signingTimes({ ...signed, signed_device_at: '2027-01-06T01:00:00.000Z' }, dayOf)).toEqual({
      signed: signed.signed_at,
    });
  });

  it('is for clinicians only', () => {
    const { at, encounter } = fullVisit();
    const staff = { ...CLINICIAN, roles: ['staff'] };
    expect(refusalOf(() => at.write('encounter.sign', encounter.id, {}, staff)).status).toBe(403);
  });

  it('must come before a release, as must every upload', () => {
    const { at, encounter } = fullVisit();
    at.create('global_photo.create', { encounter_id: encounter.id, angle_code: 'left', ...at.file() });
    expect(refusalOf(() => at.write('encounter.release', encounter.id)).code).toBe('encounter_not_signed');
    at.sign(encounter);
    expect(refusalOf(() => at.write('encounter.release', encounter.id)).code).toBe('uploads_pending');
  });
});

describe('a repeated PUT', () => {
  it('changes nothing, even after signing, while other content is refused', () => {
    const { at, encounter, photo } = fullVisit();
    const body = { encounter_id: encounter.id, angle_code: 'vertex', sha256: photo.sha256 };
    at.sign(encounter);
    expect(at.write('global_photo.create', photo.id, body)).toEqual([]);
    expect(
      refusalOf(() => at.write('global_photo.create', photo.id, { ...body, angle_code: 'left' })).code,
    ).toBe('id_taken');
  });
});

describe('a retake', () => {
  it('becomes current, and the earlier photo returns when it is deleted', () => {
    const { at, encounter, photo } = fullVisit();
    const retake = at.photo(encounter);
    expect(visitsOf(at.chart())[0].photos.map(({ id }) => id)).toEqual([retake.id]);
    at.write('global_photo.delete', retake.id);
    expect(visitsOf(at.chart())[0].photos.map(({ id }) => id)).toEqual([photo.id]);
  });
});

describe('deleting a photo', () => {
  it('keeps its close-ups and takes it out of the scores', () => {
    const { at, photo, closeUp } = fullVisit();
    at.write('global_photo.delete', photo.id);
    expect(at.chart().close_ups).toMatchObject([{ id: closeUp.id, global_photo_id: null }]);
    expect(at.chart().score_entries[0].evidence_ids).toEqual([closeUp.id]);
    expect(at.chart().score_entries[0].evidence_by_item).toEqual({});
  });
});

describe('refiling a photo', () => {
  it('takes its pins and densities to the other patient, and leaves nothing of them behind', () => {
    const { at, photo, closeUp } = fullVisit();
    const other = at.addPatient();
    at.write('global_photo.refile', photo.id, { encounter_id: at.encounter('2027-01-06', other).id });

    expect(at.chart()).toMatchObject({ global_photos: [], close_ups: [], density_entries: [], sites: [] });
    expect(at.chart().score_entries[0].evidence_ids).toEqual([]);
    expect(visitsOf(at.chart(other))[0].close_ups).toMatchObject([
      { id: closeUp.id, global_photo_id: photo.id, x: 0.5 },
    ]);
    expect(at.chart(other).density_entries).toMatchObject([{ hairs_per_cm2: 142.5 }]);
  });

  it('to another angle takes it from the item of the old one to that of the new', () => {
    const { at, photo } = fullVisit();
    at.write('global_photo.refile', photo.id, { angle_code: 'left' });
    expect(at.chart().score_entries[0].evidence_by_item).toEqual({ left: [photo.id] });
    expect(at.chart().sites).toMatchObject([{ angle_code: 'left', label: 'Left temporal 1' }]);
  });
});

describe('sites', () => {
  it('stop at 40 active on an angle, and archiving makes room', () => {
    const at = clinic();
    const sites = Array.from({ length: 40 }, (_, index) => at.site(`Site ${index}`));
    expect(refusalOf(() => at.site()).code).toBe('site_limit');
    at.site('On another angle', 'left');
    at.write('site.update', sites[0].id, { archived: true });
    at.site();
    expect(refusalOf(() => at.write('site.update', sites[0].id, { archived: false })).code).toBe(
      'site_limit',
    );
  });

  it('never share a label on an angle, and a repeat of the renamed one is no conflict', () => {
    const at = clinic();
    const sites = ['Vertex 1', 'Vertex 1', 'Scar', 'scar'].map((label) => at.site(label));
    expect(sites.map(({ label }) => label)).toEqual(['Vertex 1', 'Vertex 2', 'Scar', 'scar (2)']);
    expect(at.write('site.create', sites[1].id, { ...sites[1], label: 'Vertex 1' })).toEqual([]);
    expect(refusalOf(() => at.write('site.update', sites[0].id, { label: 'SCAR' })).errors).toMatchObject([
      { field: 'label' },
    ]);
  });

  it('are made with their first close-up, or not at all', () => {
    const { at, encounter, photo } = fullVisit();
    const pin = { encounter_id: encounter.id, global_photo_id: photo.id, x: 0.1, y: 0.1, ...at.file() };
    const add = (angle_code) =>
      at.create('close_up.create', { ...pin, site_id: at.newId(), new_site: { label: 'Mole', angle_code } });
    refusalOf(() => add('left'));
    add('vertex');
    expect(at.chart().sites.map(({ label }) => label)).toEqual(['Vertex 1', 'Mole']);
  });

  it('merge without changing a close-up', () => {
    const { at, encounter, photo, site } = fullVisit();
    const twin = at.site('Twin');
    at.closeUp(photo, twin, 0.51, 0.5);
    at.sign(encounter);
    const { close_ups } = at.chart();
    at.write('site.merge', twin.id, { into_id: site.id });
    expect(at.chart().close_ups).toEqual(close_ups);
    expect(visitsOf(at.chart())[0].close_ups.map(({ site_id }) => site_id)).toEqual([site.id, site.id]);
  });
});

describe('density', () => {
  it.each([
    [{ hairs_per_cm2: 500.1 }, 'Hairs per cm² must be from 0 to 500.'],
    [{ hairs_per_cm2: -1 }, 'Hairs per cm² must be from 0 to 500.'],
    [{ hairs_per_cm2: '' }, 'Hairs per cm² is required.'],
    [{ hairs_per_cm2: 0, thin_pct: '101 %' }, 'Thin hairs must be from 0 to 100.'],
  ])('refuses %j by name', (values, message) => {
    const { at, closeUp } = fullVisit();
    expect(refusalOf(() => at.create('density.create', { closeup_id: closeUp.id, ...values })).message).toBe(
      message,
    );
  });
});

describe('pending writes', () => {
  it('show over the server copy, and one that no longer fits is passed over', () => {
    const { at, encounter, closeUp } = fullVisit();
    const chart = at.chart();
    const pending = [
      { kind: 'close_up.update', id: at.newId(), body: { x: 0.9 } },
      { kind: 'close_up.update', id: closeUp.id, body: { x: 0.25 } },
      { kind: 'encounter.sign', id: encounter.id, body: {} },
    ].map((write) => ({ write, queued_at: '2027-01-06T10:00:00Z' }));
    const { ledger, pendingIds } = replayPending([chart], pending, {
      actor: CLINICIAN,
      instruments: INSTRUMENTS,
    });

    expect(ledger.chart(at.patient.id)).toMatchObject({
      close_ups: [{ x: 0.25 }],
      encounters: [{ state: 'signed' }],
    });
    expect(pendingIds).toContain(encounter.id);
    expect(chart.close_ups[0].x).toBe(0.5);
  });

  it('wait only for a refused write that they rest on', () => {
    const site = { kind: 'site.create', id: 'site-1', body: {} };
    const sign = { kind: 'encounter.sign', id: 'visit-1', body: {} };
    const release = { kind: 'encounter.release', id: 'visit-1', body: {} };
    expect(dependsOn({ kind: 'close_up.create', id: 'c', body: { site_id: 'site-1' } }, site)).toBe(true);
    expect(dependsOn({ kind: 'close_up.create', id: 'c', body: { site_id: 'site-2' } }, site)).toBe(false);
    expect(dependsOn(release, sign)).toBe(true);
  });
});

describe('audit entries', () => {
  it('name the fields that changed and hold none of their text', () => {
    const { at, encounter } = fullVisit();
    const write = { kind: 'encounter.update', id: encounter.id, body: { notes: 'Private' } };
    expect(auditEntriesFor(write, at.write(write.kind, write.id, write.body))).toEqual([
      {
        action: 'update',
        entity: 'encounter',
        entity_id: encounter.id,
        detail: { patient_id: at.patient.id, fields: ['notes', 'notes_author_id', 'notes_author_name'] },
      },
    ]);
  });
});
