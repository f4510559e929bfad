import { button, expect, longPress, signIn } from '.';
import { addressOf, addVisit, placeOn, storedRows } from './photos';

export const THREE = [
  { x: 0.3, y: 0.3 },
  { x: 0.7, y: 0.4 },
  { x: 0.5, y: 0.7 },
];

/** A draft with a vertex photo, open on its map, after a signed encounter with these pins. */
export async function openFollowUp(page, { clinician }, earlierPins, pins = []) {
  const patient = await clinician.addPatient();
  const earlier = await addVisit(clinician, patient, '2026-01-06', earlierPins);
  await clinician.sign(earlier.encounter);
  const visit = await addVisit(clinician, patient, '2026-07-06', pins);
  await signIn(page, clinician);
  await page.goto(addressOf(visit.encounter, 'map/vertex'));
  await expect(button(page, 'Add pin')).toBeVisible();
  await expect(page).toHaveURL(/map\/vertex$/);
  const holdAt = async (point) => longPress(page, await placeOn(page.getByTestId('map'), point));
  return {
    patient,
    earlier,
    ...visit,
    holdAt,
    stored: (count) => storedRows(clinician, patient, 'close_ups', count),
  };
}

export async function shoot(page) {
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
}
