import { damaged, refuseIfOversized, unsupported } from './refused';
import { loadSharp } from './sharp';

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

/** A file in an accepted format and within the limits, going by its header. */
export interface Image {
  bytes: Buffer;
  format: Format;
  /** Upright. */
  width: number;
  height: number;
  profile?: Buffer;
  /** CMYK with no profile. */
  bareInks?: boolean;
  /** A JPEG that is upright and in sRGB as it stands, so that it can be served without decoding. */
  plain: boolean;
}

const BMP_HEADER_BYTES = 54;

function inspectBmp(bytes: Buffer): Image {
  if (bytes.length < BMP_HEADER_BYTES) throw damaged();
  // A negative height means that the rows run from the top.
  const [width, height] = [bytes.readUInt32LE(18), Math.abs(bytes.readInt32LE(22))];
  return { bytes, format: 'bmp', width, height, plain: false };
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

async function inspectWithSharp(bytes: Buffer, format: Format): Promise<Image> {
  const sharp = await loadSharp();
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  const plain =
    format === 'jpeg' && header.space === 'srgb' && !header.icc && (header.orientation ?? 1) === 1;
  const bareInks = header.space === 'cmyk' && header.channels === 4 && !header.icc;
  return { bytes, format, ...header.autoOrient, profile: header.icc, bareInks, plain };
}

/** Tells the format from the content and the size from the header, without decoding. Throws `ImageRefused`. */
export async function inspect(bytes: Buffer): Promise<Image> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const format = type && FORMAT_BY_TYPE[type.mime];
  if (!format) throw unsupported();
  if (format === 'heic') refuseIfBoxesCutOff(bytes);
  const image = format === 'bmp' ? inspectBmp(bytes) : await inspectWithSharp(bytes, format);
  refuseIfOversized(image.width, image.height);
  return image;
}
