import {
  bmpSize,
  imageFormatOf,
  sizeFault,
  UNSUPPORTED_FILE,
  viewOf,
  type ImageFormat,
} from '@dermomap/core';
import { BMP_PIXEL_BYTES, pixelBytesOf } from './memory';
import { blameTheFile, refusalFor, refuseFor } from './refused';
import { loadSharp } from './sharp';
import { withoutPngText } from './strip';

/** A file in an accepted format, as its header describes it. */
export interface Image {
  bytes: Buffer;
  format: ImageFormat;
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
  /** A baseline JPEG, which decodes to a thumbnail several times faster than to a preview. */
  shrinksOnLoad?: boolean;
}

function inspectBmp(bytes: Buffer): Image {
  return { bytes, format: 'bmp', ...bmpSize(viewOf(bytes)), pixelBytes: BMP_PIXEL_BYTES, plain: false };
}

async function inspectWithSharp(bytes: Buffer, format: ImageFormat): Promise<Image> {
  const sharp = await loadSharp();
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(blameTheFile);
  const plain =
    format === 'jpeg' && header.space === 'srgb' && !header.icc && (header.orientation ?? 1) === 1;
  const bareInks = header.space === 'cmyk' && header.channels === 4 && !header.icc;
  const shrinksOnLoad = format === 'jpeg' && !header.isProgressive && !bareInks;
  const pixelBytes = pixelBytesOf(header, bareInks);
  return {
    bytes,
    format,
    ...header.autoOrient,
    pixelBytes,
    profile: header.icc,
    bareInks,
    plain,
    shrinksOnLoad,
  };
}

/** Reads the header of a file that is stored already, or in which core has found no fault. Throws `ImageRefused`. */
export async function inspect(bytes: Buffer): Promise<Image> {
  const format = imageFormatOf(bytes);
  if (!format) throw refusalFor(UNSUPPORTED_FILE);
  const readable = format === 'png' ? withoutPngText(bytes) : bytes;
  const image = format === 'bmp' ? inspectBmp(bytes) : await inspectWithSharp(readable, format);
  refuseFor(sizeFault(image));
  return image;
}
