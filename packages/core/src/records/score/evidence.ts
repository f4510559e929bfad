import type { Departure } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';

/** Takes a photo out of the scores that rest on it: altogether, or only from the items that named it. */
function dropEvidence(ledger: Ledger, photoId: string, from: 'score' | 'items'): void {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== photoId);
  for (const score of ledger.where('score_entries', (entry) => entry.evidence_ids.includes(photoId))) {
    const byItem = Object.entries(score.evidence_by_item).map(([item, ids]) => [item, others(ids)] as const);
    ledger.update('score_entries', score, {
      evidence_ids: from === 'score' ? others(score.evidence_ids) : undefined,
      evidence_by_item: Object.fromEntries(byItem.filter(([, ids]) => ids.length > 0)),
    });
  }
}

/** A photo that leaves the encounter supports no score. One that only changes its angle supports no single item. */
export function evidenceLeftBy(ledger: Ledger, { table, row, move }: Departure): void {
  if (!move || move.leaves) dropEvidence(ledger, row.id, 'score');
  else if (table === 'global_photos' && move.slot) dropEvidence(ledger, row.id, 'items');
}
