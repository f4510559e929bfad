import { calendarDateOf } from '@dermomap/core';
import { tinyJpeg } from '../apps/server/src/testing/client';
import { button, expect, expectAccessible, press, signIn, test } from './testing';
import { addVisit } from './testing/photos';

const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const pathOf = ({ patient_id, id }) => `/patients/${patient_id}/encounters/${id}`;

test.use({ viewport: { width: 390, height: 844 } });

test('check 1: a new practice shows "No patients yet" and an "Add patient" button', async ({
  page,
  open,
}) => {
  await open('/patients');
  await expect(page.getByText('No patients yet')).toBeVisible();
  await expect(button(page, 'Add patient')).toBeVisible();
});

test('check 8: staff see no "Sign" button in a draft', async ({ page, open, practice: { staff } }) => {
  const encounter = await staff.addEncounter(await staff.addPatient());
  await open(pathOf(encounter), staff);
  await expect(button(page, 'Capture Vertex')).toBeVisible();
  await expect(page.getByRole('button', { name: /sign|discard/i })).toHaveCount(0);
});

test('a first visit goes from a new patient to a signed and released encounter', async ({
  page,
  open,
  practice,
}) => {
  await practice.staff.addPatient({ chart_no: 'A-7' });
  await open('/patients');
  await expect(shown(page, /#A-\u2060?7/)).toBeVisible();
  await button(page, 'Add patient').click();
  await field(page, 'Name').fill('García, José');
  await button(page, 'Save patient').click();
  await expect(shown(page, 'Date of birth is required.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('García, José');
  await field(page, 'Date of birth').fill('1948-03-14');
  await field(page, 'Sex').selectOption('male');
  await field(page, 'Chart number').fill('a 7');
  await button(page, 'Save patient').click();
  await expect(shown(page, 'Chart number is already used')).toBeVisible();
  await field(page, 'Chart number').fill('1042');
  await button(page, 'Save patient').click();

  await button(page, 'New encounter').click();
  await button(page, 'Capture Vertex').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
  await expect(button(page, 'Open Vertex photo')).toBeVisible();
  await press(page, 'Add an extra photo');
  await field(page, 'Another label').fill('Beard');
  await press(page, 'Use this label', 'Take photo', 'Use photo');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], 'left.jpg'));
      return dropped;
    },
    [...(await tinyJpeg())],
  );
  await button(page, 'Capture Left').dispatchEvent('drop', { dataTransfer });
  await press(page, 'Use photo');
  await expect(shown(page, /2.of.6.angles · 1.extra/)).toBeVisible();
  await field(page, 'Notes').pressSequentially('Hair dry.');
  await expectAccessible(page);
  await button(page, 'Review and sign').click();
  await expectAccessible(page);
  await button(page, 'Sign and release').click();
  await page.getByRole('textbox', { name: /Message to the patient/ }).fill('See you in spring.');
  await button(page, 'Sign and release').click();

  const [patient] = (await practice.clinician.get('/patients?q=jose+garcia')).body.items;
  await expect
    .poll(() => practice.clinician.chart(patient))
    .toMatchObject({
      encounters: [{ state: 'signed', released: true, notes: 'Hair dry.', overwritten_notes: [] }],
      global_photos: expect.arrayContaining(
        [
          { angle_code: 'vertex', undated: false },
          { label: 'Beard' },
          { angle_code: 'left', undated: true },
        ].map((photo) => expect.objectContaining({ ...photo, upload_state: 'stored' })),
      ),
    });
});

test('search ignores accents and word order, offline too', async ({ page, open, practice: { staff } }) => {
  await staff.addPatient({ display_name: 'García, José' });
  await staff.addPatient({ display_name: 'Other Patient' });
  await open('/patients');
  await expect(button(page, /Other Patient/)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await field(page, 'Search patients').fill('jose GARCIA');
  await expect(button(page, /Other Patient/)).toHaveCount(0);
  await expect(button(page, /García, José/)).toBeVisible();
});

test('a long list scrolls to its end, and a search starts again from the top', async ({
  page,
  open,
  practice: { staff },
}) => {
  const names = Array.from({ length: 120 }, (_, at) => `Patient ${100 + at}`);
  await Promise.all(names.map((display_name, at) => staff.addPatient({ display_name, chart_no: `X${at}` })));
  await open('/patients');
  await button(page, /^Patient 101/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, /^Patient 219/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await field(page, 'Search patients').pressSequentially('patient 2');
  await expect(button(page, /^Patient 102/)).toBeInViewport();
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a birth date stays when the patient is saved twice', async ({
      page,
      open,
      practice: { staff },
    }) => {
      const patient = await staff.addPatient({ birth_date: '1948-01-01' });
      await open(`/patients/${patient.id}`);
      for (const display_name of ['First Edit', 'Second Edit']) {
        await button(page, 'Edit patient').click();
        await field(page, 'Name').fill(display_name);
        await button(page, 'Save patient').click();
        await expect
          .poll(async () => (await staff.chart(patient)).patient)
          .toMatchObject({ display_name, birth_date: '1948-01-01' });
      }
      await expect(shown(page, '1 Jan 1948')).toBeVisible();
    });
  });
}

test("a doctor joins a nurse's draft, sees her changes, and can discard it", async ({
  page,
  open,
  practice: { staff },
}) => {
  const patient = await staff.addPatient();
  const encounter = await staff.addEncounter(patient, { date: calendarDateOf(new Date()) });
  await open(`/patients/${patient.id}`);
  await button(page, 'New encounter').click();
  await button(page, 'Continue draft').click();
  await staff.write('encounter.update', encounter.id, { notes: 'From the nurse' });
  await expect(field(page, 'Notes')).toHaveValue('From the nurse');
  await button(page, 'Discard draft').click();
  await button(page, 'Discard encounter').click();
  await expect.poll(async () => (await staff.chart(patient)).encounters).toEqual([]);
});

test('two sites pinned on one spot are merged, relabelled and archived', async ({
  page,
  open,
  practice: { clinician },
}) => {
  const patient = await clinician.addPatient();
  await addVisit(clinician, patient, '2026-01-06', [
    { x: 0.5, y: 0.5 },
    { x: 0.51, y: 0.5 },
  ]);
  await open(`/patients/${patient.id}`);
  await expect(shown(page, 'Close to Vertex 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Vertex 2/).click();
  await button(page, 'Merge').click();
  await button(page, 'Merge sites').click();
  await button(page, 'Relabel').click();
  await field(page, 'Site label').fill('Crown');
  await button(page, 'Save').click();
  await button(page, 'Archive').click();
  await expect
    .poll(async () => (await clinician.chart(patient)).sites.filter((site) => !site.merged_into))
    .toMatchObject([{ label: 'Crown', archived: true }]);
});

test('an admin sees demographics only, and deletes a patient', async ({
  page,
  practice: { admin, staff },
}) => {
  await staff.addEncounter(await staff.addPatient({ display_name: 'Leaving Patient' }));
  await signIn(page, admin);
  await button(page, /Leaving Patient/).click();
  await expect(button(page, 'Delete patient')).toBeVisible();
  await expect(button(page, 'New encounter')).toHaveCount(0);
  await button(page, 'Delete patient').click();
  await button(page, 'Delete record').click();
  await expect(page.getByText('No patients yet')).toBeVisible();
  await expect.poll(async () => (await admin.get('/patients?deleted=true')).body.items.length).toBe(1);
});
