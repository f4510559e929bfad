import { button, expect, expectAccessible, press, test } from './testing';
import { openFollowUp, shoot, THREE } from './testing/map';
import { addressOf, drawings } from './testing/photos';
import { encounterPath } from './testing/scores';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test('a retaken angle is refiled whole, to another angle and then to another patient', async ({
  page,
  practice,
}) => {
  const { staff } = practice;
  const other = await staff.addPatient({ display_name: 'Tést, Other' });
  const {
    encounter,
    photo,
    patient,
    closeUps: [closeUp],
  } = await openFollowUp(page, practice, [], [THREE[0]]);
  await staff.write('site.update', closeUp.site_id, { label: 'Scar edge' });
  await staff.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 90 });
  const retake = await staff.addPhoto(encounter);
  await expect(button(page, 'Pin: Scar edge, to be placed')).toBeVisible();

  await press(page, 'Photo options', /Refile to another angle/);
  await page.getByRole('radio', { name: 'Left', exact: true }).click();
  await expect(page.getByText('1 pin (Scar edge) rests on these photos.')).toBeVisible();
  await press(page, 'Move photo');
  await expect(page).toHaveURL(/map\/left$/);

  await press(page, 'Photo options', /Refile to another patient/);
  await page.getByLabel('Name or chart number').fill('other test');
  await press(page, /Tést, Other/);
  await expect(page.getByText('A draft dated 6 Jul 2026 is started for it.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Earlier shot/ })).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Move photo');
  await expect(page.getByText('No left photo')).toBeVisible();

  await expect
    .poll(() => staff.chart(other))
    .toMatchObject({
      global_photos: expect.arrayContaining(
        [photo, retake].map(({ id }) => expect.objectContaining({ id, angle_code: 'left' })),
      ),
      close_ups: [{ id: closeUp.id, ...THREE[0] }],
      density_entries: [{ hairs_per_cm2: 90 }],
      sites: [{ label: 'Scar edge' }],
    });
  const left = await staff.chart(patient);
  expect(
    [...left.global_photos, ...left.close_ups].filter((row) => row.encounter_id === encounter.id),
  ).toEqual([]);
});

test("someone else's photo, scored on and retaken, is in the review and can be deleted from there", async ({
  page,
  open,
  practice: { clinician },
}) => {
  const patient = await clinician.addPatient();
  const encounter = await clinician.addEncounter(patient);
  const wrong = await clinician.addPhoto(encounter, { bytes: (await drawings())[0] });
  await clinician.addScore(encounter, { evidence_by_item: { vertex: [wrong.id] } });
  const right = await clinician.addPhoto(encounter);
  await open(`${encounterPath(encounter)}/sign`);

  await expect(button(page, /SALT rests on an earlier shot of Vertex/)).toBeVisible();
  await expectAccessible(page);
  await press(
    page,
    /^Vertex photo.*1 score \(SALT\) rests on it/,
    /Delete$/,
    'Delete photo',
    'I have looked again',
  );
  await expect(button(page, /SALT has no supporting photo/)).toBeVisible();
  await press(page, 'Sign');
  await expect
    .poll(() => clinician.chart(patient))
    .toMatchObject({
      encounters: [{ state: 'signed', signed_device_at: expect.any(String) }],
      global_photos: [{ id: right.id }],
      score_entries: [{ result: 29.6, evidence_ids: [] }],
    });
});

test("a nurse's replaced note is in the doctor's review, and shows with her name after signing", async ({
  page,
  open,
  practice: { clinician, staff },
}) => {
  const encounter = await staff.addEncounter(await staff.addPatient());
  await open(encounterPath(encounter));
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await expect(notes).toBeVisible();
  await page.context().setOffline(true);
  await notes.fill('Patchy loss at the crown');
  await staff.write('encounter.update', encounter.id, { notes: 'Allergic to minoxidil', seen_notes: '' });
  await press(page, 'Review and sign');
  await expect(button(page, 'Sign')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(`Notes by ${staff.user.name} were replaced`)).toBeVisible();
  await expect(shown(page, 'Allergic to minoxidil')).toBeVisible();
  await press(page, 'I have looked again', 'Sign');
  await expect
    .poll(async () => (await clinician.get(`/encounters/${encounter.id}`)).body.state)
    .toBe('signed');
  await page.reload();
  for (const text of [
    'Patchy loss at the crown',
    `Replaced notes by ${staff.user.name}`,
    'Allergic to minoxidil',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('a close-up in review outlasts a reload, and a colleague who refiles its angle', async ({
  page,
  practice,
}) => {
  const { encounter, photo, holdAt } = await openFollowUp(page, practice, []);
  await holdAt(THREE[0]);
  await press(page, 'Take photo');
  await expect(page.getByTestId('review')).toBeVisible();
  page.on('dialog', (question) => question.accept());
  await practice.staff.write('global_photo.refile', photo.id, { angle_code: 'left' });
  await expect(page.getByText('was refiled or deleted')).toBeVisible();

  await page.goto(addressOf(encounter, ''));
  await press(page, 'Continue', 'Use photo');
  await expect(page.getByText('The photo is kept in Uploads')).toBeVisible();
  await page.goto('/app/sync');
  await expect(shown(page, 'Close-up of Vertex 1')).toBeVisible();
});

test('a retake names what rests on the photo, and its close-ups outlive both it and a deletion', async ({
  page,
  practice,
}) => {
  const { encounter, photo, stored } = await openFollowUp(page, practice, [], [THREE[0]]);
  await practice.clinician.addScore(encounter, { evidence_ids: [photo.id] });
  await page.reload();
  await button(page, 'Photo options').click();
  await button(page, /Retake/).click();
  await expect(
    page.getByText('earlier shot. 1 pin (Vertex 1) and 1 score (SALT) rest on this photo.'),
  ).toBeVisible();
  await button(page, 'Retake photo').click();
  await shoot(page);
  await expect(page.getByTestId('pin-unplaced')).toBeVisible();
  await button(page, 'They are in the right place').click();
  await expect(page.getByTestId('pin-filled')).toBeVisible();

  await press(page, /^Vertex photo.*SALT/, 'Enlarge');
  await expect(page.getByRole('img', { name: 'Vertex, earlier shot' })).toHaveJSProperty('naturalWidth', 600);
  await press(page, 'Close', 'Close');

  for (let shots = 2; shots > 0; shots--) {
    await button(page, 'Photo options').click();
    await button(page, /Delete/).click();
    await button(page, 'Delete photo').click();
  }
  await expect(page.getByText('No vertex photo')).toBeVisible();
  await button(page, /Vertex 1/).click();
  await expect(page.getByRole('img', { name: 'Close-up of Vertex 1' })).toBeVisible();
  await expect.poll(() => stored(1)).toMatchObject([{ global_photo_id: null }]);
});
