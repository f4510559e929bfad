// The walks through each format's container. They read no pixels, and throw a `RangeError` where a file ends early.

/** A part of a file, from its first byte up to the first byte after it. */
export interface Part<Type> {
  type: Type;
  from: number;
  to: number;
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const JPEG_END = 0xd9;
const JPEG_MARK = 0xff;

/**
 * Each segment with a length, then the end marker. Segments are stepped over, since one may hold a thumbnail with an
 * end marker of its own.
 */
export function* jpegSegments(bytes: Uint8Array): Generator<Part<number>> {
  const view = viewOf(bytes);
  for (let from = bytes.indexOf(JPEG_MARK, 2); from !== -1;) {
    const type = view.getUint8(from + 1);
    if (type === JPEG_END) return yield { type, from, to: from + 2 };
    // Not a fill byte, an escaped 0xff in the image data, or a restart.
    const hasLength = type > 0x01 && type !== JPEG_MARK && (type < 0xd0 || type > 0xd8);
    const to = hasLength ? from + 2 + view.getUint16(from + 2) : from + 1;
    if (hasLength) yield { type, from, to };
    from = bytes.indexOf(JPEG_MARK, to);
  }
}

export function fourLetters(view: DataView, at: number): string {
  const word = view.getUint32(at);
  return String.fromCharCode(word >>> 24, (word >> 16) & 0xff, (word >> 8) & 0xff, word & 0xff);
}

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_FRAME_BYTES = 12;

export function* pngChunks(bytes: Uint8Array): Generator<Part<string>> {
  const view = viewOf(bytes);
  for (let from = PNG_SIGNATURE_BYTES; from + PNG_FRAME_BYTES <= bytes.length;) {
    const [type, to] = [fourLetters(view, from + 4), from + PNG_FRAME_BYTES + view.getUint32(from)];
    yield { type, from, to };
    if (type === 'IEND') return;
    from = to;
  }
}

/** The boxes of a HEIC that lie side by side in a range. */
export function* heicBoxes(view: DataView, start: number, end: number): Generator<Part<string>> {
  for (let from = start; from + 8 <= end;) {
    const stated = view.getUint32(from);
    const size = stated === 1 ? Number(view.getBigUint64(from + 8)) : stated || end - from;
    const to = from + Math.max(8, size);
    yield { type: fourLetters(view, from + 4), from, to };
    from = to;
  }
}

const TIFF_TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

export interface TiffField {
  count: number;
  /** The first byte after its values. */
  end: number;
  /** Reads one of its whole numbers. */
  at(index: number): number;
}

/** The fields of a TIFF's first page, by tag. */
export function tiffFields(view: DataView): Map<number, TiffField> {
  const little = view.getUint8(0) === 0x49;
  const word = view.getUint16(2, little) === 43 ? 8 : 4;
  function read(at: number, size: number): number {
    if (size === 8) return Number(view.getBigUint64(at, little));
    if (size === 4) return view.getUint32(at, little);
    return size === 2 ? view.getUint16(at, little) : view.getUint8(at);
  }
  const [directory, countSize] = [read(word, word), word === 8 ? 8 : 2];

  const fields = new Map<number, TiffField>();
  for (let index = 0; index < Math.min(read(directory, countSize), 0xffff); index++) {
    const entry = directory + countSize + index * (4 + 2 * word);
    const [size, count] = [TIFF_TYPE_SIZES[read(entry + 2, 2)] ?? 0, read(entry + 4, word)];
    const start = count * size <= word ? entry + 4 + word : read(entry + 4 + word, word);
    if (size > 0)
      fields.set(read(entry, 2), {
        count,
        end: start + count * size,
        at: (item) => read(start + item * size, size),
      });
  }
  return fields;
}
