import { Refusal, type Definition, type Write } from '@dermomap/core';
import { contentOf, titleOf } from '../outbox/describe';
import { itemsFor } from '../outbox/enqueue';
import type { HeldNotice } from '../outbox/notices';
import type { Item } from '../queue/items';
import type { Held } from '../replica/copies';
import { draftWorkIn } from './work';

export interface AsAddenda {
  writes: Write[];
  /** What they say, to confirm. */
  text: string;
  /** The items that they take the place of. */
  filed: Item[];
}

export const isAddendum = ({ write }: Item): boolean => write.kind === 'addendum.create';

/** Held notes and addenda as they were typed, and scores and measurements under their titles. */
export function inWords(items: readonly Item[], definitions: readonly Definition[]): string {
  return items
    .flatMap((item) => {
      const content = contentOf(item, definitions);
      if (!content) return [];
      return 'notes' in item.write.body || isAddendum(item) ? content : `${titleOf(item)}. ${content}`;
    })
    .join('\n\n');
}

/** What an addendum leaves in the notice: the photos, with the changes and measurements that belong to them. */
function photoWorkIn(items: readonly Item[]): Item[] {
  const photoIds = items.flatMap((item) => item.photo_ids);
  const isText = (item: Item): boolean => isAddendum(item) || item.write.kind.startsWith('score.');
  return items.filter(
    (item) => !isText(item) && photoIds.some((id) => JSON.stringify(item.write).includes(id)),
  );
}

/**
 * A notice's text and numbers as addenda to its signed encounter. A held addendum goes whole, with what it strikes and
 * corrects; only if the encounter cannot take that does it become text. Undefined once only photo work is left.
 */
export function asAddenda(
  held: Held,
  { first, items }: HeldNotice,
  now: string,
  newId: () => string,
): AsAddenda | undefined {
  const left = photoWorkIn(items);
  const filed = items.filter((item) => !left.includes(item));
  const others = { ...held, items: held.items.filter((item) => !filed.includes(item)) };
  function fit(writes: Write[]): boolean {
    try {
      return itemsFor(others, writes, now, newId).length > 0;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }

  const whole: Item[] = [];
  for (const item of items.filter(isAddendum))
    if (fit([...whole, item].map(({ write }) => write))) whole.push(item);
  const definitions = held.instruments ?? [];
  const rest = [...draftWorkIn(items), ...items.filter((item) => isAddendum(item) && !whole.includes(item))];
  const text = filed.length > 0 ? inWords(rest, definitions) : '';
  const body = { encounter_id: first.subject.encounter_id ?? '', text };
  const writes: Write[] = [
    ...(text ? [{ kind: 'addendum.create', id: newId(), body } as const] : []),
    ...whole.map(({ write }) => write),
  ];
  return fit(writes)
    ? { writes, filed, text: [text, inWords(whole, definitions)].filter(Boolean).join('\n\n') }
    : undefined;
}
