// Decoders on phones and in browsers fill in the missing end of an image with grey, so each format's own
// structure has to say whether the file is all there.
import {
  fourLetters,
  heicBoxes,
  JPEG_END,
  jpegSegments,
  pngChunks,
  tiffFields,
  type Part,
} from './containers';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'tiff' | 'bmp' | 'heic';

/** As stored, before any turn. */
export interface StatedSize {
  width: number;
  height: number;
}

/** It may also throw a `RangeError`, which means damaged. */
type Reader = (view: DataView, bytes: Uint8Array) => StatedSize | 'damaged' | 'raw';

/** Enough to fill the largest file. A decoder keeps every one, at many times the size of an empty one. */
const JPEG_MOST_SEGMENTS = 1000;

export const isJpegMetadata = (type: number): boolean => type === 0xfe || (type >= 0xe0 && type <= 0xef);
export const isJpegFrame = (type: number): boolean =>
  type >= 0xc0 && type <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(type);

const jpeg: Reader = (view, bytes) => {
  let size: StatedSize | undefined;
  let metadata = 0;
  for (const { type, from } of jpegSegments(bytes)) {
    if (isJpegMetadata(type) && ++metadata > JPEG_MOST_SEGMENTS) break;
    if (isJpegFrame(type)) size ??= { height: view.getUint16(from + 5), width: view.getUint16(from + 7) };
    if (type === JPEG_END && size) return size;
  }
  return 'damaged';
};

const png: Reader = (view, bytes) => {
  for (const { type } of pngChunks(bytes)) {
    if (type === 'IEND') return { width: view.getUint32(16), height: view.getUint32(20) };
  }
  return 'damaged';
};

const webp: Reader = (view) => {
  if (view.getUint32(4, true) + 8 > view.byteLength) return 'damaged';
  const threeBytes = (at: number) => view.getUint16(at, true) + (view.getUint8(at + 2) << 16);
  const bits = (at: number, skip: number) => (threeBytes(at) >> skip) & 0x3fff;
  const kind = fourLetters(view, 12);
  if (kind === 'VP8X') return { width: threeBytes(24) + 1, height: threeBytes(27) + 1 };
  if (kind === 'VP8L') return { width: bits(21, 0) + 1, height: bits(22, 6) + 1 };
  return { width: bits(26, 0), height: bits(27, 8) };
};

/** A decoder makes room for as long a palette as the header claims. */
const BMP_MOST_COLOURS = 256;

export function bmpSize(view: DataView): StatedSize {
  // A negative height means that the rows run from the top.
  return { width: view.getUint32(18, true), height: Math.abs(view.getInt32(22, true)) };
}

const bmp: Reader = (view) => {
  const size = bmpSize(view);
  const packed = [1, 2].includes(view.getUint32(30, true));
  const row = Math.ceil((size.width * view.getUint16(28, true)) / 32) * 4;
  const end = view.getUint32(10, true) + (packed ? view.getUint32(34, true) : row * size.height);
  return end <= view.byteLength && view.getUint32(46, true) <= BMP_MOST_COLOURS ? size : 'damaged';
};

/** The size is that of the largest picture, which is the main one beside its tiles and thumbnails. */
const heic: Reader = (view) => {
  function inside(parent: Part<string> | undefined, headerBytes: number, type: string) {
    if (parent)
      for (const box of heicBoxes(view, parent.from + headerBytes, parent.to))
        if (box.type === type) return box;
    return undefined;
  }
  const file = { type: '', from: 0, to: view.byteLength };
  for (const { to } of heicBoxes(view, 0, file.to)) if (to > file.to) return 'damaged';
  const properties = inside(inside(inside(file, 0, 'meta'), 12, 'iprp'), 8, 'ipco');
  if (!properties || !inside(file, 0, 'mdat')) return 'damaged';

  let largest = { width: 0, height: 0 };
  for (const { type, from } of heicBoxes(view, properties.from + 8, properties.to)) {
    if (type !== 'ispe') continue;
    const [width, height] = [view.getUint32(from + 12), view.getUint32(from + 16)];
    if (width * height > largest.width * largest.height) largest = { width, height };
  }
  return largest;
};

const TAG = {
  subfileType: 254,
  width: 256,
  height: 257,
  colourModel: 262,
  stripStarts: 273,
  stripLengths: 279,
  tileStarts: 324,
  tileLengths: 325,
  subImages: 330,
  jpegTables: 347,
  dngVersion: 50706,
};
/** A sensor's colour filter array, and linear RAW. */
const SENSOR_COLOURS = [32803, 34892];

/** Most RAW files are TIFFs whose first page is a small copy, or only points to the sensor's data. */
const tiff: Reader = (view) => {
  const fields = tiffFields(view);
  const valueOf = (tag: number): number => fields.get(tag)?.at(0) ?? 0;
  const starts = fields.get(TAG.stripStarts) ?? fields.get(TAG.tileStarts);
  const lengths = fields.get(TAG.stripLengths) ?? fields.get(TAG.tileLengths);

  const isReducedCopy = valueOf(TAG.subfileType) % 2 === 1;
  const isSensorData = fields.has(TAG.dngVersion) || SENSOR_COLOURS.includes(valueOf(TAG.colourModel));
  if (isReducedCopy || isSensorData || (!starts && fields.has(TAG.subImages))) return 'raw';

  if (!starts || !lengths) return 'damaged';
  const tables = fields.get(TAG.jpegTables);
  if (tables && tables.end > view.byteLength) return 'damaged';
  for (let index = 0; index < starts.count; index++) {
    if (starts.at(index) + lengths.at(index) > view.byteLength) return 'damaged';
  }
  return { width: valueOf(TAG.width), height: valueOf(TAG.height) };
};

export const HEADER_READERS: Record<ImageFormat, Reader> = { jpeg, png, webp, tiff, bmp, heic };
