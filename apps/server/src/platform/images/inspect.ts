import { BMP_PIXEL_BYTES, pixelBytesOf } from './memory';
import { blameTheFile, damaged, refuseIfOversized, unsupported } from './refused';
import { loadSharp } from './sharp';
import { jpegMetadata, withoutPngText } from './strip';

export type Format = 'jpeg' | 'heic' | 'png' | 'webp' | 'tiff' | 'bmp';

const FORMAT_BY_TYPE: Record<string, Format> = {
  'image/jpeg': 'jpeg',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/tiff': 'tiff',
  'image/bmp': 'bmp',
};

/** A file in an accepted format, as its header describes it. */
export interface Image {
  bytes: Buffer;
  format: Format;
  /** Upright. */
  width: number;
  height: number;
  /** The most memory that a pixel takes while the image is decoded. */
  pixelBytes: number;
  profile?: Buffer;
  /** CMYK with no profile. */
  bareInks?: boolean;
  /** A JPEG that is upright and in sRGB as it stands, so that it can be served without decoding. */
  plain: boolean;
}

const BMP_HEADER_BYTES = 54;
/** The decoder makes room for as long a palette as the header claims. */
const BMP_MOST_COLOURS = 256;

function inspectBmp(bytes: Buffer): Image {
  if (bytes.length < BMP_HEADER_BYTES || bytes.readUInt32LE(46) > BMP_MOST_COLOURS) throw damaged();
  // A negative height means that the rows run from the top.
  const [width, height] = [bytes.readUInt32LE(18), Math.abs(bytes.readInt32LE(22))];
  return { bytes, format: 'bmp', width, height, pixelBytes: BMP_PIXEL_BYTES, plain: false };
}

const WEBP_HEADER_BYTES = 30;

/** sharp would reserve memory for the whole canvas just to tell its size. */
export function webpCanvas(bytes: Buffer): { width: number; height: number } {
  if (bytes.length < WEBP_HEADER_BYTES) throw damaged();
  const bits = (at: number, skip: number) => (bytes.readUIntLE(at, 3) >> skip) & 0x3fff;
  const kind = bytes.toString('latin1', 12, 16);
  if (kind === 'VP8X') return { width: bytes.readUIntLE(24, 3) + 1, height: bytes.readUIntLE(27, 3) + 1 };
  if (kind === 'VP8L') return { width: bits(21, 0) + 1, height: bits(22, 6) + 1 };
  return { width: bits(26, 0), height: bits(27, 8) };
}

/** The HEIC decoder fills in a missing end without complaint, so check that each box is all there. */
function refuseIfBoxesCutOff(bytes: Buffer): void {
  let at = 0;
  while (at + 16 <= bytes.length) {
    const size = bytes.readUInt32BE(at);
    if (size === 0) return;
    at += Math.max(8, size === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : size);
  }
  if (at > bytes.length) throw damaged();
}

/** Enough to fill the largest file. The decoder keeps every one, at many times the size of an empty one. */
const JPEG_MOST_SEGMENTS = 1000;

function refuseIfCrammed(jpeg: Buffer): void {
  const segments = jpegMetadata(jpeg);
  for (let count = 0; !segments.next().done; count++) if (count > JPEG_MOST_SEGMENTS) throw damaged();
}

async function inspectWithSharp(bytes: Buffer, format: Format): Promise<Image> {
  const sharp = await loadSharp();
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(blameTheFile);
  const plain =
    format === 'jpeg' && header.space === 'srgb' && !header.icc && (header.orientation ?? 1) === 1;
  const bareInks = header.space === 'cmyk' && header.channels === 4 && !header.icc;
  const pixelBytes = pixelBytesOf(header, bareInks);
  return { bytes, format, ...header.autoOrient, pixelBytes, profile: header.icc, bareInks, plain };
}

/** Tells the format from the content and the size from the header, without decoding. Throws `ImageRefused`. */
export async function inspect(bytes: Buffer): Promise<Image> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const format = type && FORMAT_BY_TYPE[type.mime];
  if (!format) throw unsupported();
  if (format === 'jpeg') refuseIfCrammed(bytes);
  if (format === 'heic') refuseIfBoxesCutOff(bytes);
  if (format === 'webp') refuseIfOversized(webpCanvas(bytes));
  const readable = format === 'png' ? withoutPngText(bytes) : bytes;
  const image = format === 'bmp' ? inspectBmp(bytes) : await inspectWithSharp(readable, format);
  refuseIfOversized(image);
  return image;
}
