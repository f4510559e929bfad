import { countedDensity, toPoint } from '@dermomap/core';
import type { Locator } from '@playwright/test';
import { countOn, drawCloseUp, drawScalp, pinOn } from '../apps/server/src/demo/drawing';
import { ok } from '../apps/server/src/testing/client';
import { button, drag, expect, expectAccessible, pinch, press, signIn, test } from './testing';
import { addressOf, addVisit, drawings, importFile, middleOf, placeOn, shownAt } from './testing/photos';

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('Compare lines photos up by itself and by hand, and a pinch holds its spot in each pane', async ({
  page,
  practice: { clinician },
}) => {
  const patient = await clinician.addPatient();
  const framing = { x: 0.07, turn: 10, scale: 0.9 };
  const first = await addVisit(clinician, patient, '2025-01-06');
  const second = await clinician.addEncounter(patient, { date: '2026-07-06' });
  await clinician.addPhoto(second, { bytes: await drawScalp({ width: 600, seed: 2, framing }) });
  for (const encounter of [first.encounter, second]) await clinician.sign(encounter);
  await signIn(page, clinician);
  await page.goto(`/app/patients/${patient.id}/compare`);

  const frames = page.getByTestId('pane').getByRole('group');
  const spots = [0, 120, 240].map((around) => ({ around, up: 45 }));
  const inFrame = async (frame: Locator, point) => {
    const [at, box] = [await shownAt(frame, point), (await frame.boundingBox())!];
    return { x: (at.x - box.x) / box.height, y: (at.y - box.y) / box.height };
  };
  const miss = async () =>
    apart(
      await inFrame(frames.first(), pinOn('vertex', spots[1])),
      await inFrame(frames.last(), pinOn('vertex', spots[1], framing)),
    );
  await expect(page.getByText('1 year 6 months apart')).toBeVisible();
  await expect(page.getByText(/^Lined up/)).toBeVisible();
  expect(await miss()).toBeLessThan(0.02);
  await press(page, 'Show as taken');
  await expect.poll(miss).toBeGreaterThan(0.04);

  for (const frame of [frames.first(), frames.last()]) {
    const spot = { x: 0.52, y: 0.4 };
    const before = await shownAt(frame, spot);
    await pinch(page, before);
    await expect(button(page, 'Show whole photo')).toBeEnabled();
    await expect.poll(async () => apart(await shownAt(frame, spot), before)).toBeLessThan(2);
    await press(page, 'Show whole photo');
    await expect(frame.getByTestId('zoom-layer')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  }

  await press(page, 'Show lined up', 'Line up by hand');
  const sides = page.getByTestId('line-up-side');
  for (const [index, spot] of spots.entries()) {
    for (const [side, at] of [pinOn('vertex', spot), pinOn('vertex', spot, framing)].entries()) {
      const { x, y } = await placeOn(sides.nth(side), at);
      await page.touchscreen.tap(x, y);
      await expect(sides.nth(side).getByTestId('pin-hollow')).toHaveCount(index + 1);
    }
  }
  await expectAccessible(page);
  await press(page, 'Save');
  await expect
    .poll(async () => (await clinician.chart(patient)).alignments)
    .toMatchObject([{ by_hand: true, alignment: { turn: expect.closeTo(10, -0.3) } }]);
  expect(await miss()).toBeLessThan(0.02);
});

test('a count on a calibrated close-up gives its true density, whole or zoomed, offline too', async ({
  page,
  context,
  practice: { clinician },
}) => {
  const patient = await clinician.addPatient();
  const { encounter, closeUps } = await addVisit(clinician, patient, '2026-07-06', [{ x: 0.5, y: 0.5 }]);
  ok(await clinician.write('close_up.update', closeUps[0].id, { device_note: 'Scope', magnification: 20 }));
  await signIn(page, clinician);
  await page.goto(addressOf(encounter, `close-ups/${closeUps[0].id}`));

  await press(page, 'Calibrate');
  await importFile(page, 'small.jpg', await drawCloseUp({ width: 400 }));
  await expect(page.getByText(/400 by 300 pixels, and the close-up is 1200 by 900/)).toBeVisible();
  await importFile(page, 'ruler.jpg', (await drawings())[1]);
  // The drawing's ruler runs from 0.35 to 2.35 mm, in a field of 7.2 by 5.4.
  for (const [index, mm] of [0.35, 2.35].entries()) {
    const to = await placeOn(page.getByTestId('ruler'), { x: mm / 7.2, y: 5.1 / 5.4 });
    await drag(page, await middleOf(button(page, `Ruler mark ${index + 1}`)), to);
  }
  await page.getByLabel('Length between the marks').fill('2');
  await press(page, 'Save calibration');
  await expect(page.getByText('this close-up shows 7.2 by 5.4 mm')).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Count hairs', 'Next: mark the units');
  const frame = page.getByTestId('count-frame');
  const truth = countOn({ seed: 1 });
  for (const [index, { x, y, hairs, thin }] of truth.units.entries()) {
    if (index === 8) {
      await frame.hover();
      await page.mouse.wheel(0, -100);
      await expect(frame.getByTestId('zoom-layer')).toHaveCSS('transform', /^matrix\(1\.3,/);
    }
    const at = await shownAt(frame, toPoint([x, y]));
    await page.touchscreen.tap(at.x, at.y);
    const choose = (name: string, value: number) =>
      page
        .getByRole('radiogroup', { name })
        .getByRole('radio', { name: `${value}` })
        .click();
    await choose(`Hairs in unit ${index + 1}`, hairs);
    if (thin > 0) await choose('Thin hairs', thin);
  }
  await press(page, 'Remove this unit', 'Undo');
  await expectAccessible(page);
  await press(page, 'Save count');
  await expect(button(page, 'Edit the count')).toBeVisible();

  await context.setOffline(false);
  const entries = async () => (await clinician.chart(patient)).density_entries;
  await expect.poll(entries).toHaveLength(1);
  const [entry] = await entries();
  for (const [field, value] of Object.entries(countedDensity(truth))) {
    expect(Math.abs(entry[field] - value!), field).toBeLessThanOrEqual(0.02 * value!);
  }
});

test('a browser with several cameras offers them, and remembers the one for close-ups', async ({
  page,
  practice: { clinician },
}) => {
  // Chromium fakes one camera when it is fed a file, so a second is made of it, which can be unplugged.
  await page.addInitScript(() => {
    const devices = navigator.mediaDevices;
    const [list, open] = [devices.enumerateDevices.bind(devices), devices.getUserMedia.bind(devices)];
    const scope = sessionStorage.unplugged
      ? []
      : [{ kind: 'videoinput', deviceId: 'usb', label: 'USB dermatoscope' }];
    devices.enumerateDevices = async () => [...(await list()), ...scope];
    devices.getUserMedia = async (asked) => {
      if (asked.video.deviceId?.exact !== 'usb' || scope.length === 0) return open(asked);
      const stream = await open({ video: true });
      stream.getVideoTracks()[0].getSettings = () => ({ deviceId: 'usb' });
      return stream;
    };
  });
  const patient = await clinician.addPatient();
  await addVisit(clinician, patient, '2026-01-06', [{ x: 0.5, y: 0.5 }]);
  const { encounter } = await addVisit(clinician, patient, '2026-07-06');
  await signIn(page, clinician);
  await page.goto(addressOf(encounter, 'map/vertex'));
  await page.getByTestId('pin-hollow').click();
  const chosen = page.getByLabel('Camera', { exact: true }).locator('option:checked');
  await page.getByLabel('Camera', { exact: true }).selectOption({ label: 'USB dermatoscope' });
  await expect(chosen).toHaveText('USB dermatoscope');
  await page.reload();
  await expect(chosen).toHaveText('USB dermatoscope');

  await page.evaluate(() => (sessionStorage.unplugged = 'yes'));
  await page.reload();
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a patch can be traced by keyboard alone, and undone', async ({ page, practice: { clinician } }) => {
  const { encounter } = await addVisit(clinician, await clinician.addPatient(), '2026-07-06');
  await signIn(page, clinician);
  await page.goto(addressOf(encounter, 'score/SALT'));
  await press(page, /^Trace/, 'Next: draw the patches', 'Corner by corner');
  const crosshair = button(page, /^Add a corner here/);
  await expect(crosshair).toBeFocused();
  const start = await middleOf(crosshair);
  for (const arrow of ['Right', 'Down', 'Left', 'Up']) {
    for (const key of ['Enter', `Shift+Arrow${arrow}`, `Shift+Arrow${arrow}`]) await page.keyboard.press(key);
  }
  await expect.poll(async () => apart(await middleOf(crosshair), start)).toBeLessThan(1);
  await press(page, 'Close patch');
  await expect(page.getByTestId('traced-percent')).toHaveText(/^[23]\.\d% lost/);
  await expectAccessible(page);
  await press(page, 'Undo');
  await expect(page.getByTestId('traced-percent')).toHaveText('0.0% lost');
});
