import { describeWrite, type Definition, type Description, type Rows, type Table } from '@dermomap/core';
import type { Item } from '../queue/items';

/** A write that the device's own chart refused has no row, so its body speaks for it. */
function described({ write, subject }: Item, definitions: readonly Definition[]): Description {
  const site = write.kind === 'close_up.create' ? write.body.new_site : undefined;
  const lookups = { definitions, siteLabel: () => (subject.site ?? site)?.label };
  const photo = write.kind === 'close_up.create' || write.kind === 'global_photo.create';
  const words = describeWrite(
    write,
    subject.row ?? (photo ? (write.body as Rows[Table]) : undefined),
    lookups,
  );
  if (write.kind === 'score.create' && !subject.row)
    return {
      title: `${write.body.instrument_code} score`,
      content: answersOf(write.body.inputs, definitions),
    };
  if (write.kind !== 'addendum.create') return words;
  const { text, correction } = write.body;
  const content = correction
    ? `${text}\nCorrected answers: ${answersOf(correction.inputs, definitions)}`
    : text;
  return { title: 'Addendum', content };
}

function answersOf(inputs: Record<string, unknown>, definitions: readonly Definition[]): string {
  const items = definitions.flatMap((definition) => definition.items);
  return Object.entries(inputs)
    .flatMap(([id, value]) =>
      value === null ? [] : `${items.find((item) => item.id === id)?.label ?? id} ${value}`,
    )
    .join(', ');
}

export function titleOf(item: Item): string {
  return described(item, []).title;
}

/** What the user entered, in words. Empty when the title says it all. */
export function contentOf(item: Item, definitions: readonly Definition[]): string {
  return described(item, definitions).content ?? '';
}
