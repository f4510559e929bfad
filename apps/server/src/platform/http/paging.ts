import { idSchema, invalid, type Page } from '@dermomap/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

export const idParams = z.object({ id: idSchema });

type PageQuery = z.ZodObject<{ cursor: z.ZodOptional<z.ZodString>; limit: z.ZodDefault<z.ZodCoercedNumber> }>;

export function pageQuery({ usual, most }: { usual: number; most: number }): PageQuery {
  const rule = `limit must be a whole number from 1 to ${most}.`;
  return z.object({
    cursor: z.string().max(100).optional(),
    limit: z.coerce.number(rule).int(rule).min(1, rule).max(most, rule).default(usual),
  });
}

/**
 * Cuts a page from up to `limit + 1` rows. Its cursor is the last row's id, never its sort key, since addresses end up
 * in proxies' logs and a key can be a name.
 */
export function pageOf<Item extends { id: string }>(rows: Item[], limit: number): Page<Item> {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** The rows that sort after (`>`) or before (`<`) the one that a cursor names, by these columns of it. */
export function beyond(direction: '>' | '<', last: Record<string, string> | undefined): Expression<SqlBool> {
  if (!last)
    throw invalid({ field: 'cursor', message: 'cursor is not from this list. Start the list again.' });
  const columns = sql.join(Object.keys(last).map((column) => sql.ref(column)));
  return sql`(${columns}) ${sql.raw(direction)} (${sql.join(Object.values(last))})`;
}
