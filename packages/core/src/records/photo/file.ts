import { z } from 'zod';
import { instantSchema, sha256Schema } from '../../values/fields';
import type { PhotoRecord } from './schema';

export const utcInstant = instantSchema.transform((instant) => new Date(instant).toISOString());
const side = z.int().min(1).max(1_000_000).nullish();

/** What a photo's record says of its file. The server measures the size again when the bytes arrive. */
export const photoFileInput = z.object({
  sha256: sha256Schema,
  width: side,
  height: side,
  captured_at: utcInstant.optional(),
});

export function awaitingBytes(file: z.output<typeof photoFileInput>, now: string): Omit<PhotoRecord, 'id'> {
  return {
    sha256: file.sha256,
    width: file.width ?? null,
    height: file.height ?? null,
    captured_at: file.captured_at ?? now,
    undated: file.captured_at === undefined,
    moved_from: null,
    media_key: null,
    upload_state: 'queued',
  };
}
