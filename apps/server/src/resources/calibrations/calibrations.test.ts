import { expect, it } from 'vitest';
import { ok, serverForFile } from '../../testing';

const server = await serverForFile();
const ruler = {
  ...{ device_note: 'Scope', magnification: 20, width: 1200, height: 900, length_mm: 4 },
  ends: [0.25, 0.75].map((x) => ({ x, y: 0.5 })),
};

it('calibrating again replaces the scale, for this practice only', async () => {
  const [ours, theirs] = [await server.newPractice(), await server.newPractice()];
  ok(await theirs.clinician.post('/calibrations', ruler));
  ok(await ours.clinician.post('/calibrations', ruler));
  ok(await ours.staff.post('/calibrations', { ...ruler, device_note: 'SCOPE', length_mm: '5 mm' }));
  const scales = async ({ clinician }) =>
    ok(await clinician.get('/calibrations')).items.map((one) => one.pixels_per_mm);
  expect([await scales(ours), await scales(theirs)]).toEqual([[120], [150]]);
});

it('a count is stored with its marks, and the server works its values out', async () => {
  const { clinician } = await server.newPractice();
  const patient = await clinician.addPatient();
  const closeUp = await clinician.addCloseUp(await clinician.addPhoto(await clinician.addEncounter(patient)));
  const count = {
    frame: [
      [0, 0],
      [5000, 5000],
    ],
    units: [{ x: 10, y: 10, hairs: 2, thin: 1 }],
    field_mm: null,
  };
  const { id } = await clinician.add('density.create', { closeup_id: closeUp.id, count, hairs_per_cm2: 90 });
  expect((await clinician.chart(patient)).density_entries).toMatchObject([
    { hairs_per_cm2: null, thin_pct: 50, count },
  ]);
  const scaled = { ...count, field_mm: { width: 10, height: 8 } };
  expect(ok(await clinician.write('density.update', id, { count: scaled }))).toMatchObject({
    hairs_per_cm2: 10,
    fu_per_cm2: 5,
  });
});
