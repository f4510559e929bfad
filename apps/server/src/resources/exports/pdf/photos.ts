import type { Photo } from '@dermomap/core';
import { loadSharp } from '../../../platform/images/sharp';
import type { PhotoLibrary } from '../../../platform/images/library';
import { INK, type Sheet } from './sheet';

/** Small JPEGs by photo id, as data URLs: pdfkit embeds an image once only if it is given as a string. */
export type Prints = ReadonlyMap<string, string>;

/** About 370 dots per inch at the printed size, which leaves room to zoom on a screen. */
const PRINT_PIXELS = 640;
const AT_ONCE = 4;
const PER_ROW = 4;
const GAP = 6;

export async function loadPrints(library: PhotoLibrary, photos: readonly Photo[]): Promise<Prints> {
  const sharp = await loadSharp();
  const prints = new Map<string, string>();
  const queue = new Map(photos.map((photo) => [photo.id, photo.media_key])).entries();
  async function work(): Promise<void> {
    for (const [id, key] of queue) {
      if (!key) continue;
      const jpeg = await sharp(await library.read(key, 'preview'))
        .resize(PRINT_PIXELS, PRINT_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 72 })
        .toBuffer();
      prints.set(id, `data:image/jpeg;base64,${jpeg.toString('base64')}`);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return prints;
}

export interface Tile {
  photo: Photo | undefined;
  title: string;
  caption?: string;
}

/** Photos shown whole, four to a row, so that a pair never parts. */
export function drawTiles(sheet: Sheet, prints: Prints, tiles: readonly Tile[]): void {
  const side = (sheet.width - GAP * (PER_ROW - 1)) / PER_ROW;
  for (let start = 0; start < tiles.length; start += PER_ROW) {
    const row = tiles.slice(start, start + PER_ROW);
    const words = row.map(({ title, caption }) => [title, caption].filter(Boolean).join('\n'));
    const height = side + 3 + Math.max(...words.map((text) => sheet.heightOf(text, 'small', side)));
    sheet.needs(height + 2);
    const top = sheet.y;
    for (const [index, { photo }] of row.entries()) {
      const x = sheet.left + index * (side + GAP);
      const print = photo && prints.get(photo.id);
      sheet.pdf.rect(x, top, side, side).fill(print ? '#EDEDED' : INK.well);
      if (print) {
        sheet.pdf.image(print, x, top, { fit: [side, side], align: 'center', valign: 'center' });
      } else {
        const why = photo ? 'Not uploaded yet' : 'No photo';
        sheet.text(why, 'small', { x, y: top + side / 2 - 4, width: side, align: 'center' });
      }
      sheet.text(words[index] ?? '', 'small', { x, y: top + side + 3, width: side });
    }
    sheet.y = top + height + GAP;
  }
}
