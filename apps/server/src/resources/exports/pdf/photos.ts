import {
  carryPoint,
  i18n,
  toPoint,
  type Alignment,
  type Photo,
  type Point,
  type Tracing,
} from '@dermomap/core';
import { beside, gap, inBatches, INK, label, stack, text, type Part, type Pdf } from './layout';

export interface Tile {
  photo: Photo | undefined;
  title: string;
  caption?: string;
  /** How the photo lies on the one that it is set beside. */
  alignment?: Alignment;
  tracing?: Tracing;
  pins?: (Point & { number: number })[];
}

/** Small JPEGs, by photo id. */
export type Prints = ReadonlyMap<string, Uint8Array>;

/** pdfkit's own image, which it embeds once however often it is drawn. Its types leave this out. */
type Opened = Buffer & { width: number; height: number };
type Opening = Pdf & { openImage(jpeg: Buffer): Opened };

const GROUND = '#EDEDED';
const BETWEEN = { tiles: 3, groups: 12 };

function outline(pdf: Pdf, corners: Point[], dashed: boolean): void {
  // A light line on a dark one shows on every skin and hair. Nothing is filled, so the photo keeps its colour.
  for (const [color, width] of [['black', 1.1] as const, ['white', 0.55] as const]) {
    if (dashed) pdf.dash(3, { space: 2 });
    pdf.polygon(...corners.map(({ x, y }) => [x, y]));
    pdf.lineWidth(width).lineJoin('round').stroke(color).undash();
  }
}

/** Draws a photo whole, in the middle of a box. A lined-up one is drawn in the other photo's frame. */
function drawPhoto(
  pdf: Pdf,
  image: Opened,
  tile: Tile,
  box: Point & { width: number; height: number },
): void {
  const { alignment, tracing, pins = [] } = tile;
  const aspect = alignment?.to_aspect ?? image.width / image.height;
  const width = Math.min(box.width, box.height * aspect);
  const height = width / aspect;
  const [left, top] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
  const place = (point: Point): Point => {
    const { x, y } = alignment ? carryPoint(alignment, point) : point;
    return { x: left + x * width, y: top + y * height };
  };
  const [origin, across, down] = [place({ x: 0, y: 0 }), place({ x: 1, y: 0 }), place({ x: 0, y: 1 })];

  pdf.save().rect(box.x, box.y, box.width, box.height).clip().save();
  pdf.transform(
    across.x - origin.x,
    across.y - origin.y,
    down.x - origin.x,
    down.y - origin.y,
    origin.x,
    origin.y,
  );
  pdf.image(image, 0, 0, { width: 1, height: 1 }).restore();
  for (const corners of tracing ? [tracing.region, ...tracing.patches.map((patch) => patch.outline)] : []) {
    const points = corners.map(toPoint).map(place);
    outline(pdf, points, corners === tracing?.region);
  }
  pdf.restore();
  for (const pin of pins) {
    const { x, y } = place(pin);
    pdf.circle(x, y, 5.5).lineWidth(0.75).fillAndStroke(INK.text, 'white');
    label(pdf, String(pin.number), 'onPin', x, y, 'center');
  }
}

/** A document's photos. Composing the document lists them, so that they can be fetched before it is drawn. */
export class Gallery {
  readonly photos = new Map<string, Photo>();
  readonly #opened = new Map<string, Opened>();

  constructor(private readonly prints: Prints = new Map()) {}

  #open(pdf: Pdf, id: string): Opened | undefined {
    const print = this.prints.get(id);
    if (print && !this.#opened.has(id)) this.#opened.set(id, (pdf as Opening).openImage(Buffer.from(print)));
    return this.#opened.get(id);
  }

  #tile(tile: Tile, heightFor: (width: number) => number): Part {
    const { photo, title, caption } = tile;
    const picture: Part = (width) => {
      const height = heightFor(width);
      function drawInto(pdf: Pdf, image: Opened | undefined, x: number, y: number): void {
        pdf.rect(x, y, width, height).fill(image ? GROUND : INK.well);
        if (image) return drawPhoto(pdf, image, tile, { x, y, width, height });
        const why = photo ? i18n.t('Not uploaded yet') : i18n.t('No photo');
        label(pdf, why, 'small', x + width / 2, y + height / 2, 'center');
      }
      return [{ height, draw: (pdf, x, y) => drawInto(pdf, photo && this.#open(pdf, photo.id), x, y) }];
    };
    return stack(picture, gap(2), text(title, 'cell'), caption && text(caption, 'small'));
  }

  /**
   * Rows of groups, such as pairs, that never part. Each row is as high as its tallest photo needs, up to the
   * `tallest` that the layout later gives.
   */
  grid(groups: readonly (readonly Tile[])[], perRow: number): (tallest?: number) => Part {
    for (const { photo } of groups.flat()) if (photo) this.photos.set(photo.id, photo);
    const rows = inBatches(groups, perRow);
    const gutter = groups.some((group) => group.length > 1) ? BETWEEN.groups : 2 * BETWEEN.tiles;
    return (tallest = Infinity) =>
      stack(
        ...rows.flatMap((row) => {
          const shapes = row
            .flat()
            .map(({ photo }) => (photo?.width && photo.height ? photo.height / photo.width : 0.75));
          const heightFor = (width: number): number =>
            Math.min(tallest, width * Math.min(4 / 3, Math.max(...shapes)));
          const groupOf = (tiles: readonly Tile[]): Part =>
            beside(
              tiles.map((tile) => [1 / tiles.length, this.#tile(tile, heightFor)]),
              BETWEEN.tiles,
            );
          const cells = Array.from(
            { length: perRow },
            (_, index) => [1 / perRow, groupOf(row[index] ?? [])] as const,
          );
          return [gap(6), beside(cells, gutter)];
        }),
      );
  }
}
