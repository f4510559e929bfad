// Decoders on phones and in browsers fill in the missing end of an image with grey, so each format's own
// structure has to say whether the file is all there.

export type Format = 'jpeg' | 'png' | 'webp' | 'tiff' | 'bmp' | 'heic';

type Check = (view: DataView, bytes: Uint8Array) => boolean;

/** Steps over each segment, since one may hold a thumbnail with an end marker of its own. */
const jpeg: Check = (view, bytes) => {
  for (let at = bytes.indexOf(0xff, 2); at !== -1;) {
    const code = view.getUint8(at + 1);
    if (code === 0xd9) return true;
    const hasLength = code >= 0xc0 && code !== 0xff && (code < 0xd0 || code > 0xd8);
    at = bytes.indexOf(0xff, hasLength ? at + 2 + view.getUint16(at + 2) : at + 1);
  }
  return false;
};

const png: Check = (view) => {
  const IEND = 0x49454e44;
  let at = 8;
  while (view.getUint32(at + 4) !== IEND) at += 12 + view.getUint32(at);
  return true;
};

const webp: Check = (view) => view.getUint32(4, true) + 8 <= view.byteLength;

const bmp: Check = (view) => {
  const packed = [1, 2].includes(view.getUint32(30, true));
  const row = Math.ceil((view.getInt32(18, true) * view.getUint16(28, true)) / 32) * 4;
  const length = packed ? view.getUint32(34, true) : row * Math.abs(view.getInt32(22, true));
  return view.getUint32(10, true) + length <= view.byteLength;
};

const heic: Check = (view) => {
  const MDAT = 0x6d646174;
  let [at, hasData] = [0, false];
  while (at + 8 <= view.byteLength) {
    const size = view.getUint32(at);
    hasData ||= view.getUint32(at + 4) === MDAT;
    if (size === 0) return hasData;
    at += Math.max(8, size === 1 ? Number(view.getBigUint64(at + 8)) : size);
  }
  return hasData && at <= view.byteLength;
};

const TIFF_TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

/** Every field, strip and tile of the first page must end inside the file. */
const tiff: Check = (view) => {
  const little = view.getUint8(0) === 0x49;
  const big = view.getUint16(2, little) === 43;
  const word = big ? 8 : 4;
  const read = (at: number, size: number): number => {
    if (size === 8) return Number(view.getBigUint64(at, little));
    return size === 4 ? view.getUint32(at, little) : view.getUint16(at, little);
  };
  const directory = read(word, word);
  const countSize = big ? 8 : 2;

  const fields = Array.from({ length: Math.min(read(directory, countSize), 0xffff) }, (_, index) => {
    const entry = directory + countSize + index * (4 + 2 * word);
    const [size, count] = [TIFF_TYPE_SIZES[read(entry + 2, 2)] ?? 0, read(entry + 4, word)];
    const start = count * size <= word ? entry + 4 + word : read(entry + 4 + word, word);
    return { tag: read(entry, 2), size, count, start };
  });
  if (fields.some(({ start, size, count }) => start + size * count > view.byteLength)) return false;

  const values = (...tags: number[]): number[] => {
    const field = fields.find(({ tag, size }) => tags.includes(tag) && size > 1);
    return field
      ? Array.from({ length: field.count }, (_, item) => read(field.start + item * field.size, field.size))
      : [];
  };
  const [starts, lengths] = [values(273, 324), values(279, 325)];
  return (
    starts.length > 0 &&
    starts.every((start, index) => start + (lengths[index] ?? Infinity) <= view.byteLength)
  );
};

const CHECKS: Record<Format, Check> = { jpeg, png, webp, tiff, bmp, heic };

/** False, or a `RangeError`, for a file that is cut off. */
export function isWhole(format: Format, bytes: Uint8Array): boolean {
  return CHECKS[format](new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), bytes);
}
