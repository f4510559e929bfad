import { sortedBy } from '../../values/lists';
import type { CompanionRecord } from './companion';
import type { Receipt } from './receipts';

/** Something that the clinic shared with the patient. Sharing it again, with a new message, gives a new `shared_at`. */
export type Update = {
  id: string;
  shared_at: string;
  /** False only for what the reader has yet to open. */
  opened: boolean;
} & (
  | { kind: 'release'; visit: CompanionRecord['visits'][number] }
  | { kind: 'reply'; set: Receipt; reply: Receipt['replies'][number] }
  | { kind: 'altered'; set: Receipt }
);

export type Opening = Pick<Update, 'id' | 'shared_at'>;

export function sameOpening(one: Opening, other: Opening): boolean {
  return one.id === other.id && one.shared_at === other.shared_at;
}

/** Releases, replies, and sets that the clinic moved or discarded: the last shared first. */
export function updatesOf({
  visits,
  receipts,
  openings,
}: Pick<CompanionRecord, 'visits' | 'receipts' | 'openings'>): Update[] {
  const stamped = (id: string, shared_at: string): Opening & { opened: boolean } => ({
    id,
    shared_at,
    opened: openings.some((opening) => sameOpening(opening, { id, shared_at })),
  });
  const releases = visits.map((visit): Update => ({
    kind: 'release',
    visit,
    // 0.1.0 kept no time of release, and nobody knows whether such a visit was opened.
    ...(visit.released_at
      ? stamped(visit.id, visit.released_at)
      : { id: visit.id, shared_at: visit.signed_at ?? visit.date, opened: true }),
  }));
  const aboutSets = receipts.flatMap((set): Update[] => [
    ...set.replies.map((reply) => ({
      kind: 'reply' as const,
      set,
      reply,
      ...stamped(reply.id, reply.created_at),
    })),
    ...(set.altered_at && (set.moved_count > 0 || set.status === 'moved' || set.status === 'removed')
      ? [{ kind: 'altered' as const, set, ...stamped(set.id, set.altered_at) }]
      : []),
  ]);
  return sortedBy([...releases, ...aboutSets], (update) => update.shared_at).reverse();
}
