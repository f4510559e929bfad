import { z } from 'zod';

/** An RFC 9457 problem document. `detail` is a sentence for the user. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The codes of a 401. Only `token_expired` is mended by a refresh. */
export type SignInCode = 'unauthenticated' | 'token_expired' | 'deactivated' | 'needs_second_factor';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const mediaSizeSchema = z.enum(['thumb', 'preview', 'full']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;
