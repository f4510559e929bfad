import { countOf } from '@dermomap/core';
import type { Engine } from './engine';
import { workIn } from './outbox/notices';
import { shownItems, type Item } from './queue/items';

/**
 * Sends at once, and resolves when the server has all that this device shows of a patient, or of every patient.
 * Otherwise it rejects, and says why. Refused work is in no chart, so it holds nothing up.
 */
export async function untilSent({ store, outbox }: Engine, patientId?: string): Promise<void> {
  function unsent(): Item[] {
    const items = store.held.items.filter((item) => !patientId || item.patient_ids.includes(patientId));
    const shown = shownItems(items);
    return workIn(items.filter((item) => !item.hold || shown.includes(item)));
  }
  const waitedFor = unsent().map(({ key }) => key);
  if (waitedFor.length === 0) return;

  let stop = (): void => undefined;
  const sent = new Promise<void>((resolve) => {
    stop = store.state.subscribe(() => unsent().length === 0 && resolve());
  });
  await Promise.race([sent, outbox.restart()]).finally(stop);

  const refused = store.held.items.filter(({ key, hold }) => hold && waitedFor.includes(key));
  if (refused.length > 0)
    throw new Error(`${countOf(refused.length, 'change')} could not be saved. Look at Uploads first.`);
  const left = unsent();
  if (left.length === 0) return;
  const failure = left.map(({ key }) => outbox.failedTries.getState()[key]).find(Boolean);
  const why = failure?.message ?? 'The server cannot be reached. Check your connection and try again.';
  throw new Error(`${countOf(left.length, 'change')} made on this device would be missing. ${why}`);
}
