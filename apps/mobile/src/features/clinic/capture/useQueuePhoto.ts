import type { Write } from '@dermomap/core';
import type { PreparedPhoto } from '@/services/import';
import { newId, useWrite } from '@/state';

type FileFields = Pick<PreparedPhoto, 'sha256' | 'width' | 'height' | 'captured_at'>;

/** Queues a photo under a new id, with the writes that give it a record. */
export function useQueuePhoto(): (
  photo: PreparedPhoto,
  writesFor: (id: string, file: FileFields) => Write[],
) => Promise<void> {
  const { submit } = useWrite();
  return ({ bytes, thumb, preview, sha256, width, height, captured_at }, writesFor) => {
    const id = newId();
    return submit(writesFor(id, { sha256, width, height, captured_at }), [{ id, bytes, thumb, preview }]);
  };
}
