import { i18n } from '../../values/language';
import { LIMITS } from '../../values/limits';
import { jpegSegments, viewOf } from './containers';
import { HEADER_READERS, isJpegFrame, type ImageFormat, type StatedSize } from './headers';

// Both lists match a file's first bytes, read as Latin-1 with each byte below a space as `_`.
const SIGNATURES: [ImageFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG____/],
  ['webp', /^RIFF....WEBP/],
  ['tiff', /^(II[*+]_|MM_[*+])/],
  // After "BM" and three numbers comes the length of one of its known headers.
  ['bmp', /^BM.{12}[(48@l|]___/],
  ['heic', /^....ftyp(he[iv][cx]|mif1|msf1)/],
];

/** Canon's CR2, CR3 and CRW, then Fujifilm, Olympus, Panasonic, Sigma and Minolta. The others pass for TIFF. */
const RAW_SIGNATURE =
  /^(II\*_....CR_|....ftypcrx |II____HEAPCCDR|FUJIFILMCCD-RAW|IIR[OS]|MMOR|IIU_|FOVb|_MRM)/;

const startOf = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes.subarray(0, 20).map((byte) => (byte < 0x20 ? 0x5f : byte)));

export function imageFormatOf(bytes: Uint8Array): ImageFormat | undefined {
  const start = startOf(bytes);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}

/** Why a file cannot be a photo. The reason follows the file's name in a sentence. */
export interface FileFault {
  code: 'unsupported_image' | 'raw_image' | 'damaged_image' | 'too_many_pixels' | 'file_too_large';
  reason: string;
}

export const UNSUPPORTED_FILE: FileFault = {
  code: 'unsupported_image',
  reason: /* i18n */ 'is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image.',
};

export const DAMAGED_FILE: FileFault = {
  code: 'damaged_image',
  reason: /* i18n */ 'is cut off or damaged, so it cannot be read. Export or copy it again.',
};

const RAW_FILE: FileFault = {
  code: 'raw_image',
  reason: /* i18n */ 'is a camera’s RAW file. Use the camera’s JPEG of it, or export it as a JPEG.',
};

export function tooLargeFile(limit: number): FileFault {
  return {
    code: 'file_too_large',
    reason: i18n.t('is larger than {most} MB, the most allowed.', { most: limit / 2 ** 20 }),
  };
}

/** The longest side that a JPEG can have, and every size is served as one. */
const LONGEST_SIDE = 65_500;

export function sizeFault({ width, height }: StatedSize): FileFault | undefined {
  if (width * height === 0) return DAMAGED_FILE;
  const code = 'too_many_pixels';
  if (width * height > LIMITS.photoPixels) {
    const megapixels = Math.ceil((width * height) / 1e5) / 10;
    return {
      code,
      reason: i18n.t('has {megapixels} megapixels. The most allowed is {most}.', {
        megapixels,
        most: LIMITS.photoPixels / 1e6,
      }),
    };
  }
  const side = Math.max(width, height);
  return side > LONGEST_SIDE
    ? {
        code,
        reason: i18n.t('is {side} pixels long. The most allowed is {most}.', { side, most: LONGEST_SIDE }),
      }
    : undefined;
}

/** All that can be told against a file without decoding it. The app and the server both go by this. */
export function imageFileFault(bytes: Uint8Array): FileFault | undefined {
  if (bytes.length > LIMITS.photoBytes) return tooLargeFile(LIMITS.photoBytes);
  if (bytes.length === 0) return { ...UNSUPPORTED_FILE, reason: /* i18n */ 'is empty.' };
  if (RAW_SIGNATURE.test(startOf(bytes))) return RAW_FILE;
  const format = imageFormatOf(bytes);
  if (!format) return UNSUPPORTED_FILE;
  try {
    const header = HEADER_READERS[format](viewOf(bytes), bytes);
    if (header === 'raw') return RAW_FILE;
    return header === 'damaged' ? DAMAGED_FILE : sizeFault(header);
  } catch (error) {
    if (error instanceof RangeError) return DAMAGED_FILE;
    throw error;
  }
}

const FIRST_ARITHMETIC_FRAME = 0xc9;

/** Android and most browsers have no decoder for these, so failing to decode one says nothing about the file. */
export function mayNeedServerDecoder(faultless: Uint8Array): boolean {
  const format = imageFormatOf(faultless);
  if (format !== 'jpeg') return format === 'heic' || format === 'tiff';
  return [...jpegSegments(faultless)].some(({ type }) => isJpegFrame(type) && type >= FIRST_ARITHMETIC_FRAME);
}
