import { z } from 'zod';
import { instantSchema, sha256Schema } from '../../values/fields';
import type { Photo } from './schema';

const side = z.int().min(1).max(1_000_000).nullish();

/** What a photo's record says of its file. The server measures the size again when the bytes arrive. */
export const photoFileInput = z.object({
  sha256: sha256Schema,
  width: side,
  height: side,
  captured_at: instantSchema.transform((instant) => new Date(instant).toISOString()).optional(),
});

export function awaitingBytes(
  file: z.output<typeof photoFileInput>,
  now: string,
): Omit<Photo, 'id'> & { sha256: string } {
  return {
    sha256: file.sha256,
    width: file.width ?? null,
    height: file.height ?? null,
    captured_at: file.captured_at ?? now,
    media_key: null,
    upload_state: 'queued',
  };
}
