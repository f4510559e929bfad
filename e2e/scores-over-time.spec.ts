import { button, expect, test } from './testing';
import { addScoredHistory, encounterPath, field, shown, VIEWS } from './testing/scores';

test.use({
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
  permissions: ['clipboard-read', 'clipboard-write'],
});

test('a trend shows what each point rests on, takes a treatment, baselines and labels, and is copied', async ({
  page,
  practice,
  open,
}) => {
  const { patient } = await addScoredHistory(practice.clinician);
  await open(`/patients/${patient.id}/trend/SALT`);
  await expect(shown(page, '56.4% below baseline (68.0)')).toBeVisible();
  await button(page, 'Copy as text').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Change: −38.4 points');

  await button(page, 'Compare with baseline: Vertex').click();
  await button(page, 'Zoom in').click();
  const zooms = () =>
    page
      .getByTestId('zoom-layer')
      .evaluateAll((layers) => layers.map((layer) => getComputedStyle(layer).transform));
  await expect.poll(async () => (await zooms()).join('|')).toMatch(/^(matrix\((?!1,).*)\|\1$/);
  await button(page, 'Back').last().click();

  const chart = page.getByRole('img', { name: /^Chart of SALT/ });
  await chart.click({ position: { x: (await chart.boundingBox())!.width / 2, y: 80 } });
  await expect(shown(page, '80% → 60%')).toBeVisible();
  await button(page, 'Use 6 Jul 2025 as the baseline').click();
  await expect(shown(page, 'Chosen by a clinician.')).toBeVisible();

  await button(page, 'Add treatment').click();
  await field(page, 'Treatment').fill('Baricitinib');
  await page.getByLabel('Start', { exact: true }).fill('2025-02-01');
  await button(page, 'Save').click();
  await expect(chart).toHaveAccessibleName(/Baricitinib, since 1 Feb 2025/);
  await button(page, 'Use the last score before Baricitinib as the baseline').click();
  await expect(shown(page, '68.0 on 6 Jan 2025')).toBeVisible();

  await button(page, 'Record outside score').click();
  await page.getByLabel('Date', { exact: true }).fill('2024-06-01');
  await field(page, 'Source').fill('Referral letter');
  await field(page, 'Total').fill('120');
  await button(page, 'Save').click();
  await expect(shown(page, 'Total must be from 0 to 100.')).toBeVisible();
  await field(page, 'Total').fill('96%');
  await page.getByRole('switch', { name: 'Use it as the baseline' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '50.0% below outside baseline (96.0)')).toBeVisible();

  await button(page, 'Add label').click();
  await field(page, 'Label').fill('Biopsy');
  await button(page, 'Save').click();
  await expect(button(page, 'Remove label: Biopsy')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Table' }).click();
  await expect(page.getByRole('row')).toHaveCount(5);
});

test('a corrected baseline stays the baseline, and its original stays struck through', async ({
  page,
  practice: { clinician },
  open,
}) => {
  const patient = await clinician.addPatient();
  const encounters = [];
  for (const [index, percent] of [40, 80, 54, 30.2].entries()) {
    const encounter = await clinician.addEncounter(patient, { date: `${2022 + index}-01-06` });
    const score = await clinician.addScore(encounter, {
      inputs: Object.fromEntries(VIEWS.map((view) => [view, percent])),
    });
    await clinician.sign(encounter);
    if (percent === 80)
      await clinician.add('baseline.choose', {
        patient_id: patient.id,
        instrument_code: 'SALT',
        score_id: score.id,
      });
    encounters.push(encounter);
  }

  await open(`${encounterPath(encounters[1])}/score/SALT`);
  await button(page, 'Correct').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give the reason for the correction.')).toBeVisible();
  await field(page, 'Reason for the correction').fill('Misread the vertex');
  await button(page, 'Save').click();
  await expect(shown(page, 'A correction must change an answer')).toBeVisible();
  await field(page, 'Vertex, percent').fill('85');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'SALT 82.0 of 100' })).toBeVisible();
  await expect(page.getByText('80.0', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');

  await button(page, 'SALT over time').click();
  await button(page, 'Later score').click();
  await expect(shown(page, '34.1% below baseline (82.0)')).toBeVisible();
  for (const place of ['2 of 4', '1 of 4']) {
    await button(page, 'Earlier score').click();
    await expect(shown(page, place)).toBeVisible();
  }
  await expect(shown(page, 'Before the baseline')).toBeVisible();
  await expect
    .poll(async () => (await clinician.get(`/patients/${patient.id}/scores.csv`)).bytes.toString())
    .toContain(',-34.1,');
});
