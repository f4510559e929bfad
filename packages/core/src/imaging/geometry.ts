import { z } from 'zod';

/** Fractions of the upright image. */
export interface Point {
  x: number;
  y: number;
}

/** What is drawn on a photo is stored in whole ten-thousandths of its width and height, so it survives resizing. */
export const SPAN = 10_000;

const PLACE = `A place on a photo must be a whole number from 0 to ${SPAN}.`;
export const coordinateSchema = z.int(PLACE).min(0, PLACE).max(SPAN, PLACE);
export const cornerSchema = z.tuple([coordinateSchema, coordinateSchema], 'A corner must be [x, y].');

export type Corner = z.infer<typeof cornerSchema>;

const stored = (fraction: number): number => Math.round(Math.min(1, Math.max(0, fraction)) * SPAN);

/** The nearest stored place on the photo. */
export const toCorner = ({ x, y }: Point): Corner => [stored(x), stored(y)];

export const toPoint = ([x, y]: Corner): Point => ({ x: x / SPAN, y: y / SPAN });

/** A list whose length is checked before its items, so that a huge one is refused quickly and in one line. */
export function listOf<Item extends z.ZodType>(
  item: Item,
  most: number,
  tooMany: string,
): z.ZodType<z.output<Item>[], unknown[]> {
  const items: z.ZodType<z.output<Item>[], unknown[]> = z.array(item);
  return z.array(z.unknown()).max(most, { error: tooMany, abort: true }).pipe(items);
}
