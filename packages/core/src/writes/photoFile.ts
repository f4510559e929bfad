import { z } from 'zod';
import { instantSchema, sha256Schema } from '../fields';
import type { Photo } from '../records/chart';
import type { Ledger } from './ledger';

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

/** Takes a photo out of the scores that rest on it: altogether, or only from the items that named it. */
export function dropEvidence(ledger: Ledger, photoId: string, from: 'score' | 'items' = 'score'): void {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== photoId);
  for (const score of ledger.where('score_entries', (entry) => entry.evidence_ids.includes(photoId))) {
    const byItem = Object.entries(score.evidence_by_item).map(([item, ids]) => [item, others(ids)] as const);
    ledger.update('score_entries', score, {
      evidence_ids: from === 'score' ? others(score.evidence_ids) : undefined,
      evidence_by_item: Object.fromEntries(byItem.filter(([, ids]) => ids.length > 0)),
    });
  }
}
