import { button, expect, expectAccessible, test } from './testing';
import {
  addScoredHistory,
  answer,
  approveAll,
  countTaps,
  draftWithViews,
  encounterPath,
  field,
  live,
  shown,
  tile,
  VIEWS,
} from './testing/scores';

const NOTE = 'For documentation only; not a diagnosis or treatment recommendation.';
const LPPAI_ANSWERS = {
  Pruritus: 'Moderate',
  Pain: 'Mild',
  Burning: 'Absent',
  'Scalp erythema': 'Mild',
  'Perifollicular erythema': 'Moderate',
  'Perifollicular scale': 'Moderate',
  'Anagen pull test': 'Anagen hairs',
  Spreading: 'Indeterminate',
};

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('check 5: SALT 50, 20, 20, 10 shows 29.6, and is saved with its four photos in 6 taps', async ({
    page,
    practice,
    open,
  }) => {
    const { path, photos, scores } = await draftWithViews(practice);
    await open(path);
    const taps = await countTaps(page, [
      tile(page, 'SALT'),
      ...[50, 20, 20, 10].map((value) => button(page, `${value}%`)),
    ]);
    await expect(live(page)).toContainText('29.6');
    await expect(shown(page, NOTE)).toBeInViewport();
    await button(page, 'Save').click();
    await expect(tile(page, 'SALT')).toHaveAccessibleName('SALT: 29.6, 4 photos');
    expect(await taps()).toBe(6);
    const evidence_by_item = Object.fromEntries(VIEWS.map((angle) => [angle, [photos[angle].id]]));
    await expect.poll(scores).toMatchObject([{ result: 29.6, evidence_by_item }]);
  });

  test('LPPAI with one photo is saved in 11 taps, without a connection', async ({ page, practice, open }) => {
    await approveAll(practice.clinician);
    const { path, photos, scores } = await draftWithViews(practice);
    await open(`${path}/score/LPPAI`);
    await button(page, 'Back').click();
    await expect(tile(page, 'LPPAI')).toBeVisible();
    await page.context().setOffline(true);
    const taps = await countTaps(page, [
      tile(page, 'LPPAI'),
      page.getByRole('checkbox', { name: 'Attach Vertex' }),
      ...Object.entries(LPPAI_ANSWERS).map(([item, name]) => answer(page, item, name)),
      button(page, 'Save'),
    ]);
    await expect(tile(page, 'LPPAI')).toHaveAccessibleName('LPPAI: 5.92, 1 photo');
    expect(await taps()).toBe(11);
    await page.context().setOffline(false);
    await expect.poll(scores).toMatchObject([{ result: 5.92, evidence_ids: [photos.vertex.id] }]);
  });

  test('typed numbers keep their decimals, bad ones are named, and an unfinished entry survives a reload', async ({
    page,
    practice,
    open,
  }) => {
    const { path, scores } = await draftWithViews(practice);
    await open(`${path}/score/SALT`);
    await field(page, 'Vertex, percent').pressSequentially('1.01');
    await expect(field(page, 'Vertex, percent')).toHaveValue('1.01');
    await button(page, 'Next').click();
    await field(page, 'Right, percent').fill('120');
    await expect(shown(page, 'Right must be from 0 to 100.')).toBeVisible();
    await field(page, 'Right, percent').fill('12,5');
    await button(page, 'Next').click();
    await field(page, 'Left, percent').fill(' 50 % ');
    await button(page, 'Back').click();
    await expect(tile(page, 'SALT')).toHaveAccessibleName('SALT: 3 of 4, Not saved');
    await expect(page).toHaveURL(`/app${path}`);

    await page.goto(`/app${path}/score/HAIRLINE`);
    await field(page, 'Glabella to frontal hairline, cm').fill('6,5 cm');
    await button(page, 'Save').click();
    await expect(tile(page, 'Hairline')).toHaveAccessibleName('Hairline: 1 of 3, Measured');
    await tile(page, 'SALT').click();
    await expect(live(page)).toContainText('The total appears after Posterior.');
    await button(page, 'Save').click();
    await button(page, 'Save as incomplete').click();
    await expect(tile(page, 'SALT')).toHaveAccessibleName('SALT: 3 of 4, Incomplete');
    await expect
      .poll(scores)
      .toContainEqual(
        expect.objectContaining({ result: null, inputs: { vertex: 1.01, right: 12.5, left: 50 } }),
      );
  });

  test('a total of zero shows in the panel and the trend, and quadrants or a double tap answer one view', async ({
    page,
    practice,
    open,
  }) => {
    const { path, patient } = await draftWithViews(practice);
    await open(`${path}/score/SALT`);
    await button(page, 'Estimate by quadrant').click();
    for (const value of [100, 50, 0, 0]) await button(page, `${value}%`).click();
    await expect(field(page, 'Vertex, percent')).toHaveValue('37.5');
    for (const view of ['Right', 'Vertex']) await page.getByRole('tab', { name: view }).click();
    await expect(page.getByRole('textbox')).toHaveCount(1);
    await button(page, 'Estimate the whole view').click();
    for (const size of [
      { width: 320, height: 640 },
      { width: 375, height: 667 },
    ]) {
      await page.setViewportSize(size);
      await expect(button(page, '100%')).toBeInViewport({ ratio: 1 });
    }
    await button(page, '0%').dblclick();
    await expect(live(page)).toContainText('1 of 4 answered');
    await countTaps(
      page,
      VIEWS.slice(1).map(() => button(page, '0%')),
    );
    await button(page, 'Save').click();
    await expect(tile(page, 'SALT')).toHaveAccessibleName('SALT: 0.0, 4 photos');
    await expect(page).toHaveURL(`/app${path}`);
    await page.goto(`/app/patients/${patient.id}/trend/SALT`);
    await expect(page.getByRole('img', { name: 'SALT 0.0 of 100' })).toBeVisible();
    await expect(page.getByRole('img', { name: /1 value: 0\.0 on/ })).toBeVisible();
  });

  test('the panel names who can approve an instrument', async ({ page, practice, open }) => {
    const { path } = await draftWithViews(practice);
    await open(path, await practice.addMember('clinician', { name: 'Test colleague' }));
    await expect(shown(page, /^The clinical lead, .+, can approve LPPAI and FFASS\.$/)).toBeVisible();
    await tile(page, 'FFASS').click();
    await button(page, 'Review the definition').click();
    await expect(shown(page, 'The points are unverified.')).toBeVisible();
    await expect(button(page, /^Approve/)).toHaveCount(0);
  });

  test('the clinical lead corrects and approves FFASS, which then queries a contradiction', async ({
    page,
    practice,
    open,
  }) => {
    const { path, scores } = await draftWithViews(practice);
    await open('/instruments/FFASS');
    await button(page, 'Check or correct points').click();
    await field(page, 'Reason').fill('From table 2');
    await field(page, 'Eyebrow loss, Total: points').fill('two');
    await button(page, 'Save as version 1.1').click();
    await expect(shown(page, 'Eyebrow loss, Total: points must look like')).toBeVisible();
    await field(page, 'Eyebrow loss, Total: points').fill('2');
    await button(page, 'Save as version 1.1').click();
    await button(page, 'Save version').click();
    await expect(shown(page, 'Total from 0 to 26')).toBeVisible();
    await expect(shown(page, 'Unverified, revised by this practice')).toBeVisible();
    await button(page, 'Approve version 1.1').click();
    await button(page, 'Approve').click();
    await expect(shown(page, /^Approved by .+ on \d/)).toBeVisible();

    await page.goto(`/app${path}/score/FFASS`);
    await field(page, 'Frontal recession, cm').fill('3');
    await expect(shown(page, 'Grade 3 · adds 6')).toBeVisible();
    await answer(page, 'Pain, severity', 'None').click();
    await answer(page, 'Pain, frequency', 'Daily').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'These answers disagree' })).toBeVisible();
    await button(page, 'Save as it is').click();
    await button(page, 'Save as incomplete').click();
    await expect.poll(scores).toMatchObject([{ instrument_version: '1.1' }]);
  });
});

test.describe('on a desktop', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
    isMobile: false,
  });

  test('SALT and LPPAI are entered by keyboard alone', async ({ page, practice, open }) => {
    await approveAll(practice.clinician);
    const { path, scores } = await draftWithViews(practice);
    await open(path);
    await tile(page, 'SALT').press('Enter');
    for (const [view, value] of Object.entries({ Vertex: '50', Right: '30', Left: '10', Posterior: '10' })) {
      await expect(field(page, `${view}, percent`)).toBeFocused();
      await page.keyboard.type(`${value}\n`);
    }
    await expect(tile(page, 'SALT')).toHaveAccessibleName('SALT: 29.6, 4 photos');
    await tile(page, 'LPPAI').press('Enter');
    await expect(live(page)).toContainText('0 of 8');
    await page.keyboard.type('21012211\n');
    await expect(tile(page, 'LPPAI')).toHaveAccessibleName(/5\.92/);
    await expect
      .poll(scores)
      .toContainEqual(
        expect.objectContaining({ inputs: { vertex: 50, right: 30, left: 10, posterior: 10 } }),
      );
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every view of a score carries the note and passes axe, in ${colorScheme}`, async ({
    page,
    practice,
    open,
  }) => {
    await approveAll(practice.clinician);
    const { patient, encounter } = await addScoredHistory(practice.clinician);
    const draft = await practice.clinician.addEncounter(patient);
    await practice.clinician.addPhoto(draft);
    await page.emulateMedia({ colorScheme });
    await open(encounterPath(draft));
    for (const path of [
      ...['SALT', 'FFASS'].map((code) => `${encounterPath(draft)}/score/${code}`),
      `${encounterPath(encounter)}/score/SALT`,
      `/patients/${patient.id}/trend/SALT`,
      '/instruments/FFASS',
    ]) {
      await page.goto(`/app${path}`);
      await expect(shown(page, NOTE)).toBeVisible();
      await expectAccessible(page);
    }
  });
}
