import { expect, test } from 'vitest';
import {
  calibrationInput,
  densityBefore,
  densityLine,
  densityOf,
  densityOverTime,
  densityView,
  fieldOf,
} from '../..';
import { clinic, refusalOf } from '../../testing/clinic';

/** A quarter of a field of 10 by 8 mm is 0.2 cm². The last unit is outside it. */
const COUNT = {
  frame: [
    [7500, 2500],
    [2500, 7500],
  ],
  units: [
    { x: 3000, y: 3000, hairs: 3, thin: 1 },
    { x: 2500, y: 5000, hairs: 2, thin: 0 },
    { x: 7000, y: 7000, hairs: 1, thin: 1 },
    { x: 7500, y: 5000, hairs: 4, thin: 4 },
  ],
  field_mm: { width: 10, height: 8 },
};

function withCloseUp() {
  const practice = clinic();
  const site = practice.site();
  const closeUp = practice.closeUp(practice.photo(practice.encounter()), site);
  const add = (body, on = closeUp) => practice.create('density.create', { closeup_id: on.id, ...body });
  return {
    ...practice,
    pinned: practice.closeUp,
    site,
    closeUp,
    add,
    entry: () => densityOf(practice.chart(), closeUp.id)!,
  };
}

test.each([
  [{ hairs_per_cm2: 10, fu_per_cm2: 400 }, 'fu_per_cm2'],
  [{ hairs_per_cm2: 10, fu_per_cm2: 0 }, 'fu_per_cm2'],
  [{ hairs_per_cm2: 0, thin_pct: 60 }, 'thin_pct'],
  [{ thin_pct: 60 }, 'hairs_per_cm2'],
  [{ count: { ...COUNT, field_mm: { width: 1, height: 1 } } }, 'count'],
  [{ count: { ...COUNT, units: [{ x: 0, y: 0, hairs: 1, thin: 2 }] } }, 'count.units.0'],
])('values that cannot occur together are refused by field (%#)', (body, field) => {
  expect(refusalOf(() => withCloseUp().add(body)).errors.map((error) => error.field)).toEqual([field]);
});

test('a change is checked against the values that stay, and a bare scalp is all zeros', () => {
  const { add, write, entry } = withCloseUp();
  const { id } = add({ hairs_per_cm2: 100, fu_per_cm2: 60 });
  expect(refusalOf(() => write('density.update', id, { hairs_per_cm2: 50 })).errors[0].field).toBe(
    'fu_per_cm2',
  );
  write('density.update', id, { hairs_per_cm2: 0, fu_per_cm2: 0, thin_pct: 0 });
  expect(densityLine(entry()).replaceAll('\u00a0', ' ')).toBe('0 hairs/cm² · 0 FU/cm² · 0% thin');
});

test('a count gives the three values, whatever was sent with it, and can be sent twice', () => {
  const { add, write, closeUp } = withCloseUp();
  const entry = add({ count: COUNT, hairs_per_cm2: 499 });
  expect(entry).toMatchObject({ hairs_per_cm2: 30, fu_per_cm2: 15, thin_pct: 33.3, count: COUNT });
  expect(write('density.create', entry.id, { closeup_id: closeUp.id, count: COUNT })).toEqual([]);
});

test('a count with no calibration has no density, and typed values take the place of its marks', () => {
  const { add, write, entry } = withCloseUp();
  const { id } = add({ count: { ...COUNT, field_mm: null } });
  expect(densityLine(entry()).replaceAll('\u00a0', ' ')).toBe(
    '6 hairs in 3 units · not calibrated · 33.3% thin',
  );
  write('density.update', id, { hairs_per_cm2: 120 });
  expect(entry()).toMatchObject({ hairs_per_cm2: 120, fu_per_cm2: null, count: null });
});

test('a count loses its scale, and keeps its marks, when the magnification is corrected', () => {
  const { add, write, entry, closeUp } = withCloseUp();
  add({ count: COUNT });
  write('close_up.update', closeUp.id, { x: 0.1 });
  expect(entry().hairs_per_cm2).toBe(30);
  write('close_up.update', closeUp.id, { magnification: 50 });
  expect(entry()).toMatchObject({ hairs_per_cm2: null, count: { ...COUNT, field_mm: null } });
});

test('a calibration holds for its device, magnification and photo size, either way up', () => {
  const optics = { device_note: 'DermLite DL5', magnification: 10, width: 4000, height: 3000 };
  const fieldFor = (change) => fieldOf([{ ...optics, pixels_per_mm: 200 }], { ...optics, ...change });
  expect(fieldFor({ device_note: 'dermlite dl 5', width: 3000, height: 4000 })).toEqual({
    width: 15,
    height: 20,
  });
  for (const change of [{ device_note: 'DL4' }, { magnification: 20 }, { width: 2000, height: 1500 }]) {
    expect(fieldFor(change)).toBeNull();
  }
  const problemOf = (x, length_mm) =>
    calibrationInput.safeParse({
      ...optics,
      length_mm,
      ends: [
        { x: 0.2, y: 0.5 },
        { x, y: 0.5 },
      ],
    }).error?.issues[0].message;
  expect(problemOf(0.7, '10,0 mm')).toBeUndefined();
  expect(problemOf(0.25, 1)).toMatch(/too close/);
  expect(problemOf(0.7, 0.1)).toMatch(/0\.2 mm across/);
});

test("a site's chart has each visit's density, and leaves out a count that has none", () => {
  const { add, site, pinned, photo, encounter, chart, closeUp } = withCloseUp();
  const earlier = (date) => pinned(photo(encounter(date)), site);
  add({ count: COUNT });
  add({ hairs_per_cm2: 140 }, earlier('2026-01-06'));
  add({ count: { ...COUNT, field_mm: null } }, earlier('2026-06-06'));
  const { series, max } = densityView(densityOverTime(chart(), site.id));
  expect(series.map(({ values }) => values.map(({ value }) => value))).toEqual([[140, 30], [15]]);
  expect(max).toBe(200);
  expect(densityBefore(chart(), site.id, closeUp.encounter_id)?.date).toBe('2026-06-06');
});
