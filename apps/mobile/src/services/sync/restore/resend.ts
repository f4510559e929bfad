import type { Item } from '../queue/items';
import type { Update } from '../replica/store';

const UNDONE_RELEASE = {
  code: 'restored',
  message: 'The server was restored to before this release. A release is never sent again by itself.',
};

/**
 * Puts acknowledged work back in the outbox, ahead of what is waiting, under its first idempotency keys: what the
 * backup did hold is then a repeat, and changes nothing.
 */
export function requeued(
  acknowledged: readonly Item[],
  waiting: readonly Item[],
): Required<Pick<Update, 'put' | 'remove'>> {
  const queued = new Set(waiting.map(({ key }) => key));
  const lost = acknowledged.filter(({ key }) => !queued.has(key));
  const all = [...lost, ...waiting];
  const files = new Set(all.flatMap(({ lane, key }) => (lane === 'file' ? key : [])));
  // A photo's record queues its file again when it is acknowledged.
  const inRecords = new Set(lost.flatMap(({ lane, photo_ids }) => (lane === 'record' ? photo_ids : [])));
  const followsRecord = ({ lane, key }: Item): boolean => lane === 'file' && inRecords.has(key);
  const lastSharing = new Map(
    all.flatMap(({ write, key }) =>
      write.kind === 'encounter.release' || write.kind === 'encounter.withdraw'
        ? [[write.id, key] as const]
        : [],
    ),
  );
  const isRelease = ({ write }: Item): boolean => write.kind === 'encounter.release';

  const again = lost.filter(
    (item) => !followsRecord(item) && (!isRelease(item) || lastSharing.get(item.write.id) === item.key),
  );
  const firstSeq = (waiting[0]?.seq ?? 0) - again.length;
  return {
    remove: waiting.filter(followsRecord),
    put: [
      ...again.map((item, index): Item => ({
        ...item,
        seq: firstSeq + index,
        restore: 'resent',
        photo_ids: item.photo_ids.filter((id) => files.has(id)),
        hold: isRelease(item) ? UNDONE_RELEASE : undefined,
      })),
      ...waiting.flatMap((item): Item[] =>
        item.hold || followsRecord(item) ? [] : [{ restore: 'waited', ...item }],
      ),
    ],
  };
}
