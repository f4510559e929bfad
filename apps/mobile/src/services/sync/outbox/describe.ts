import {
  describeWrite,
  ruleOf,
  type Definition,
  type Description,
  type Rows,
  type Table,
} from '@dermomap/core';
import type { Item } from '../queue/items';

/** The item's row as it stood when it was queued, if it is of this table. */
export function rowOf<T extends Table>({ write, subject }: Item, table: T): Rows[T] | undefined {
  return ruleOf(write.kind).table === table ? (subject.row as Rows[T] | undefined) : undefined;
}

function described({ write, subject }: Item, definitions: readonly Definition[]): Description {
  return describeWrite(write, subject.row, { definitions, siteLabel: () => subject.site?.label });
}

export function titleOf(item: Item): string {
  return described(item, []).title;
}

/** What the user entered, in words. Empty when the title says it all. */
export function contentOf(item: Item, definitions: readonly Definition[]): string {
  return described(item, definitions).content ?? '';
}
