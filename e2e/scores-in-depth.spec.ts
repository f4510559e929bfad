import type { Page } from '@playwright/test';
import { pagesOf } from '../apps/server/src/testing/exported';
import { button, expect, press, signIn, test } from './testing';
import { answer, approveAll, countTaps, draftWithViews, field, live, shown, tile } from './testing/scores';

test.use({ viewport: { width: 390, height: 844 } });

/** Draws a ring round a point that lies this far from the frame's middle. */
async function drawPatch(page: Page, offset: number, radius: number) {
  const frame = (await page.getByTestId('trace-frame').boundingBox())!;
  const [x, y] = [frame.x + frame.width / 2 + offset, frame.y + frame.height / 2];
  await page.mouse.move(x + radius, y);
  await page.mouse.down();
  for (let step = 1; step <= 16; step++)
    await page.mouse.move(
      x + radius * Math.cos((step * Math.PI) / 8),
      y + radius * Math.sin((step * Math.PI) / 8),
    );
  await page.mouse.up();
}

test('a view with two patches is traced offline, and the server, the report and the companion give its figure', async ({
  page,
  browser,
  practice,
  open,
}) => {
  const { clinician } = practice;
  const { path, patient, encounter, photos, scores } = await draftWithViews(practice);
  await open(path);
  await tile(page, 'SALT').click();
  await expect(page.getByRole('img', { name: 'Vertex photo' })).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Trace', 'Next: draw the patches');
  const figure = page.getByTestId('traced-percent');
  for (const offset of [-35, 35]) {
    const before = await figure.innerText();
    await drawPatch(page, offset, 25);
    await expect(figure).not.toHaveText(before);
  }
  const percent = parseFloat(await figure.innerText());
  await page.setViewportSize({ width: 1180, height: 820 });
  await press(page, 'Use this figure');
  await expect(page.getByRole('tab', { name: `Vertex: ${percent}% traced` })).toBeVisible();
  await press(page, 'Next', '20%', '20%', '10%', 'Save');
  await expect(tile(page, 'SALT')).toHaveAccessibleName(/4 photos/);
  await page.context().setOffline(false);

  const tracings = { [photos.vertex.id]: { percent, tracing: { patches: [{ loss: 100 }, { loss: 100 }] } } };
  await expect.poll(scores).toMatchObject([{ inputs: { vertex: percent }, tracings }]);
  await clinician.signAndRelease(encounter);
  const report = await clinician.get(`/patients/${patient.id}/report.pdf`);
  expect((await pagesOf(report.bytes)).join(' ')).toMatch(new RegExp(`${percent}%,? \\(?traced`));

  const home = await (await browser.newContext()).newPage();
  await signIn(home, await practice.addCompanion(patient));
  await home.goto(`/app/visits/${encounter.id}`);
  await expect(shown(home, `${percent}%`)).toBeVisible();
  await expect(home.getByRole('checkbox', { name: 'Tracings' })).toBeChecked();
  await home.context().close();
});

test('after staff enter symptoms and measurements, FFASS and LPPAI take the clinician at most 16 taps', async ({
  page,
  browser,
  practice,
  open,
}) => {
  await approveAll(practice.clinician);
  const { path, scores } = await draftWithViews(practice);
  const nurse = await (await browser.newContext()).newPage();
  await signIn(nurse, practice.staff);
  await nurse.goto(`/app${path}`);
  await tile(nurse, 'FFASS').click();
  for (const [where, cm] of Object.entries({ Frontal: '3', 'Left temporal': '2', 'Right temporal': '2' }))
    await field(nurse, `${where} recession, cm`).fill(cm);
  await expect(nurse.getByRole('radiogroup')).toHaveCount(4);
  await answer(nurse, 'Pruritus, severity', 'Mild').click();
  await answer(nurse, 'Pruritus, frequency', 'Occasional').click();
  await answer(nurse, 'Pain, severity', 'None').click();
  await expect(live(nurse)).toContainText('7 of 7 answered');
  await press(nurse, 'Save');
  await tile(nurse, 'LPPAI').click();
  await answer(nurse, 'Pruritus', 'Mild').click();
  await press(nurse, 'The rest are absent: Symptoms', 'Save');
  await expect.poll(scores).toMatchObject([{ rated: false }, { rated: false }]);
  await nurse.context().close();

  await open(path);
  await expect(tile(page, 'FFASS')).toHaveAccessibleName('FFASS: 7 of 12, From staff');
  const judged = (answers) => Object.entries<string>(answers).map(([item, name]) => answer(page, item, name));
  const taps = await countTaps(page, [
    tile(page, 'FFASS'),
    ...judged({
      'Eyebrow loss': 'Partial',
      'Perifollicular erythema, severity': 'Mild',
      'Erythema, extent along the hairline': '25 to 75%',
      'Hyperkeratosis, severity': 'Mild',
      'Hyperkeratosis, extent': '25 to 75%',
    }),
    button(page, 'Save'),
    tile(page, 'LPPAI'),
    ...judged({
      'Scalp erythema': 'Mild',
      'Perifollicular erythema': 'Moderate',
      'Perifollicular scale': 'Moderate',
      'Anagen pull test': 'No anagen hairs',
      Spreading: 'Spreading',
    }),
    button(page, 'Save'),
  ]);
  await expect(tile(page, 'FFASS')).toHaveAccessibleName(/11\.9/);
  await expect(tile(page, 'LPPAI')).toHaveAccessibleName(/3\.50/);
  expect(await taps()).toBeLessThanOrEqual(16);
  await tile(page, 'FFASS').click();
  await expect(shown(page, 'Measured by Test staff')).toBeVisible();
});
