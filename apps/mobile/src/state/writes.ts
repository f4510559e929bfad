import type { Write } from '@dermomap/core';
import { useMemo } from 'react';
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
}

export function useWrite(): Writer {
  const { outbox } = useEngine();
  return useMemo(() => ({ submit: (writes, photos) => outbox.submit([writes].flat(), photos) }), [outbox]);
}
