import { groupedBy, ruleOf, type Definition, type Table } from '@dermomap/core';
import { contentOf, titleOf } from './describe';
import { awaitsChartNumber, type Hold, type Item } from '../queue/items';

/** Refused work that has one cause, and so one remedy. */
export interface HeldNotice {
  id: string;
  kind: 'signed' | 'deleted' | 'chart_number' | 'review' | 'other';
  hold: Hold;
  first: Item;
  items: Item[];
}

const DRAFT_TABLES: Table[] = [
  'encounters',
  'global_photos',
  'close_ups',
  'density_entries',
  'score_entries',
];

function kindOf(item: Item): HeldNotice['kind'] {
  if (awaitsChartNumber(item)) return 'chart_number';
  if (item.hold?.code === 'changed_since_review') return 'review';
  if (item.hold?.code === 'not_found') return 'deleted';
  return item.hold?.code === 'encounter_signed' ? 'signed' : 'other';
}

export function noticesOf(all: readonly Item[]): HeldNotice[] {
  const held = all.filter((item) => item.hold);
  const causeOf = (item: Item): string => {
    const root = held.find(({ key }) => key === item.hold?.behind) ?? item;
    const { encounter_id } = root.subject;
    return encounter_id ? `${encounter_id} ${root.hold?.code}` : root.key;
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

/** The last held change to each row of a draft, leaving out rows that the user went on to delete. */
export function draftWorkIn(items: readonly Item[]): Item[] {
  const latest = new Map<string, Item>();
  for (const item of items) {
    const { kind, id, body } = item.write;
    const { table, method } = ruleOf(kind);
    if (method === 'DELETE') latest.delete(id);
    else if (table === 'encounters' ? 'notes' in body && body.notes : DRAFT_TABLES.includes(table))
      latest.set(id, item);
  }
  return [...latest.values()];
}

/** The held text, scores and measurements, as the text of an addendum. Empty once only photo work is left. */
export function addendumOf({ items }: HeldNotice, definitions: readonly Definition[]): string {
  if (photoWorkIn(items).length === items.length) return '';
  const addenda = items.filter(({ write }) => write.kind === 'addendum.create');
  return [...draftWorkIn(items), ...addenda]
    .flatMap((item) => {
      const content = contentOf(item, definitions);
      return (
        content &&
        ('notes' in item.write.body || addenda.includes(item) ? content : `${titleOf(item)}. ${content}`)
      );
    })
    .filter(Boolean)
    .join('\n\n');
}

/** What an addendum leaves in the notice: the photos, with the changes and measurements that belong to them. */
export function photoWorkIn(items: readonly Item[]): Item[] {
  const photoIds = items.flatMap((item) => item.photo_ids);
  return items.filter(
    ({ write }) =>
      photoIds.some((id) => JSON.stringify(write).includes(id)) && !write.kind.startsWith('score.'),
  );
}

/** The notice's items with another chart number, to be queued again. Changed content needs a new key. */
export function withChartNumber({ items }: HeldNotice, chart_no: string, newId: () => string): Item[] {
  return items.map((item) => {
    const { write } = item;
    if (!('chart_no' in write.body)) return item;
    return { ...item, key: newId(), write: { ...write, body: { ...write.body, chart_no } } as typeof write };
  });
}
