import { existsSync, readFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

export const PUBLIC_IMAGES = new URL('../../../../../../../shared/images/', import.meta.url);

/** Real camera files, which are not part of the project. Tests that need them skip when they are absent. */
export const hasPublicImages = existsSync(PUBLIC_IMAGES);
export const publicImage = (path: string) => readFileSync(new URL(path, PUBLIC_IMAGES));

export const MARK = { x: 0.25, y: 0.2, colour: [200, 60, 50] };
export const GROUND = [40, 90, 160];

/** A blue picture with a red square centred on `MARK`, which shows any turn, flip or change of colour. */
export function marked(width = 400, height = 300): Sharp {
  const data = Buffer.alloc(width * height * 3, Buffer.from(GROUND));
  for (let y = Math.round(height * (MARK.y - 0.1)); y < height * (MARK.y + 0.1); y++) {
    const [from, to] = [MARK.x - 0.1, MARK.x + 0.1].map((x) => (y * width + Math.round(x * width)) * 3);
    data.fill(Buffer.from(MARK.colour), from, to);
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** The stored numbers at a pin, with no profile or orientation applied: what the plainest viewer would show. */
export async function colourAt(image: Buffer, { x, y }: { x: number; y: number }) {
  const { data, info } = await sharp(image, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

/** The mean difference per channel, from 0 to 255. */
export const difference = (a: ArrayLike<number>, b: ArrayLike<number>) =>
  Array.from(a).reduce((sum, value, index) => sum + Math.abs(value - b[index]!), 0) / a.length;

/** A small PNG whose header claims this size. */
export async function pngClaiming(width: number, height: number) {
  const png = await marked(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A small PNG with this many compressed notes, each of which unpacks to 7 MB. */
export async function pngWithText(notes: number) {
  const png = await marked().png().toBuffer();
  const body = Buffer.concat([Buffer.from('zTXtNote\0\0'), deflateSync(Buffer.alloc(7e6, 'a'))]);
  const note = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  note.writeUInt32BE(body.length - 4);
  note.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, 33), ...Array<Buffer>(notes).fill(note), png.subarray(33)]);
}

/** A small JPEG with this many empty metadata segments. */
export async function jpegWithSegments(count: number) {
  const jpeg = await marked().jpeg().toBuffer();
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.alloc(count * 4, 'ffe10002', 'hex'), jpeg.subarray(2)]);
}

/** A 24-bit BMP of a picture whose width is a multiple of four. */
export async function bmpOf(picture: Sharp) {
  const { data, info } = await picture.flop().raw().toBuffer({ resolveWithObject: true });
  const header = Buffer.alloc(54);
  header.write('BM');
  [54 + data.length, 0, 54, 40, info.width, info.height, 1 + (24 << 16)].forEach((value, index) =>
    header.writeUInt32LE(value, 2 + index * 4),
  );
  return Buffer.concat([header, data.reverse()]);
}
