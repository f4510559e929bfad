import { By, type WebDriver } from 'selenium-webdriver';
import { expect, onTestFinished, test } from 'vitest';
import { newStorage, ok, startTestServer } from '../../apps/server/src/testing';
import { BROWSERS } from './drivers';

const WAIT_MS = 30_000;

function controls(driver: WebDriver) {
  const shown = (css: string, name: string) =>
    driver.wait(
      () =>
        driver.executeScript(
          `return [...document.querySelectorAll(arguments[0])].findLast((element) =>
            element.getClientRects().length > 0 && element.ariaDisabled !== 'true' &&
            new RegExp(arguments[1]).test(element.ariaLabel ?? element.innerText))`,
          css,
          name,
        ),
      WAIT_MS,
      `Nothing is named ${name}.`,
    );
  const text = () => driver.findElement(By.css('body')).getText();
  return {
    async press(...names: string[]) {
      for (const name of names) await (await shown('[role=button],[role=tab]', name)).click();
    },
    fill: async (label: string, typed: string) =>
      (await shown('input,textarea', `^${label}`)).sendKeys(typed),
    /** Each browser has its own keys for a date field. */
    async pickDate(label: string, date: string) {
      const set = `Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(arguments[0], arguments[1]);
        arguments[0].dispatchEvent(new Event('input', { bubbles: true }));`;
      await driver.executeScript(set, await shown('input', label), date);
    },
    sees: (words: string) => expect.poll(text).toContain(words),
    seesPhoto: () =>
      expect
        .poll(() =>
          driver.executeScript(
            `return [...document.images].some((image) => image.src.startsWith('blob:') && image.naturalWidth > 0)`,
          ),
        )
        .toBe(true),
  };
}

test.each(Object.keys(BROWSERS))('in %s a patient joins, sends photos, and reloads offline', async (name) => {
  const storage = await newStorage();
  let server = await startTestServer({ storage });
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  server.services.config.publicUrl = origin;
  async function stop() {
    const closing = server.close();
    server.app.server.closeAllConnections();
    await closing;
  }
  onTestFinished(() => stop().then(storage.remove));

  const { clinician } = await server.newPractice();
  const patient = await clinician.addPatient();
  const encounter = await clinician.addEncounter(patient, { date: '2026-01-06' });
  await clinician.addPhoto(encounter);
  await clinician.signAndRelease(encounter);
  const invitation = { patient_id: patient.id, relation: 'self', email: 'patient@test.example' };
  const { link } = ok(await clinician.post('/companion-links', invitation));

  const { driver, close } = await BROWSERS[name]();
  onTestFinished(close);
  const { press, fill, pickDate, sees, seesPhoto } = controls(driver);

  await driver.get(link);
  await pickDate('Date of birth', patient.birth_date);
  await press('Continue', 'I agree');
  await fill('Your name', 'Test Patient');
  await fill('Password', 'test-password-1');
  await press('Accept invitation');
  await sees('6 January 2026');
  await seesPhoto();

  await press('^Photos', 'Add home photos', '^Start');
  await expect.poll(() => driver.executeScript('return !!navigator.serviceWorker.controller')).toBe(true);
  await stop();
  for (let view = 1; view <= 6; view++) {
    await sees(`View ${view} of 6`);
    await press('Take photo', '^Use (photo|it anyway)');
  }
  await fill('Note for the clinic', 'Taken by the window');
  await press('Send to the clinic');
  await sees('Waiting to send');

  await driver.navigate().refresh();
  await sees('Waiting to send');
  await seesPhoto();

  server = await startTestServer({ storage });
  await server.app.listen({ host: '127.0.0.1', port: Number(new URL(origin).port) });
  await driver.navigate().refresh();
  await sees('Received');
  const photos = await server.services.db
    .selectFrom('global_photos')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('origin', '=', 'patient')
    .execute();
  expect(photos.map(({ upload_state }) => upload_state)).toEqual(Array(6).fill('stored'));
});
