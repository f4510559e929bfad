import sharp from 'sharp';
import { drawScalp, pinOn } from '../apps/server/src/demo/drawing';
import { button, drag, expect, expectAccessible, pinch, press, signIn, test } from './testing';
import { openFollowUp, shoot, THREE } from './testing/map';
import {
  addressOf,
  addVisit,
  drawings,
  importFile,
  middleOf,
  near,
  placeOn,
  storedRows,
} from './testing/photos';

test('check 2: a long press pins a close-up at the pressed point, and tapping the pin opens it', async ({
  page,
  practice,
}) => {
  const { holdAt, stored, patient } = await openFollowUp(page, practice, []);
  const point = { x: 0.35, y: 0.6 };
  await holdAt(point);
  await button(page, 'Take photo').click();
  await page.getByLabel('Magnification').fill('twenty');
  await button(page, 'Use photo').click();
  await expect(page.getByText('Magnification must be a number')).toBeVisible();
  await page.getByLabel('Magnification').fill(' 20x ');
  await expectAccessible(page);
  await button(page, 'Use photo').click();

  const pin = button(page, 'Pin: Vertex 1');
  await expect(pin).toBeVisible();
  expect(await middleOf(pin)).toEqual(near(await placeOn(page.getByTestId('map'), point), -0.5));
  const [closeUp] = await stored(1);
  expect(closeUp).toMatchObject({ ...near(point), magnification: 20 });
  await expectAccessible(page);

  await pin.tap();
  await expect(page.getByRole('img', { name: 'Close-up of Vertex 1' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(closeUp.id));
  await page.getByLabel('Hairs per cm²', { exact: true }).fill('501');
  await page.getByLabel('Thin hairs').fill(' 12,5 % ');
  await button(page, 'Save density').click();
  await expect(page.getByText('Hairs per cm² must be from 0 to 500.')).toBeVisible();
  await page.getByLabel('Hairs per cm²', { exact: true }).fill('180');
  await button(page, 'Save density').click();
  await expect
    .poll(async () => (await practice.clinician.chart(patient)).density_entries)
    .toMatchObject([{ hairs_per_cm2: 180, fu_per_cm2: null, thin_pct: 12.5 }]);
  await expect(button(page, 'Save density')).toBeHidden();
  await expectAccessible(page);
});

test('check 3: three hollow pins show, and recapturing one shows its ghost and fills it', async ({
  page,
  practice,
}) => {
  const { earlier, stored } = await openFollowUp(page, practice, THREE);
  await expect(page.getByTestId('pin-hollow')).toHaveCount(3);
  const pin = button(page, 'Pin: Vertex 1, due');
  const moved = { x: 0.4, y: 0.2 };
  const target = await placeOn(page.getByTestId('map'), moved);
  await drag(page, await middleOf(pin), target);
  await expect(async () => {
    await pin.tap({ timeout: 1000 });
    await expect(page).toHaveURL(/close-ups\/new/, { timeout: 1000 });
  }).toPass();

  await expect(page.getByRole('switch', { name: 'Ghost · 6 Jan 2026' })).toBeChecked();
  await expect(page.getByTestId('outline').locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await expectAccessible(page);
  await shoot(page);
  await expect(page.getByTestId('pin-filled')).toHaveCount(1);
  await expect(page.getByTestId('pin-hollow')).toHaveCount(2);
  await expect(page.getByText('1 recaptured · 2 due')).toBeVisible();
  const rows = await stored(4);
  expect(rows[0]).toMatchObject(THREE[0]);
  expect(rows[3]).toMatchObject({ site_id: earlier.closeUps[0].site_id, ...near(moved) });
});

test('check 4: a pin within 0.03 of a site asks, and yes links the close-up to that site', async ({
  page,
  practice,
}) => {
  const { earlier, holdAt, stored } = await openFollowUp(page, practice, [THREE[0]]);
  await holdAt({ x: 0.32, y: 0.31 });
  await expect(page.getByText("Same site as 'Vertex 1'?")).toBeVisible();
  await button(page, 'Yes, same site').click();
  await shoot(page);
  await expect(page.getByTestId('pin-filled')).toBeVisible();
  await holdAt({ x: 0.33, y: 0.31 });
  await button(page, 'No, new site').click();
  await shoot(page);

  const [, same, other] = await stored(3);
  expect(same.site_id).toBe(earlier.closeUps[0].site_id);
  expect(other.site_id).not.toBe(same.site_id);
});

test('check 6: pinching one image in Compare zooms and pans both, with the dates beneath', async ({
  page,
  practice,
}) => {
  const { clinician } = practice;
  const patient = await clinician.addPatient();
  const first = await addVisit(clinician, patient, '2026-01-06', [THREE[0]]);
  await addVisit(clinician, patient, '2026-04-06');
  await addVisit(clinician, patient, '2026-07-06', first.closeUps);
  await clinician.addScore(first.encounter);
  await signIn(page, clinician);
  await page.goto(`/app/patients/${patient.id}/compare?site=${first.closeUps[0].site_id}`);

  const panes = page.getByTestId('pane');
  await expect(panes).toHaveText([/6 Jan 2026.*SALT 29\.6/, /6 Jul 2026/]);
  const layers = page.getByTestId('zoom-layer');
  await expect(layers).toHaveCount(2);
  const frame = (await layers.first().boundingBox())!;
  expect((await panes.first().getByText('6 Jan 2026').boundingBox())!.y).toBeGreaterThan(
    frame.y + frame.height,
  );
  const transforms = () => layers.evaluateAll((all) => all.map((layer) => layer.style.transform));
  const middle = await middleOf(layers.first());
  for (const gesture of [
    () => pinch(page, middle),
    () => drag(page, middle, { x: middle.x + 40, y: middle.y + 30 }),
  ]) {
    const [before] = await transforms();
    await gesture();
    await expect(async () => {
      const [left, right] = await transforms();
      expect(left).not.toBe(before);
      expect(right).toBe(left);
    }).toPass();
  }

  await page.getByRole('checkbox', { name: /6 Apr 2026/ }).click();
  await expect(panes.nth(1)).toContainText('No close-up of this site');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Wipe' }).click();
  const wipe = page.getByRole('slider');
  await drag(page, await middleOf(wipe), await placeOn(page.getByTestId('wipe'), { x: 0.8, y: 0.5 }));
  await expect(wipe).toHaveAttribute('aria-valuenow', '80');
  await wipe.press('ArrowLeft');
  await expect(wipe).toHaveAttribute('aria-valuenow', '75');
  await expectAccessible(page);
});

test('check 7: a pin moves in a draft, and after signing only an addendum can be added', async ({
  page,
  practice,
}) => {
  const { patient, encounter, holdAt, stored } = await openFollowUp(page, practice, [], [THREE[0]]);
  const pin = button(page, 'Pin: Vertex 1');
  await pin.tap();
  await button(page, /Move pin/).click();
  await page.getByTestId('pin-placing').press('Shift+ArrowRight');
  await button(page, 'Pin here').click();
  await expect.poll(async () => (await stored(1))[0].x).toBeGreaterThan(0.34);
  const [{ x, y }] = await stored(1);

  await expect(page).toHaveURL(/close-ups\/[\w-]+$/);
  const closeUpAddress = page.url();
  await page.goto(addressOf(encounter, ''));
  await button(page, 'Review and sign').click();
  await button(page, 'Sign').click();
  await expect(button(page, 'Add addendum')).toBeVisible();
  await page.goto(closeUpAddress);
  await expect(button(page, /Move pin/)).toBeDisabled();
  await expect(button(page, /Delete/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByText('Signed · read-only').filter({ visible: true })).toBeVisible();
  await holdAt({ x: 0.7, y: 0.7 });
  const place = await placeOn(page.getByTestId('map'), { x, y });
  await drag(page, place, { x: place.x + 80, y: place.y });
  expect(await middleOf(pin)).toEqual(near(place, -0.5));
  await expect(page).toHaveURL(/map\/vertex$/);
  expect(await stored(1)).toMatchObject([{ x, y }]);

  const text = 'The pin lies 1 cm left of the whorl.';
  await button(page, 'Back').click();
  await button(page, 'Add addendum').click();
  await page.getByLabel('Addendum text').fill(text);
  await button(page, 'Save addendum').click();
  await expect(button(page, 'Add addendum')).toBeVisible();
  await expect(page.getByText(text)).toBeVisible();
  await expect
    .poll(async () => (await practice.clinician.chart(patient)).addenda)
    .toMatchObject([{ encounter_id: encounter.id, text }]);
});

test('the 41st site on an angle is refused before the camera opens', async ({ page, practice }) => {
  const { patient } = await openFollowUp(page, practice, []);
  for (let site = 0; site < 40; site++) {
    await practice.clinician.add('site.create', {
      patient_id: patient.id,
      angle_code: 'vertex',
      label: `Site ${site}`,
    });
  }
  await page.reload();
  await button(page, 'Add pin').click();
  await button(page, 'Pin here').click();
  await expect(page.getByRole('alert')).toContainText('Vertex already has 40 active sites');
});

test('offline, a photo shifted by 8% and turned by 10° gets its hollow pins on their marks, and "Save and next" fills them', async ({
  page,
  practice: { clinician },
  open,
}) => {
  const places = [
    { around: 180, up: 60 },
    { around: 60, up: 55 },
    { around: -70, up: 65 },
  ];
  const framing = { x: 0.08 * 0.866, turn: 10 };
  const patient = await clinician.addPatient();
  const earlier = await addVisit(
    clinician,
    patient,
    '2026-01-06',
    places.map((place) => pinOn('vertex', place)),
  );
  await clinician.sign(earlier.encounter);
  const encounter = await clinician.addEncounter(patient, { date: '2026-07-06' });
  await open(`/patients/${patient.id}/encounters/${encounter.id}`);
  await expect(page.getByTestId('last-visit').locator('img')).toBeVisible();
  await page.context().setOffline(true);

  await press(page, 'Capture Vertex');
  await importFile(page, 'today.jpg', await drawScalp({ width: 600, framing }));
  await press(page, 'Use photo', /^Open Vertex photo/);
  await expect(page.getByText('Lined up with 6 Jan 2026')).toBeVisible();
  await press(
    page,
    'Pin: Vertex 1, due',
    'Take photo',
    'Save and next: Vertex 2',
    'Take photo',
    'Save and next: Vertex 3',
  );
  await shoot(page);
  await expect(page.getByText('3 recaptured · 0 due')).toBeVisible();

  await page.context().setOffline(false);
  const rows = await storedRows(clinician, patient, 'close_ups', 6);
  for (const [at, place] of places.entries()) {
    const [before, after] = rows.filter(({ site_id }) => site_id === earlier.closeUps[at].site_id);
    const mark = pinOn('vertex', place, framing);
    const off = ({ x, y }) => Math.hypot(x - mark.x, y - mark.y);
    expect(off(before)).toBeGreaterThan(0.03);
    expect(off(after)).toBeLessThan(0.015);
  }
});

test('an imported close-up shows when it was taken, and the review says that this was another day', async ({
  page,
  practice,
}) => {
  const { holdAt } = await openFollowUp(page, practice, []);
  const [, closeUp] = await drawings();
  const old = await sharp(closeUp)
    .withExif({ IFD2: { DateTimeOriginal: '2019:03:14 09:30:00' } })
    .toBuffer();
  await holdAt({ x: 0.5, y: 0.5 });
  await importFile(page, 'old.jpg', old);
  await expect(page.getByText('Taken on 14 Mar 2019')).toBeVisible();
  await button(page, 'Use photo').click();
  await button(page, 'Pin: Vertex 1').click();
  await expect(page.getByText('Captured', { exact: true }).locator('..')).toContainText('14 Mar 2019, 09:30');
});
