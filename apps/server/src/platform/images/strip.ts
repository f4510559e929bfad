type Range = [from: number, to: number];

/** The bytes without these ranges, which are in order and may number millions. It copies only if there are any. */
function without(bytes: Buffer, ranges: Iterable<Range>): Buffer {
  let copy: Buffer | undefined;
  let [length, keepFrom] = [0, 0];
  for (const [from, to] of ranges) {
    length += bytes.copy((copy ??= Buffer.alloc(bytes.length)), length, keepFrom, from);
    keepFrom = Math.min(to, bytes.length);
  }
  return copy ? copy.subarray(0, length + bytes.copy(copy, length, keepFrom)) : bytes;
}

const MARK = 0xff;
const [APP0, APP14, APP15, COMMENT, END_OF_IMAGE] = [0xe0, 0xee, 0xef, 0xfe, 0xd9];
/** The lengths of a JFIF segment with no thumbnail and of an Adobe segment; both say how colour is coded. */
const COLOUR_CODING: Record<number, number> = { [APP0]: 16, [APP14]: 14 };

/** Markers with no length after them: an escaped 0xff in the image data, restarts, and the start. */
const standsAlone = (code: number) => code <= 0x01 || (code >= 0xd0 && code <= 0xd8);

export function* jpegMetadata(jpeg: Buffer): Generator<Range> {
  let at = jpeg.indexOf(MARK);
  while (at !== -1 && at + 4 <= jpeg.length && jpeg[at + 1] !== END_OF_IMAGE) {
    const code = jpeg.readUInt8(at + 1);
    let next = at + 1;
    if (code !== MARK && !standsAlone(code)) {
      const length = jpeg.readUInt16BE(at + 2);
      next = at + 2 + length;
      if ((code === COMMENT || (code >= APP0 && code <= APP15)) && COLOUR_CODING[code] !== length)
        yield [at, next];
    }
    at = jpeg.indexOf(MARK, next);
  }
  if (at !== -1 && at + 2 < jpeg.length) yield [at + 2, jpeg.length];
}

/**
 * The same JPEG image, bit for bit, without EXIF, XMP, IPTC, comments or whatever follows its end, such as a
 * phone's second image or video.
 */
export const stripJpeg = (jpeg: Buffer): Buffer => without(jpeg, jpegMetadata(jpeg));

const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_FRAME_BYTES = 12;
const PNG_PACKED_TEXT = new Set(['zTXt', 'iTXt'].map((type) => Buffer.from(type).readUInt32BE()));

function* pngText(png: Buffer): Generator<Range> {
  for (let at = PNG_SIGNATURE_BYTES; at + PNG_FRAME_BYTES <= png.length;) {
    const next = at + PNG_FRAME_BYTES + png.readUInt32BE(at);
    if (PNG_PACKED_TEXT.has(png.readUInt32BE(at + 4))) yield [at, next];
    at = next;
  }
}

/** The same PNG without its compressed text, of which a megabyte would unpack to a gigabyte as the header is read. */
export const withoutPngText = (png: Buffer): Buffer => without(png, pngText(png));
