import { DAY_MS, groupedBy, type Write, type WriteKind } from '@dermomap/core';
import { awaitsChartNumber, isAutomatic, refusedDates, type Hold, type Item } from '../queue/items';

/** Refused work that has one cause, and so one remedy. */
export interface HeldNotice {
  id: string;
  kind:
    | 'signed'
    | 'deleted'
    | 'photo_moved'
    | 'not_moved'
    | 'chart_number'
    | 'date'
    | 'review'
    | 'restored'
    | 'other';
  hold: Hold;
  first: Item;
  items: Item[];
}

/** A refused move loses nothing: what it names is still where it was. */
const MOVES: WriteKind[] = [
  'encounter.refile',
  'global_photo.refile',
  'global_photo.swap',
  'close_up.refile',
];

const KIND_BY_CODE: Record<string, HeldNotice['kind']> = {
  changed_since_review: 'review',
  not_found: 'deleted',
  encounter_signed: 'signed',
  restored: 'restored',
};

function kindOf(item: Item): HeldNotice['kind'] {
  const { code = '', fields = [] } = item.hold ?? {};
  if (awaitsChartNumber(item)) return 'chart_number';
  if (refusedDates(item).length > 0) return 'date';
  if (MOVES.includes(item.write.kind) && code !== 'set_aside') return 'not_moved';
  if (fields.some((field) => ['global_photo_id', 'site_id', 'evidence_ids'].includes(field)))
    return 'photo_moved';
  return KIND_BY_CODE[code] ?? 'other';
}

export function noticesOf(all: readonly Item[]): HeldNotice[] {
  const held = all.filter((item) => item.hold);
  const causeOf = (item: Item): string => {
    const root = held.find(({ key }) => key === item.hold?.behind) ?? item;
    const { encounter_id } = root.subject;
    return encounter_id ? `${encounter_id} ${kindOf(root)} ${root.hold?.code}` : root.key;
  };
  const itemsOf = groupedBy(held, causeOf);
  return [...new Set(held.map(causeOf))].flatMap((id) => {
    const items = itemsOf(id);
    const [first] = items;
    return first?.hold ? { id, kind: kindOf(first), hold: first.hold, first, items } : [];
  });
}

/** Notes are saved at each pause in typing, and the last version stands for them all. */
export function withoutEarlierNotes(items: readonly Item[]): Item[] {
  const isNotes = ({ write }: Item): boolean => write.kind === 'encounter.update' && 'notes' in write.body;
  const last = new Map(items.filter(isNotes).map((item) => [item.write.id, item]));
  return items.filter((item) => !isNotes(item) || last.get(item.write.id) === item);
}

/** The changes as their user would count them. */
export function workIn(items: readonly Item[]): Item[] {
  return withoutEarlierNotes(items.filter((item) => !isAutomatic(item)));
}

const withBody = (item: Item, fields: object): Item => ({
  ...item,
  write: { ...item.write, body: { ...item.write.body, ...fields } } as Write,
});

/** The notice's items with another chart number, to be queued again. A refused write has not used up its key. */
export function withChartNumber({ items }: HeldNotice, chart_no: string): Item[] {
  return items.map((item) => ('chart_no' in item.write.body ? withBody(item, { chart_no }) : item));
}

/** The notice's items as of today. A photo that the wrong clock timed loses its time, and shows as undated. */
export function withToday({ first, items }: HeldNotice, today: string, now: string): Item[] {
  const refused = Object.entries(first.write.body).flatMap(([field, date]) =>
    refusedDates(first).includes(field) ? String(date) : [],
  );
  const retimed = <File extends { captured_at?: string }>(file: File): File => {
    const byWrongClock = refused.some(
      (date) => Math.abs(Date.parse(file.captured_at ?? '') - Date.parse(date)) < 2 * DAY_MS,
    );
    return byWrongClock ? { ...file, captured_at: undefined } : file;
  };
  return items.map((item) => {
    const { write } = item;
    const fields = {
      ...('captured_at' in write.body && retimed(write.body)),
      ...(write.kind === 'home_set.send' && { photos: write.body.photos?.map(retimed) }),
      ...Object.fromEntries(refusedDates(item).map((field) => [field, today])),
    };
    return {
      ...withBody(item, fields),
      queued_at: now,
      subject: { ...item.subject, date: item.subject.date && today },
    };
  });
}
