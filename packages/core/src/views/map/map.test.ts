import { expect, test } from 'vitest';
import {
  angleMapOf,
  defaultSubject,
  defaultVisits,
  imageOf,
  nextDuePin,
  nextEmptyAngle,
  restingOn,
  shotsOf,
  sitesNear,
  subjectsOf,
  visitsOf,
} from '../..';
import { clinic, refusalOf, SALT_INPUTS } from '../../testing/clinic';

function followUp() {
  const c = clinic();
  const first = c.encounter('2026-01-06');
  const sites = [c.site('A'), c.site('B'), c.site('C')];
  const photo = c.photo(first);
  sites.forEach((site, index) => c.closeUp(photo, site, 0.2 + index * 0.02, 0.5));
  const second = c.encounter('2027-01-06');
  return { c, first, second, sites, photo: c.photo(second) };
}

test('a site is due until it is recaptured, a new site counts as neither, and pins keep their order', () => {
  const { c, second, sites, photo } = followUp();
  c.closeUp(photo, c.site('New'));
  c.closeUp(photo, sites[1]);
  const { pins, due, recaptured } = angleMapOf(c.chart(), second.id, 'vertex');
  expect({ due, recaptured }).toEqual({ due: 2, recaptured: 1 });
  expect(pins.map(({ label, state }) => `${label} ${state}`)).toEqual([
    'A hollow',
    'B filled',
    'C hollow',
    'New filled',
  ]);
});

test('two merged sites of one encounter keep a pin each, count once, and are compared by the later close-up', () => {
  const { c, second, sites, photo } = followUp();
  const twins = [c.closeUp(photo, sites[0]), c.closeUp(photo, c.site('Twin'), 0.51)];
  c.write('site.merge', twins[1].site_id, { into_id: sites[0].id });
  const { pins, recaptured } = angleMapOf(c.chart(), second.id, 'vertex');
  expect(pins.slice(0, 2)).toMatchObject(twins.map(({ id, x }) => ({ id, x, label: 'A' })));
  expect(recaptured).toBe(1);
  expect(imageOf(visitsOf(c.chart())[1], sites[0].id).id).toBe(twins[1].id);
});

test('merged sites leave no empty site behind when their draft is discarded', () => {
  const c = clinic();
  const photo = c.photo(c.encounter());
  const [kept, merged] = ['A', 'B'].map((label) => c.closeUp(photo, c.site(label)).site_id);
  c.write('site.merge', merged, { into_id: kept });
  c.write('encounter.discard', photo.encounter_id);
  expect(c.chart().sites).toEqual([]);
});

test('a close-up whose file was refused is set aside, and its site is due again', () => {
  const { c, second, sites, photo } = followUp();
  const closeUp = c.closeUp(photo, sites[0]);
  c.ledger.update('close_ups', closeUp, { upload_state: 'failed' });
  expect(angleMapOf(c.chart(), second.id, 'vertex')).toMatchObject({
    due: 3,
    setAside: [{ id: closeUp.id }],
  });
});

test('same-site candidates come nearest first, from where their pins are shown', () => {
  const { c, second } = followUp();
  const { pins } = angleMapOf(c.chart(), second.id, 'vertex');
  const near = (shown, x) => sitesNear(c.chart(), shown, { x, y: 0.5 }).map(({ label }) => label);
  expect(near(pins, 0.245)).toEqual(['C', 'B']);
  const dragged = pins.map((pin) => (pin.label === 'C' ? { ...pin, x: 0.8 } : pin));
  expect([near(dragged, 0.245), near(dragged, 0.8)]).toEqual([['B'], ['C']]);
});

test("a back-dated encounter draws the patient's later sites, which are not due, but never an archived one", () => {
  const { c, sites } = followUp();
  c.write('site.update', sites[1].id, { archived: true });
  const { id } = c.encounter('2020-01-01');
  const { pins, due } = angleMapOf(c.chart(), id, 'vertex');
  expect([due, pins.map(({ label, state }) => `${label} ${state}`)]).toEqual([0, ['A later', 'C later']]);
  expect(sitesNear(c.chart(), pins, { x: 0.2, y: 0.5 })).toMatchObject([{ label: 'A', date: '2026-01-06' }]);
});

test('hollow pins, and the same-site question, follow the alignment; the stored pin stays', () => {
  const { c, first, second, photo } = followUp();
  const alignment = { from_aspect: 1, to_aspect: 1, scale: 1, turn: 0, x: 0.1, y: 0 };
  const pair = { from_photo_id: shotsOf(c.chart(), first.id, 'vertex')[0].id, to_photo_id: photo.id };
  c.create('alignment.create', { photos: 'global_photos', ...pair, alignment, by_hand: false });
  const { pins } = angleMapOf(c.chart(), second.id, 'vertex');
  expect(pins[0]).toMatchObject({ x: expect.closeTo(0.3), y: 0.5, close_up: { x: 0.2 } });
  expect(sitesNear(c.chart(), pins, { x: 0.28, y: 0.5 })).toMatchObject([{ label: 'A' }]);
  expect(sitesNear(c.chart(), pins, { x: 0.2, y: 0.5 })).toEqual([]);
});

test('the next due site follows on its angle, then goes round, and skips an angle with no photo', () => {
  const { c, first, second, sites, photo } = followUp();
  c.closeUp(c.photo(first, 'left'), c.site('L', 'left'));
  c.ledger.update('global_photos', photo, { width: 4, height: 3 });
  const after = (site) => nextDuePin(c.chart(), second.id, 'vertex', site.id)?.label;
  expect(sites.map(after)).toEqual(['B', 'C', 'A']);
  for (const site of sites.slice(0, 2)) c.closeUp(photo, site);
  expect(after(sites[2])).toBeUndefined();
  c.ledger.update('global_photos', c.photo(second, 'left'), { width: 4, height: 3 });
  expect(after(sites[2])).toBe('L');
});

test('the next empty angle goes round, and there is none once the others are taken', () => {
  const { c, second, photo } = followUp();
  for (const angle of ['left', 'posterior', 'midline_part']) c.photo(second, angle);
  expect(nextEmptyAngle(c.chart(), second.id, 'vertex')).toBe('right');
  expect(nextEmptyAngle(c.chart(), second.id, 'right')).toBe('frontal');
  c.photo(second, 'frontal');
  expect(nextEmptyAngle(c.chart(), second.id, 'right')).toBeUndefined();
  const retake = c.photo(second);
  expect(shotsOf(c.chart(), second.id, 'vertex').map(({ id }) => id)).toEqual([retake.id, photo.id]);
});

test('pins rest on their global photo, and a score on the images that it cites', () => {
  const { c, second, sites, photo } = followUp();
  const closeUp = c.closeUp(photo, sites[0]);
  const score = c.salt(second, SALT_INPUTS, { evidence_ids: [closeUp.id] });
  expect(restingOn(c.chart(), [photo.id])).toEqual({ pins: ['A'], scores: [] });
  expect(restingOn(c.chart(), [photo.id, closeUp.id]).scores).toMatchObject([{ id: score.id }]);
});

test('Compare starts with the first and last visits that have the image, and keeps those asked for', () => {
  const { c, first, second, sites } = followUp();
  const middle = c.encounter('2026-06-01');
  c.photo(middle);
  c.photo(c.encounter('2027-01-07'), 'left');
  const visits = visitsOf(c.chart());
  const subjects = subjectsOf(visits, sites);
  const ids = (key, asked?) => defaultVisits(visits, key, asked).map(({ id }) => id);
  expect(subjects.map(({ label }) => label)).toEqual(['Vertex', 'Left', 'A', 'B', 'C']);
  expect(defaultSubject(visits, subjects)?.key).toBe('vertex');
  expect(ids('vertex')).toEqual([first.id, second.id]);
  expect(ids('vertex', [middle.id])).toEqual([middle.id, second.id]);
  expect(ids(sites[0].id)).toEqual([first.id, visits[3].id]);
});

test('the photo that arrived last is current, however long ago it was taken', () => {
  const { c, second } = followUp();
  const old = { ...c.file(), captured_at: '2011-01-13T14:33:39.000Z' };
  const { id } = c.create('global_photo.create', { ...old, encounter_id: second.id, angle_code: 'vertex' });
  expect(shotsOf(c.chart(), second.id, 'vertex')[0]).toMatchObject({ ...old, id, superseded: false });
});

test('an encounter can be back-dated, but not moved into the future', () => {
  const { c, second } = followUp();
  c.write('encounter.update', second.id, { date: '2019-03-14' });
  expect(refusalOf(() => c.write('encounter.update', second.id, { date: '2072-01-06' })).errors).toEqual([
    { field: 'date', message: 'Date cannot be in the future.' },
  ]);
});
