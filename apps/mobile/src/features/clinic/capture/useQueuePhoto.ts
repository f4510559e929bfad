import type { Write } from '@dermomap/core';
import { useToast } from '@/components/ui';
import type { PreparedPhoto } from '@/services/import';
import { newId, useWrite } from '@/state';

type FileFields = Pick<PreparedPhoto, 'sha256' | 'width' | 'height' | 'captured_at'>;
type Queue = (photo: PreparedPhoto, writeFor: (id: string, file: FileFields) => Write) => Promise<void>;

/** Queues a photo under a new id. If the record no longer takes it, it goes to held work. */
export function useQueuePhoto(patientId: string): Queue {
  const { submitOrHold } = useWrite();
  const toast = useToast();
  return async ({ bytes, thumb, preview, sha256, width, height, captured_at }, writeFor) => {
    const id = newId();
    const write = writeFor(id, { sha256, width, height, captured_at });
    const outcome = await submitOrHold(write, [{ id, bytes, thumb, preview }], patientId);
    if (outcome === 'held') toast('The photo is kept in Uploads');
  };
}
