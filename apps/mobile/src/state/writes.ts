import { calendarDateOf, type Write } from '@dermomap/core';
import { useCallback, useMemo } from 'react';
import { device } from '@/services/device';
import { untilSent } from '@/services/sync/untilSent';
import type { LocalPhoto } from '@/services/sync/photos/photoStore';
import { useEngine } from './engine';

export { newId } from '@/services/device';
export type { LocalPhoto };

export interface Writer {
  /**
   * Checks the writes against the open charts and stores them on the device, all or none, without waiting for the
   * network. They show at once. Rejects with core's `Refusal`, or with an `Error` if the device cannot store them.
   * Each write that makes a photo needs that photo in `photos`. A later refusal by the server goes to `/sync`.
   */
  submit(writes: Write | Write[], photos?: LocalPhoto[]): Promise<void>;
  /**
   * As `submit`, but when the record has moved on (signed, deleted, its photo refiled) the input goes to held work,
   * with its photos. `patientId` names the chart, in case the encounter has gone.
   */
  submitOrHold(writes: Write | Write[], photos?: LocalPhoto[], patientId?: string): Promise<'saved' | 'held'>;
}

export function useWrite(): Writer {
  const { outbox } = useEngine();
  return useMemo(
    () => ({
      submit: (writes, photos) => outbox.submit([writes].flat(), photos),
      submitOrHold: (writes, photos, patientId) => outbox.submitOrHold([writes].flat(), photos, patientId),
    }),
    [outbox],
  );
}

/** For an export: waits until the server has a patient's unsent work, or everyone's. Rejects with why it has not. */
export function useSent(): (patientId?: string) => Promise<void> {
  const engine = useEngine();
  return useCallback((patientId) => untilSent(engine, patientId), [engine]);
}

/** Today's date by the server's clock, as far as the device knows it. */
export function today(): string {
  return calendarDateOf(new Date(device.connection.serverTime()));
}
