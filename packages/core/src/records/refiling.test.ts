import { describe, expect, it } from 'vitest';
import {
  companionPhotoIds,
  keptIn,
  labelOf,
  openItemsOf,
  pinsOf,
  shotsOf,
  slotsOf,
  summaryOf,
  visitsOf,
} from '..';
import { clinic, INSTRUMENTS, refusalOf, SALT_INPUTS } from '../testing/clinic';

/** A draft whose vertex photo has a close-up of a site that an earlier, signed visit has too. */
function followUp() {
  const at = clinic();
  const site = at.site('Scar edge');
  const before = at.encounter('2026-01-06');
  at.closeUp(at.photo(before), site);
  at.sign(before);
  const encounter = at.encounter();
  const photo = at.photo(encounter);
  const closeUp = at.closeUp(photo, site);
  const density = at.create('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 90 });
  const other = at.addPatient();
  const theirs = at.encounter('2027-01-06', other);
  const now = (table, { id }) => at.ledger.get(table, id);
  const idsAt = (key, of = at.patient, within = encounter) =>
    shotsOf(at.chart(of), within.id, key).map(({ id }) => id);
  return { at, site, encounter, photo, closeUp, density, other, theirs, now, idsAt };
}

describe('refiling to another patient', () => {
  it('moves the whole angle: the first shot, its close-up and its density too', () => {
    const { at, encounter, photo, closeUp, density, other, theirs, idsAt } = followUp();
    const retake = at.photo(encounter);
    at.write('global_photo.refile', retake.id, { encounter_id: theirs.id });
    expect(idsAt('vertex', other, theirs)).toEqual([retake.id, photo.id]);
    expect(at.chart(other)).toMatchObject({
      close_ups: [{ id: closeUp.id, global_photo_id: photo.id }],
      density_entries: [{ id: density.id }],
      sites: [{ label: 'Scar edge' }],
    });
    expect(summaryOf(at.chart()).last_encounter_date).toBe('2026-01-06');
  });

  it('moves only the shots that the user chose', () => {
    const { at, encounter, photo, closeUp, theirs, now, idsAt } = followUp();
    at.write('global_photo.refile', at.photo(encounter).id, { encounter_id: theirs.id, with_ids: [] });
    expect(idsAt('vertex')).toEqual([photo.id]);
    expect(now('close_ups', closeUp)).toEqual(closeUp);
  });

  it('moves a whole draft with its score, evidence and notes, and back to its sites', () => {
    const { at, site, encounter, photo, closeUp, other, now } = followUp();
    const score = at.salt(encounter, SALT_INPUTS, { evidence_by_item: { vertex: [photo.id] } });
    at.write('encounter.update', encounter.id, { notes: 'Dry' });
    at.write('encounter.refile', encounter.id, { patient_id: other.id });
    expect(now('score_entries', score)).toEqual({ ...score, patient_id: other.id });
    expect(visitsOf(at.chart(other))).toMatchObject([
      { close_ups: [{ site_label: 'Scar edge', global_photo_id: photo.id }] },
    ]);
    expect(visitsOf(at.chart())).toHaveLength(1);

    at.write('encounter.refile', encounter.id, { patient_id: at.patient.id });
    expect(now('close_ups', closeUp).site_id).toBe(site.id);
    expect(at.chart(other).sites).toEqual([]);
  });

  it('moves one close-up, which then needs a pin', () => {
    const { at, closeUp, density, other, theirs } = followUp();
    at.write('close_up.refile', closeUp.id, { encounter_id: theirs.id });
    expect(pinsOf(at.chart(other), theirs.id)).toMatchObject([
      { id: closeUp.id, state: 'unplaced', label: 'Scar edge' },
    ]);
    expect(at.chart(other).density_entries).toMatchObject([{ id: density.id }]);
  });

  it('refuses a draft from before their birth', () => {
    const { at, encounter, other } = followUp();
    const baby = at.create('patient.create', { ...other, chart_no: 'B', birth_date: '2027-01-01' });
    at.write('encounter.update', encounter.id, { date: '2026-06-01' });
    expect(
      refusalOf(() => at.write('encounter.refile', encounter.id, { patient_id: baby.id })).message,
    ).toContain('before');
  });
});

describe('refiling to another angle', () => {
  it("keeps a typed label, and a move back rejoins the site and leaves the other angle's photo", () => {
    const { at, site, encounter, photo, closeUp, now, idsAt } = followUp();
    const left = at.photo(encounter, 'left');
    at.write('global_photo.refile', photo.id, { angle_code: 'left' });
    expect(labelOf(at.chart(), now('close_ups', closeUp))).toBe('Scar edge');
    at.write('global_photo.refile', photo.id, { angle_code: 'vertex' });
    expect(now('close_ups', closeUp)).toMatchObject({ site_id: site.id, global_photo_id: photo.id });
    expect([idsAt('left'), at.chart().sites.length]).toEqual([[left.id], 1]);
  });

  it('swaps left and right with their close-ups, once however many people ask', () => {
    const { at, encounter, now, idsAt } = followUp();
    const [left, right] = [at.photo(encounter, 'left'), at.photo(encounter, 'right')];
    const pins = [
      at.closeUp(left, at.site('Left temporal 1', 'left')),
      at.closeUp(right, at.site('Right temporal 1', 'right')),
    ];
    for (let asked = 0; asked < 2; asked++)
      at.write('global_photo.swap', left.id, { with_id: right.id, to: { angle_code: 'right' } });
    expect([idsAt('left'), idsAt('right')]).toEqual([[right.id], [left.id]]);
    expect(pins.map((pin) => labelOf(at.chart(), now('close_ups', pin)))).toEqual([
      'Right temporal 1',
      'Left temporal 1',
    ]);
  });
});

describe('an earlier shot that a score rests on', () => {
  function scoredThenRetaken() {
    const visit = followUp();
    visit.at.salt(visit.encounter, SALT_INPUTS, { evidence_by_item: { vertex: [visit.photo.id] } });
    return { ...visit, retake: visit.at.photo(visit.encounter) };
  }

  it('is in the review, and can be made current, refiled alone or deleted', () => {
    const { at, encounter, photo, retake, theirs, idsAt } = scoredThenRetaken();
    expect(keptIn(at.chart(), encounter.id, INSTRUMENTS)).toMatchObject([
      { id: photo.id, title: 'Vertex photo' },
    ]);
    expect(openItemsOf(at.chart(), encounter.id, INSTRUMENTS)).toContainEqual({
      title: 'SALT rests on an earlier shot of Vertex',
      at: { screen: 'score', code: 'SALT' },
    });
    at.write('global_photo.make_current', photo.id);
    expect(idsAt('vertex')).toEqual([photo.id, retake.id]);
    at.write('global_photo.refile', retake.id, { encounter_id: theirs.id });
    expect(idsAt('vertex')).toEqual([photo.id]);
  });

  it('reaches the patient only if the clinician confirms it', () => {
    const { at, encounter, photo } = scoredThenRetaken();
    at.sign(encounter);
    at.write('encounter.release', encounter.id);
    expect(companionPhotoIds(at.chart(), 'patient')).not.toContain(photo.id);
    at.write('encounter.release', encounter.id, { shared_shot_ids: [photo.id] });
    expect(companionPhotoIds(at.chart(), 'patient')).toContain(photo.id);
  });
});

describe('an extra photo', () => {
  const extra = (at, encounter, label) =>
    at.create('global_photo.create', { encounter_id: encounter.id, label, ...at.file() });

  it('is retaken under its label in any case, and is offered again at the next visit', () => {
    const at = clinic();
    const first = at.encounter('2026-01-06');
    const [, retake] = [extra(at, first, 'Eyebrows'), extra(at, first, ' EYEBROWS ')];
    expect(visitsOf(at.chart())).toMatchObject([
      { photos: [], extra_photos: [{ id: retake.id, label: 'Eyebrows' }] },
    ]);
    const { id } = at.encounter();
    expect(slotsOf(at.chart(), id).slice(6)).toMatchObject([{ label: 'Eyebrows', photo: undefined }]);
  });

  it('takes no pins, so a photo that becomes one leaves its close-ups on their angle', () => {
    const { at, site, photo, closeUp, now } = followUp();
    at.write('global_photo.refile', photo.id, { label: 'Nails' });
    expect(now('close_ups', closeUp)).toMatchObject({ site_id: site.id, global_photo_id: null });
    expect(refusalOf(() => at.closeUp(photo, site)).errors).toMatchObject([{ field: 'site_id' }]);
  });

  it.each([{ label: 'vertex' }, { label: '?' }, { label: 'Nails', angle_code: 'left' }, {}])(
    'is refused as %j',
    (slot) => {
      const at = clinic();
      const body = { encounter_id: at.encounter().id, ...slot, ...at.file() };
      expect(refusalOf(() => at.create('global_photo.create', body)).code).toBe('invalid');
    },
  );
});

it('a struck photo no longer counts, and its pins stay where they are', () => {
  const { at, encounter, photo } = followUp();
  at.sign(encounter);
  at.create('addendum.create', { encounter_id: encounter.id, text: 'Blurred', in_error_id: photo.id });
  expect(slotsOf(at.chart(), encounter.id)[1]).toMatchObject({ inError: true, counts: false, captured: 1 });
  expect(pinsOf(at.chart(), encounter.id)).toMatchObject([{ state: 'filled' }]);
});
